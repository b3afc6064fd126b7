import type { PaidRequest } from '@reach/contracts/requests';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useTimeSelector } from '../../api/use-time-selector';
import { getRemainingMs } from '../../format/durations';
import { Card } from '../../ui/card';
import { describeOutcome } from '../requests/request-outcome';
import { StatusMessage } from './status-message';
import { ProtectedPlayer, UnavailableReply } from './player/protected-player';

/** The request's reply, or the reason that it cannot be watched. Renders nothing if the request has no reply. */
export function ReplyPlayer({ request }: { request: PaidRequest }): ReactNode {
  const { reply } = request;
  const isPastDeletion = useTimeSelector((now) => reply !== null && getRemainingMs(reply.deleteAt, now) === 0);

  if (reply === null) return null;
  if (reply.availability === 'unavailable' || isPastDeletion) return <UnavailableReply isExpired={isPastDeletion} />;
  if (reply.availability === 'locked') {
    return (
      <Card>
        <StatusMessage
          icon={Lock}
          tone="warning"
          title="Your reply is waiting"
          message={describeOutcome(request).seeker.message}
        />
      </Card>
    );
  }
  return <ProtectedPlayer key={request.id} request={request} durationSec={reply.durationSec} />;
}
