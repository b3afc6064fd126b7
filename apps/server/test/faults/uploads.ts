import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import {
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { vi } from 'vitest';
import { SAMPLE_VIDEO } from '../../dev/demo/sample-media';
import { WAIT_OPTIONS } from '../client-socket';
import type { Deployment } from '../production/deployment';

const FRAME_RATE = 30;
const FRAME_COUNT = 180 * FRAME_RATE;
const FRAME_BYTES = Math.round(2_500_000 / 8 / FRAME_RATE);
const FILLER_NAL_UNIT_TYPE = 12;

/**
 * Returns an MP4 with the size and frame count of a 3-minute recording at 2.5 Mbit/s (56 MB), and its index at the
 * end. The server never decodes, so every frame after the first is H.264 filler data.
 */
export async function createThreeMinuteVideo() {
  const track = (await new Input({ source: new BufferSource(SAMPLE_VIDEO), formats: [MP4] }).getPrimaryVideoTrack())!;
  const keyFrame = (await new EncodedPacketSink(track).getFirstKeyPacket())!;
  const fillerFrame = Buffer.alloc(FRAME_BYTES, 0xff);
  fillerFrame.writeUInt32BE(FRAME_BYTES - 4);
  fillerFrame.writeUInt8(FILLER_NAL_UNIT_TYPE, 4);

  const source = new EncodedVideoPacketSource('avc');
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new BufferTarget() });
  output.addVideoTrack(source);
  await output.start();
  await source.add(new EncodedPacket(keyFrame.data, 'key', 0, 1 / FRAME_RATE), {
    decoderConfig: (await track.getDecoderConfig())!,
  });
  for (let frameIndex = 1; frameIndex < FRAME_COUNT; frameIndex += 1) {
    await source.add(new EncodedPacket(fillerFrame, 'delta', frameIndex / FRAME_RATE, 1 / FRAME_RATE));
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

/** Sends the first kilobyte of the sample video, and resolves once the server has created its partial file. */
export async function startPartialUpload(deployment: Deployment, uploadUrl: string) {
  const request = createHttpRequest(uploadUrl, { method: 'PUT', headers: { 'content-length': SAMPLE_VIDEO.length } });
  const result = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  request.write(SAMPLE_VIDEO.subarray(0, 1024));
  await vi.waitUntil(async () => (await deployment.listMediaFiles()).length > 0, WAIT_OPTIONS);
  return {
    /** The response's status, or the error code of a closed connection. */
    result,
    sendRemainder: () => request.end(SAMPLE_VIDEO.subarray(1024)),
  };
}
