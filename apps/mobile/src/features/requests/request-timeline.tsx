import { formatAmount } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { formatDateTime, formatWeekdayDateTime } from '../../format/dates';
import { Card } from '../../ui/card';
import { Timeline, type TimelineStep } from '../../ui/timeline';
import { getCallStart } from '../calls/call-phase';
import { getNoShowLabel, getRefundReasonLabel, STATUS_APPEARANCES, TYPE_LABELS } from './request-labels';

type HistoryEntry = PaidRequest['statusHistory'][number];

function createPastStep(request: PaidRequest, { status, changedAt }: HistoryEntry, role: Role): TimelineStep {
  const { label, icon } = STATUS_APPEARANCES[status];
  const subtitle = formatDateTime(changedAt);
  switch (status) {
    case 'pending':
      return {
        title: `${role === 'seeker' ? 'Sent' : 'Received'}, ${formatAmount(request.fee)} held`,
        subtitle,
        icon: Check,
        tone: 'success',
      };
    case 'scheduled':
      return {
        title: `Booked, ${formatAmount(request.fee)} held`,
        // Once the call is closed, no other part of the screen gives its time.
        subtitle:
          request.status === 'scheduled'
            ? subtitle
            : `${subtitle}\nCall time: ${formatWeekdayDateTime(getCallStart(request))}`,
        icon: Check,
        tone: 'success',
      };
    case 'answered':
      return { title: role === 'seeker' ? 'Reply received' : 'Reply sent', subtitle, icon: Check, tone: 'success' };
    case 'completed':
      return request.call?.noShow === 'seeker'
        ? { title: getNoShowLabel('seeker', role), subtitle, icon: Clock, tone: 'neutral' }
        : { title: 'Call ended', subtitle, icon: Check, tone: 'success' };
    case 'declined':
    case 'expired':
    case 'cancelled':
      // The reason is more exact than the status: a missed call has the status `expired`.
      return {
        title: request.refundReason ? getRefundReasonLabel(request.refundReason, role) : label,
        subtitle,
        icon,
        tone: 'neutral',
      };
    case 'refunded':
      return {
        title: `Refunded ${formatAmount(request.refundAmount ?? request.fee)}`,
        subtitle: role === 'seeker' ? 'Your bank may take a few days to show it' : subtitle,
        icon,
        tone: 'success',
      };
  }
}

function listNextSteps({
  status,
  type,
  refundReason,
  needsAnotherCard,
  expiresAt,
  callStart,
}: PaidRequest): TimelineStep[] {
  const steps: TimelineStep[] = [];
  if (needsAnotherCard) {
    steps.push({ title: 'Card declined', subtitle: 'Waiting for another card', icon: CreditCard, tone: 'danger' });
  }
  if (status === 'pending' && expiresAt) {
    steps.push({
      title: TYPE_LABELS[type],
      subtitle: `Due by ${formatDateTime(expiresAt)}`,
      icon: Video,
      tone: 'neutral',
    });
  }
  if (status === 'scheduled' && callStart) {
    steps.push({
      title: TYPE_LABELS[type],
      subtitle: `Starts ${formatDateTime(callStart)}`,
      icon: Video,
      tone: 'neutral',
    });
  }
  if (refundReason && status !== 'refunded') {
    steps.push({ title: 'Refund in progress', subtitle: 'Usually done within an hour', icon: Undo2, tone: 'warning' });
  }
  return steps;
}

export function RequestTimeline({ request }: { request: PaidRequest }): ReactNode {
  const { role } = useCurrentUser();
  const pastSteps = request.statusHistory.map((entry) => createPastStep(request, entry, role));
  return (
    <Card>
      <Timeline steps={[...pastSteps, ...listNextSteps(request)]} />
    </Card>
  );
}
