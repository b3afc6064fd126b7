import { MINUTE_MS } from '@reach/contracts/durations';
import type { SignedUrl } from '@reach/contracts/endpoint';
import type { ServerContext } from '../../context';
import { createSignedUrl } from '../../infrastructure/http/signed-url';

const URL_LIFETIME_MS = 5 * MINUTE_MS;

/** `seeker-playback` also depends on the payment. `playback` is for the Creator and the Operator. */
export type ReplyUrlPurpose = 'seeker-playback' | 'playback' | 'download' | 'seeker-poster' | 'poster';

/** Signs without an access check, which is the caller's job. The URL stops working once the reply is deleted. */
export function signReplyUrl(
  context: ServerContext,
  { baseUrl, requestId, purpose }: { baseUrl: string; requestId: string; purpose: ReplyUrlPurpose },
): SignedUrl {
  return createSignedUrl(context, {
    baseUrl,
    path: `/media/replies/${requestId}/${purpose}`,
    lifetimeMs: URL_LIFETIME_MS,
  });
}
