import { formatAmount, formatPrice } from '@reach/contracts/money';
import {
  cancelRequestEndpoint,
  declineRequestEndpoint,
  refundRequestEndpoint,
  type PaidRequest,
} from '@reach/contracts/requests';

import type { ConfirmationOptions } from '../../ui/confirmation-panel';

/** An action that closes a request and returns its fee to the Seeker. */
export interface RefundAction {
  endpoint: typeof declineRequestEndpoint | typeof cancelRequestEndpoint | typeof refundRequestEndpoint;
  requestId: string;
  label: string;
  confirmation: ConfirmationOptions;
  successMessage: string;
}

export function createDeclineAction({ id, type, fee, seeker }: PaidRequest): RefundAction {
  const noun = type === 'dm' ? 'DM' : 'call';
  return {
    endpoint: declineRequestEndpoint,
    requestId: id,
    label: type === 'dm' ? 'Decline' : 'Decline this call',
    confirmation: {
      title: `Decline this ${noun}?`,
      message: `${seeker.displayName} gets their ${formatAmount(fee)} back. Declining doesn't lower your response rate.`,
      confirmLabel: `Decline ${noun}`,
      cancelLabel: 'Keep it',
    },
    successMessage: `Declined. ${formatAmount(fee)} goes back to ${seeker.displayName}.`,
  };
}

export function createCancelAction({ id, fee, creator }: PaidRequest): RefundAction {
  return {
    endpoint: cancelRequestEndpoint,
    requestId: id,
    label: 'Cancel call',
    confirmation: {
      title: 'Cancel this call?',
      message: `We release your ${formatAmount(fee)} in full, and someone else can book this time with ${creator.displayName}.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
    },
    successMessage: "Call cancelled. You weren't charged.",
  };
}

export function createCreatorRefundAction({ id, type, fee, seeker }: PaidRequest): RefundAction {
  const consequence = type === 'dm' ? ' and can no longer watch your reply' : '';
  return {
    endpoint: refundRequestEndpoint,
    requestId: id,
    label: `Refund ${formatPrice(fee)}`,
    confirmation: {
      title: `Refund ${formatAmount(fee)}?`,
      message: `${seeker.displayName} gets the money back${consequence}. It comes out of your earnings, and you can't undo this.`,
      confirmLabel: 'Refund in full',
    },
    successMessage: `Refunded. ${formatAmount(fee)} goes back to ${seeker.displayName}.`,
  };
}
