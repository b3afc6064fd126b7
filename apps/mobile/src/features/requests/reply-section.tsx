import type { PaidRequest } from '@reach/contracts/requests';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useTimeSelector } from '../../api/use-time-selector';
import { formatCount } from '../../format/counts';
import { getRemainingDayCount } from '../../format/durations';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { ReplyPlayer } from '../replies/reply-player';
import { ExportButtons } from '../replies/sent/export-buttons';
import { useReplyExport } from '../replies/sent/use-reply-export';
import { STATUS_APPEARANCES } from './request-labels';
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
  const { role } = useCurrentUser();
  const replyExport = useReplyExport();
  return (
    <>
      <ReplyPlayer request={request} />
      <Row justify="space-between" isWrapping>
        {request.status === 'answered' ? (
          <Badge {...STATUS_APPEARANCES.answered} icon={Check} />
        ) : (
          <StatusBadge status={request.status} />
        )}
        {request.reply?.availability === 'available' && <AvailabilityText deleteAt={request.reply.deleteAt} />}
      </Row>
      {role === 'creator' && request.reply?.availability === 'available' && (
        <ExportButtons reply={{ requestId: request.id, seekerName: request.seeker.displayName }} {...replyExport} />
      )}
    </>
  );
}
