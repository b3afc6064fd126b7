import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest, RefundReason } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Tone } from '../../ui/tokens';

type TextByRole = Record<Role, string>;

/** How a call ended, and what happened to the money. */
interface OutcomeDescription {
  icon: LucideIcon;
  tone: Tone;
  title: TextByRole;
  message: TextByRole;
}

function createSharedText(text: string): TextByRole {
  return { seeker: text, creator: text };
}

function getRefundTitle(refundReason: RefundReason, creatorName: string): TextByRole {
  switch (refundReason) {
    case 'creator_no_show':
      return { seeker: `${creatorName} didn't join`, creator: 'You missed this call' };
    case 'call_failed':
      return createSharedText("The call didn't go through");
    case 'declined':
      return { seeker: `${creatorName} declined this call`, creator: 'You declined this call' };
    case 'creator_refund':
    case 'operator_refund':
      return createSharedText('This call was refunded');
    default:
      return createSharedText('This call was cancelled');
  }
}

/** Describes a call that is no longer scheduled. */
export function describeOutcome(request: PaidRequest): OutcomeDescription {
  const price = formatPrice(request.fee);
  const seekerName = request.seeker.displayName;
  const creatorName = request.creator.displayName;

  if (request.refundReason) {
    const wasCharged =
      request.paymentStatus !== 'voided' && request.statusHistory.some(({ status }) => status === 'completed');
    return {
      icon: Undo2,
      tone: 'neutral',
      title: getRefundTitle(request.refundReason, creatorName),
      message: wasCharged
        ? {
            seeker: `The full ${price} goes back to your card.`,
            creator: `The full ${price} goes back to ${seekerName}.`,
          }
        : {
            seeker: `You pay nothing. The ${price} hold on your card is released.`,
            creator: `${seekerName} isn't charged the ${price}.`,
          },
    };
  }
  if (request.needsAnotherCard) {
    return {
      icon: CreditCard,
      tone: 'warning',
      title: { seeker: 'Your card was declined', creator: 'Waiting for payment' },
      message: {
        seeker: `Open the details to pay the ${price} for this call with another card.`,
        creator: `We've asked ${seekerName} to pay the ${price} with another card.`,
      },
    };
  }
  if (request.call?.noShow === 'seeker') {
    return {
      icon: PhoneMissed,
      tone: 'warning',
      title: { seeker: 'You missed this call', creator: `${seekerName} didn't join` },
      message: {
        seeker: `${creatorName} was there, so ${price} is charged to your card.`,
        creator: `You were there, so ${price} is added to your earnings.`,
      },
    };
  }
  return {
    icon: CircleCheck,
    tone: 'success',
    title: createSharedText('Call completed'),
    message: {
      seeker: `${price} is charged to your card for your call with ${creatorName}.`,
      creator: `${price} is added to your earnings for your call with ${seekerName}.`,
    },
  };
}
