import type { PaidRequest, RefundReason, RequestStatus, RequestType } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '../../ui/tokens';

export const STATUS_APPEARANCES: Record<RequestStatus, { label: string; icon: LucideIcon; tone: Tone }> = {
  pending: { label: 'Pending', icon: Clock, tone: 'warning' },
  answered: { label: 'Answered', icon: Play, tone: 'success' },
  scheduled: { label: 'Scheduled', icon: Calendar, tone: 'accent' },
  completed: { label: 'Completed', icon: Check, tone: 'neutral' },
  declined: { label: 'Declined', icon: X, tone: 'neutral' },
  expired: { label: 'Expired', icon: Clock, tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: X, tone: 'neutral' },
  refunded: { label: 'Refunded', icon: Undo2, tone: 'neutral' },
};

const REFUND_REASON_LABELS: Record<Exclude<RefundReason, 'creator_no_show'>, string> = {
  declined: 'Declined',
  expired: 'Expired',
  cancelled: 'Cancelled',
  call_failed: 'Call failed',
  payment_failed: 'Card declined',
  creator_refund: 'Creator refund',
  operator_refund: 'Support refund',
};

export function getNoShowLabel(absentRole: Role, viewerRole: Role): string {
  return absentRole === viewerRole ? "You didn't join" : "They didn't join";
}

export function getRefundReasonLabel(reason: RefundReason, viewerRole: Role): string {
  return reason === 'creator_no_show' ? getNoShowLabel('creator', viewerRole) : REFUND_REASON_LABELS[reason];
}

export const TYPE_LABELS: Record<RequestType, string> = { dm: 'Video reply', call: '15-minute video call' };

export const DELETED_BODY_MESSAGE = 'This message has been deleted';

/** Returns the body of `request`, or a substitute when it is empty or deleted. */
export function getBodyPreview({ body, type }: PaidRequest): string {
  if (body === null) return DELETED_BODY_MESSAGE;
  return body || TYPE_LABELS[type];
}

export const JOIN_WINDOW_MESSAGE = 'You can join from 5 minutes before the call.';

export const CARD_PROBLEM_LABELS = { seeker: 'Another card needed', creator: 'Waiting for payment' };
