import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import { memo, type ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { formatWeekdayDateTime } from '../../format/dates';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { CARD_PROBLEM_LABELS } from '../requests/request-labels';
import { CallNote } from './call-note';
import { getCallStart } from './call-phase';
import { CallSummary } from './call-summary';
import { TimingBadge } from './timing-badge';

export const UpcomingCallCard = memo(function UpcomingCallCard({ request }: { request: PaidRequest }): ReactNode {
  const { role } = useCurrentUser();
  return (
    <Card gap={10}>
      <CallSummary request={request} subtitle={formatWeekdayDateTime(getCallStart(request))} />
      <CallNote request={request} numberOfLines={2} />
      <Row justify="space-between" isWrapping>
        <TimingBadge request={request} />
        <Text variant="caption" color={request.needsAnotherCard ? 'danger' : 'textSecondary'}>
          {request.needsAnotherCard ? CARD_PROBLEM_LABELS[role] : `15 min · ${formatPrice(request.fee)} held`}
        </Text>
      </Row>
    </Card>
  );
});
