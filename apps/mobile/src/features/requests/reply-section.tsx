import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useTimeSelector } from '../../api/use-time-selector';
import { formatCount } from '../../format/counts';
import { getRemainingDayCount } from '../../format/durations';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { ReplyPlayer } from '../replies/reply-player';
import { StatusBadge } from './status-badge';

function AvailabilityText({ deleteAt }: { deleteAt: string }): ReactNode {
  const dayCount = useTimeSelector((now) => getRemainingDayCount(deleteAt, now));
  return (
    <Text variant="caption" color="textSecondary">
      Available for {formatCount(dayCount, 'more day')}
    </Text>
  );
}

export function ReplySection({ request }: { request: PaidRequest }): ReactNode {
  return (
    <>
      <ReplyPlayer request={request} />
      <Row justify="space-between" isWrapping>
        <StatusBadge status={request.status} />
        {request.reply?.availability === 'available' && <AvailabilityText deleteAt={request.reply.deleteAt} />}
      </Row>
    </>
  );
}
