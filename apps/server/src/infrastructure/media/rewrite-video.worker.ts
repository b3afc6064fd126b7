import { open, type FileHandle } from 'node:fs/promises';
import { MAX_REPLY_DURATION_SEC, MIN_REPLY_DURATION_SEC } from '@reach/contracts/replies';
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type EncodedPacket,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { hasCompleteBoxes } from './mp4-boxes';

const DURATION_TOLERANCE_SEC = 2;
const MAX_PACKETS_PER_TRACK = 400 * (MAX_REPLY_DURATION_SEC + DURATION_TOLERANCE_SEC);
const WRITE_BUFFER_BYTES = 1024 * 1024;

// The library would print unstructured warnings about a damaged file into the server's JSON log.
Logging.level = LogLevel.Silent;

export interface RewriteTask {
  inputPath: string;
  outputPath: string;
}

export type VideoDefect = 'unreadable' | 'too_short' | 'too_long';
export type RewriteResult = { durationSec: number } | { defect: VideoDefect; cause?: string };

interface TrackCopy {
  sink: EncodedPacketSink;
  nextPacket: EncodedPacket | null;
  writePacket: (packet: EncodedPacket) => Promise<void>;
}

async function countPackets(track: InputTrack): Promise<number> {
  const { packetCount } = await track.computePacketStats(MAX_PACKETS_PER_TRACK);
  if (packetCount >= MAX_PACKETS_PER_TRACK) throw new Error(`Too many packets: packetCount=${packetCount}`);
  return packetCount;
}

async function createTrackCopy(track: InputTrack, writePacket: TrackCopy['writePacket']): Promise<TrackCopy> {
  const sink = new EncodedPacketSink(track);
  return { sink, nextPacket: await sink.getFirstKeyPacket(), writePacket };
}

async function addVideoTrack(output: Output, track: InputVideoTrack): Promise<TrackCopy> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!decoderConfig || (codec !== 'avc' && codec !== 'hevc')) throw new Error(`Unsupported video: codec=${codec}`);

  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
    maximumPacketCount: await countPackets(track),
  });
  return createTrackCopy(track, (packet) => source.add(packet, { decoderConfig }));
}

async function addAudioTrack(output: Output, track: InputAudioTrack): Promise<TrackCopy> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!decoderConfig || (codec !== 'aac' && codec !== 'opus')) throw new Error(`Unsupported audio: codec=${codec}`);

  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source, { maximumPacketCount: await countPackets(track) });
  return createTrackCopy(track, (packet) => source.add(packet, { decoderConfig }));
}

function getNextTimestamp(copy: TrackCopy): number {
  return copy.nextPacket?.timestamp ?? Infinity;
}

/** Interleaves the tracks by timestamp, so that playback can start before the whole file has arrived. */
async function copyPackets(copies: TrackCopy[]): Promise<void> {
  while (true) {
    const copy = copies.reduce((first, other) => (getNextTimestamp(other) < getNextTimestamp(first) ? other : first));
    if (!copy.nextPacket) return;
    await copy.writePacket(copy.nextPacket);
    copy.nextPacket = await copy.sink.getNextPacket(copy.nextPacket);
  }
}

async function rewriteInput(input: Input, output: Output): Promise<RewriteResult> {
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  if (!videoTrack) throw new Error('The file has no video track');

  const exactDurationSec = await input.computeDuration(audioTrack ? [videoTrack, audioTrack] : [videoTrack]);
  const durationSec = Number(exactDurationSec.toFixed(1));
  if (durationSec < MIN_REPLY_DURATION_SEC) return { defect: 'too_short' };
  if (durationSec > MAX_REPLY_DURATION_SEC + DURATION_TOLERANCE_SEC) return { defect: 'too_long' };

  const videoCopy = await addVideoTrack(output, videoTrack);
  if (!videoCopy.nextPacket) throw new Error('The video track has no key frame');
  const copies = audioTrack ? [videoCopy, await addAudioTrack(output, audioTrack)] : [videoCopy];
  output.setMetadataTags({ creationTime: null });
  await output.start();
  await copyPackets(copies);
  await output.finalize();
  return { durationSec };
}

/** `FilePathTarget` ignores a partial write to a full volume, and leaks its descriptor if the output never starts. */
function createFileTarget(file: FileHandle): StreamTarget {
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      const { bytesWritten } = await file.write(data, 0, data.length, position);
      if (bytesWritten < data.length) {
        const message = `Partial write: bytesWritten=${bytesWritten}, byteCount=${data.length}`;
        throw Object.assign(new Error(message), { syscall: 'write' });
      }
    },
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: WRITE_BUFFER_BYTES });
}

/** Copies the primary video and audio packets into a fast-start MP4 that has no tags and no other tracks. */
export default async function rewriteVideo({ inputPath, outputPath }: RewriteTask): Promise<RewriteResult> {
  const outputFile = await open(outputPath, 'w');
  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF] });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: createFileTarget(outputFile),
  });
  try {
    if (!(await hasCompleteBoxes(inputPath))) throw new Error('The file is truncated or is not an MP4 container');
    return await rewriteInput(input, output);
  } catch (error) {
    if (output.state === 'started') await output.cancel();
    // A failed system call, such as a write to a full volume, is not a defect of the video.
    if (error instanceof Error && 'syscall' in error) throw error;
    return { defect: 'unreadable', cause: String(error) };
  } finally {
    input.dispose();
    await outputFile.close();
  }
}
