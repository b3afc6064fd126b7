import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useTimeSelector } from '../../api/use-time-selector';
import { formatCount } from '../../format/counts';
import { getRemainingDayCount } from '../../format/durations';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { ReplyPlayer } from '../replies/reply-player';
import { ExportButtons } from '../replies/sent/export-buttons';
import { useReplyExport } from '../replies/sent/use-reply-export';
import { StatusBadge } from './status-badge';

function AvailabilityText({ deleteAt, isRefunded }: { deleteAt: string; isRefunded: boolean }): ReactNode {
  const dayCount = useTimeSelector((now) => getRemainingDayCount(deleteAt, now));
  return (
    <Text variant="caption" color="textSecondary">
      {isRefunded ? `Deleted in ${formatCount(dayCount, 'day')}` : `Available for ${formatCount(dayCount, 'more day')}`}
    </Text>
  );
}

export function ReplySection({ request }: { request: PaidRequest }): ReactNode {
  const { role } = useCurrentUser();
  const replyExport = useReplyExport();
  return (
    <>
      <ReplyPlayer request={request} />
      <Row justify="space-between" isWrapping>
        <StatusBadge status={request.status} isDetail />
        {request.reply?.availability === 'available' && (
          <AvailabilityText deleteAt={request.reply.deleteAt} isRefunded={request.refundReason !== null} />
        )}
      </Row>
      {role === 'creator' && request.reply?.availability === 'available' && (
        <ExportButtons reply={{ requestId: request.id, seekerName: request.seeker.displayName }} {...replyExport} />
      )}
    </>
  );
}
