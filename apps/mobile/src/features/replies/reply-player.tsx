import { REPLY_UNAVAILABLE_MESSAGE } from '@reach/contracts/replies';
import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useTimeSelector } from '../../api/use-time-selector';
import { getRemainingMs } from '../../format/durations';
import { ProtectedPlayer, UnavailableReply } from './player/protected-player';

/** The request's reply, or the reason that it cannot be watched. Renders nothing if the request has no reply. */
export function ReplyPlayer({ request }: { request: PaidRequest }): ReactNode {
  const { reply } = request;
  const isPastDeletion = useTimeSelector((now) => reply !== null && getRemainingMs(reply.deleteAt, now) === 0);

  if (reply === null) return null;
  if (reply.availability === 'unavailable' || isPastDeletion) {
    const cause = isPastDeletion ? 'Replies are deleted after 60 days.' : 'It was removed.';
    return <UnavailableReply title={REPLY_UNAVAILABLE_MESSAGE} message={cause} />;
  }
  return <ProtectedPlayer key={request.id} request={request} durationSec={reply.durationSec} />;
}
