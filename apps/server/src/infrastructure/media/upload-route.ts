import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import { verifySignedUrl } from '../http/signed-url';
import type { Keys } from '../keys';

export const UPLOAD_URL_LIFETIME_MS = HOUR_MS;

const BINARY_CONTENT_TYPE = 'application/octet-stream';
const BYTES_PER_MEGABYTE = 1024 * 1024;
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;

/** Streams the request body to `filePath`. Throws `payload_too_large` as soon as it exceeds `maxMegabytes`. */
export type BodyWriter = (filePath: string, maxMegabytes: number) => Promise<void>;

function assertSize(byteCount: number, maxMegabytes: number): void {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ApiError('payload_too_large', `This file is larger than ${maxMegabytes} MB`);
  }
}

async function* readChunks(body: IncomingMessage, maxMegabytes: number): AsyncGenerator<Buffer> {
  const idleTimer = setTimeout(() => body.destroy(), IDLE_TIMEOUT_MS);
  let byteCount = 0;
  try {
    // Destroying `body` would close the socket before the refusal is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      idleTimer.refresh();
      byteCount += chunk.length;
      assertSize(byteCount, maxMegabytes);
      yield chunk;
    }
  } catch (error) {
    throw body.readableAborted ? new ApiError('validation_failed', 'The upload was interrupted') : error;
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Discards the rest of a refused body for a limited time, so that the client can read the response. */
function drainBody(body: IncomingMessage): void {
  if (body.readableEnded) return;
  const drainTimer = setTimeout(() => body.destroy(), DRAIN_TIMEOUT_MS).unref();
  body.once('end', () => clearTimeout(drainTimer)).resume();
}

/**
 * Registers a signed `PUT` of any content type at `path`, which has an `:id` parameter.
 * No byte of the body is read until `handleUpload` calls `writeBody`.
 */
export function addUploadRoute(
  app: FastifyInstance,
  context: { keys: Keys; clock: Clock },
  path: string,
  handleUpload: (id: string, writeBody: BodyWriter) => Promise<void>,
): void {
  void app.register(async (scope) => {
    // The content alone decides. Fastify would refuse the type that MediaRecorder reports, which has an unquoted comma.
    scope.addHook('onRequest', async (request) => {
      request.headers['content-type'] = BINARY_CONTENT_TYPE;
    });
    scope.addContentTypeParser(BINARY_CONTENT_TYPE, (_request, _body, done) => done(null));

    scope.put<{ Params: { id: string } }>(path, { schema: { hide: true } }, async (request, reply) => {
      try {
        verifySignedUrl(context, request.url);
        await handleUpload(request.params.id, async (filePath, maxMegabytes) => {
          assertSize(Number(request.headers['content-length'] ?? 0), maxMegabytes);
          await writeFile(filePath, readChunks(request.raw, maxMegabytes));
        });
      } finally {
        drainBody(request.raw);
      }
      return reply.code(204).send();
    });
  });
}
