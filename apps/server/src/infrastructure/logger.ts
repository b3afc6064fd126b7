import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  query?: string;
}

/** Keeps an allowlist of properties, because database errors carry parameter and row values in the others. */
export function serializeError(error: unknown): SerializedError {
  if (error instanceof DrizzleQueryError) return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { type: typeof error, message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
  };
}

/** One write for each request's line costs 5% of a cheap route. A killed process loses its last 100 ms of lines. */
export function createBufferedStdout(): DestinationStream {
  return pino.destination({ sync: false, minLength: 4096, periodicFlush: 100 });
}

/** Log an error as `logger.error({ err }, 'Message')`. Without the message, pino would copy the unredacted one. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    err: serializeError,
    // A URL holds signatures and search text, so only the route pattern is logged.
    req: (request: { method: string; routeOptions?: { url?: string } }) => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
  } satisfies Record<string, (value: never) => object>;
  return pino({ level, serializers }, destination);
}
