import type { SignedUrl } from '@reach/contracts/endpoint';
import { ApiError } from '@reach/contracts/errors';
import type { Clock } from '../clock';
import { computeHmac, verifyHmac, type Keys } from '../keys';

interface SigningContext {
  keys: Keys;
  clock: Clock;
}

/** Signs `path`, which must name one object and one purpose, such as `/media/replies/ID/playback`. */
export function createSignedUrl(
  context: SigningContext,
  options: { baseUrl: string; path: string; lifetimeMs: number },
): SignedUrl {
  const expires = context.clock.getNow().getTime() + options.lifetimeMs;
  const signature = computeHmac(context.keys.signedUrl, `${expires} ${options.path}`);
  return {
    url: `${options.baseUrl}${options.path}?expires=${expires}&signature=${signature}`,
    expiresAt: new Date(expires).toISOString(),
  };
}

/** Throws `invalid_signature` unless `requestUrl`, a path with its query string, is signed and has not expired. */
export function verifySignedUrl(context: SigningContext, requestUrl: string): void {
  const [path, queryString] = requestUrl.split('?');
  const query = new URLSearchParams(queryString);
  const expires = Number(query.get('expires'));
  const isAuthentic = verifyHmac(context.keys.signedUrl, `${expires} ${path}`, query.get('signature') ?? '');
  if (!isAuthentic || context.clock.getNow().getTime() >= expires) {
    throw new ApiError('invalid_signature', 'This link has expired');
  }
}
