import { ApiError } from '@reach/contracts/errors';
import { MAX_REPLY_DURATION_SEC } from '@reach/contracts/replies';
import type { Logger } from 'pino';
import { createWorkerPool } from '../worker-pool';
import type { MediaStore } from './media-store';
import type { RewriteResult, RewriteTask, VideoDefect } from './rewrite-video.worker';
import type { BodyWriter } from './upload-route';

const MAX_VIDEO_MEGABYTES = 200;

const DEFECT_MESSAGES: Record<VideoDefect, string> = {
  unreadable: "We couldn't read this video. Please record it again.",
  too_short: 'A reply must be at least 1 second long',
  too_long: 'A reply can be up to 3 minutes long',
};

const rewriteVideo = createWorkerPool<RewriteTask, RewriteResult>('rewrite-video', import.meta.url);

/** A sample table that exhausts the worker's heap cannot belong to a video within the limits. */
function recoverFromOutOfMemory(error: NodeJS.ErrnoException): RewriteResult {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  return { defect: 'unreadable', cause: error.message };
}

/** Stores the uploaded video at `key` without its metadata, and returns its duration. Throws `invalid_video`. */
export function storeVideo(
  { mediaStore, logger }: { mediaStore: MediaStore; logger: Logger },
  key: string,
  writeBody: BodyWriter,
): Promise<{ durationSec: number }> {
  return mediaStore.withTemporaryPath(async (inputPath) => {
    await writeBody(inputPath, MAX_VIDEO_MEGABYTES);

    return mediaStore.createObject(key, async (outputPath) => {
      const result = await rewriteVideo({ inputPath, outputPath }).catch(recoverFromOutOfMemory);
      if ('defect' in result) {
        logger.info(result, 'Video refused');
        throw new ApiError('invalid_video', DEFECT_MESSAGES[result.defect]);
      }
      return { durationSec: Math.min(Math.round(result.durationSec), MAX_REPLY_DURATION_SEC) };
    });
  });
}
