import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import Clock from 'lucide-react-native/icons/clock';
import Video from 'lucide-react-native/icons/video';
import { memo, type ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useTimeSelector } from '../../api/use-time-selector';
import { formatWeekdayDateTime } from '../../format/dates';
import { formatCountdown, getRemainingMs } from '../../format/durations';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { MessageText } from '../../ui/message-text';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { CARD_PROBLEM_LABELS } from '../requests/request-labels';
import { formatCallTiming, getCallPhase, getCallStart, isJoinable } from './call-phase';
import { CallSummary } from './call-summary';

function TimingBadge({ request }: { request: PaidRequest }): ReactNode {
  const phase = useTimeSelector((now) => getCallPhase(request, now));
  const label = useTimeSelector((now) =>
    phase === 'upcoming'
      ? `In ${formatCountdown(getRemainingMs(getCallStart(request), now))}`
      : formatCallTiming(request, now),
  );
  if (isJoinable(phase)) return <Badge label={label} tone="success" icon={Video} />;
  return <Badge label={label} tone={phase === 'upcoming' ? 'accent' : 'neutral'} icon={Clock} />;
}

export const UpcomingCallCard = memo(function UpcomingCallCard({ request }: { request: PaidRequest }): ReactNode {
  const { role } = useCurrentUser();
  return (
    <Card gap={10}>
      <CallSummary request={request} subtitle={formatWeekdayDateTime(getCallStart(request))} />
      {request.body ? <MessageText text={request.body} numberOfLines={2} /> : null}
      <Row justify="space-between" isWrapping>
        <TimingBadge request={request} />
        <Text variant="caption" color={request.needsAnotherCard ? 'danger' : 'textSecondary'}>
          {request.needsAnotherCard ? CARD_PROBLEM_LABELS[role] : `15 min · ${formatPrice(request.fee)} held`}
        </Text>
      </Row>
    </Card>
  );
});
