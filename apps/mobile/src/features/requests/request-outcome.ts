import { formatAmount, formatPrice } from '@reach/contracts/money';
import type { PaidRequest, RefundReason } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';

import { formatWeekdayDateTime } from '../../format/dates';
import { hasCharge } from './request-rules';

/** Where a request stands, and what happens to its money. */
interface Outcome {
  title: string;
  message: string;
}

type OutcomesByRole = Record<Role, Outcome>;

function describeRefundCause({ creator, type }: PaidRequest, reason: RefundReason): Record<Role, string> {
  const noun = type === 'dm' ? 'DM' : 'call';
  const causes: Record<RefundReason, Record<Role, string>> = {
    declined: { seeker: `${creator.displayName} couldn't take this ${noun}`, creator: `You declined this ${noun}` },
    expired: { seeker: `${creator.displayName} didn't reply within 7 days`, creator: 'The 7 days to reply ran out' },
    // A block, a suspension and an account deletion also cancel, and the other party is not told of those.
    cancelled: { seeker: `This ${noun} was cancelled`, creator: `This ${noun} was cancelled` },
    creator_no_show: {
      seeker: `${creator.displayName} didn't join the call`,
      creator: "You didn't join within 10 minutes",
    },
    call_failed: { seeker: "The call didn't work", creator: "The call didn't work" },
    payment_failed: { seeker: 'Your card was declined', creator: 'The card was declined' },
    creator_refund: {
      seeker: `${creator.displayName} chose not to keep the fee`,
      creator: 'You chose not to keep the fee',
    },
    operator_refund: {
      seeker: `Our support team reviewed this ${noun}`,
      creator: `Our support team reviewed this ${noun}`,
    },
  };
  return causes[reason];
}

function describeClosure({ type }: PaidRequest, reason: RefundReason): string {
  const isNamedByStatus = reason === 'declined' || reason === 'expired' || reason === 'cancelled';
  return isNamedByStatus ? `${type === 'dm' ? 'DM' : 'Call'} ${reason}` : 'Nothing was charged';
}

function describeRefund(request: PaidRequest, reason: RefundReason): OutcomesByRole {
  const unchargedTitles = { seeker: "You weren't charged", creator: describeClosure(request, reason) };
  const { titles, action } = {
    held: { titles: unchargedTitles, action: "we're releasing" },
    failed: { titles: unchargedTitles, action: "we're releasing" },
    voided: { titles: unchargedTitles, action: 'we released' },
    captured: {
      titles: { seeker: 'Your refund is on its way', creator: 'The refund is on its way' },
      action: "we're refunding",
    },
    refunded: { titles: { seeker: 'You were refunded', creator: 'The fee was refunded' }, action: 'we refunded' },
  }[request.paymentStatus];
  const causes = describeRefundCause(request, reason);
  const seekerCause = request.creator.isDeleted
    ? 'This creator has deleted their account, and'
    : `${causes.seeker}, so`;
  const amount = formatAmount(request.fee);
  const replyNote = request.reply ? ' They can no longer watch your reply.' : '';
  return {
    seeker: { title: titles.seeker, message: `${seekerCause} ${action} your ${amount} in full.` },
    creator: {
      title: titles.creator,
      message: `${causes.creator}, so ${action} ${request.seeker.displayName}'s ${amount} in full.${replyNote}`,
    },
  };
}

function describeDeclinedCard({ status, fee, seeker }: PaidRequest, paymentDeadline: string): OutcomesByRole {
  const amount = formatAmount(fee);
  const deadline = formatWeekdayDateTime(paymentDeadline);
  if (status === 'scheduled') {
    return {
      seeker: {
        title: 'Another card is needed',
        message: `We couldn't renew your ${amount} hold. Use another card by ${deadline} to keep this call.`,
      },
      creator: {
        title: 'Waiting for payment',
        message: `This call is cancelled unless ${seeker.displayName} pays ${amount} with another card by ${deadline}.`,
      },
    };
  }
  const purpose = status === 'answered' ? 'To watch your reply' : 'For your call';
  return {
    seeker: {
      title: status === 'answered' ? 'Your reply is waiting' : 'Another card is needed',
      message: `Your card was declined. ${purpose}, pay ${amount} with another card by ${deadline}.`,
    },
    creator: {
      title: 'Waiting for payment',
      message: `The charge was declined. You earn ${amount} if ${seeker.displayName} pays with another card by ${deadline}.`,
    },
  };
}

function describePendingDm({ fee, creator }: PaidRequest, expiresAt: string): OutcomesByRole {
  const amount = formatAmount(fee);
  const deadline = formatWeekdayDateTime(expiresAt);
  return {
    seeker: {
      title: 'Waiting for a reply',
      message: `We're holding ${amount}, and charge it only if ${creator.displayName} replies by ${deadline}.`,
    },
    creator: {
      title: `Reply to earn ${formatPrice(fee)}`,
      message: `We're holding ${amount}. It's yours if you reply by ${deadline}.`,
    },
  };
}

function describeScheduledCall({ fee, creator }: PaidRequest, callStart: string): OutcomesByRole {
  const amount = formatAmount(fee);
  const title = formatWeekdayDateTime(callStart);
  return {
    seeker: { title, message: `We're holding ${amount}, and charge it only if ${creator.displayName} joins the call.` },
    creator: { title, message: `You earn ${amount} if you join within 10 minutes of the start and stay for the call.` },
  };
}

function describeDelivery(request: PaidRequest): OutcomesByRole {
  const { fee, call, creator, seeker } = request;
  const amount = formatAmount(fee);
  if (call?.noShow === 'seeker') {
    return {
      seeker: {
        title: 'You missed this call',
        message: `${creator.displayName} joined and waited, so we charged ${amount}.`,
      },
      creator: {
        title: "They didn't join",
        message: `${seeker.displayName} missed the call, and you still earned ${amount}.`,
      },
    };
  }
  const title = call ? 'Call completed' : 'Reply sent';
  const isCharged = hasCharge(request);
  return {
    seeker: { title, message: `${isCharged ? 'We charged' : "We're charging"} ${amount} to your card.` },
    creator: { title, message: `${isCharged ? 'We added' : "We're adding"} ${amount} to your earnings.` },
  };
}

export function describeOutcome(request: PaidRequest): OutcomesByRole {
  if (request.refundReason) return describeRefund(request, request.refundReason);
  if (request.paymentDeadline) return describeDeclinedCard(request, request.paymentDeadline);
  if (request.status === 'pending' && request.expiresAt) return describePendingDm(request, request.expiresAt);
  if (request.status === 'scheduled' && request.callStart) return describeScheduledCall(request, request.callStart);
  return describeDelivery(request);
}
