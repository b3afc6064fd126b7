import { ApiError, type ErrorCode } from '@reach/contracts/errors';
import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useIsLargeText, useIsNarrowScreen, useIsSmallScreen } from '../../ui/screen-size';
import { SubmitError } from '../../ui/submit-error';
import { Text } from '../../ui/text';
import { AddCardButton } from '../cards/add-card-button';
import { CheckoutCardPicker } from './checkout-card-picker';
import type { Checkout, Purchase } from './use-checkout';

const SAVED_DRAFT_MESSAGE = "You haven't been charged. Your draft is saved, so check back soon.";

const NEXT_STEPS: Partial<Record<ErrorCode, string>> = {
  payment_declined: "You haven't been charged. Try another card.",
  slot_conflict: "Choose another time. You haven't been charged.",
  slot_unavailable: "Choose another time. You haven't been charged.",
  inbox_full: SAVED_DRAFT_MESSAGE,
  too_many_open_requests: SAVED_DRAFT_MESSAGE,
};

interface CheckoutFooterProps {
  checkout: Checkout;
  /** Why the Creator accepts no new request of this type. */
  closedReason?: string;
  /** Replaces the pay button while there is a `closedReason`. */
  closedAction?: { label: string; onPress: () => void };
  /** Shown above the pay button. */
  terms?: ReactNode;
  /** Undefined while the form is incomplete or invalid. */
  purchase: Purchase | undefined;
  payLabel: string;
  /** Replaces `payLabel` after a payment that got no response. */
  retryLabel: string;
  offlineMessage: string;
  payIcon?: LucideIcon;
}

export function CheckoutFooter({
  checkout,
  closedReason,
  closedAction,
  terms,
  purchase,
  payLabel,
  retryLabel,
  offlineMessage,
  payIcon,
}: CheckoutFooterProps): ReactNode {
  const isOffline = useIsOffline();
  const isNarrowScreen = useIsNarrowScreen();
  const isSmallScreen = useIsSmallScreen();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { card, cardsQuery, draft, isPaying } = checkout;
  // An unconfirmed request can itself be what filled the inbox, so it can always be submitted again.
  const isClosed = closedReason !== undefined && !draft.isUnconfirmed;
  const needsCard = cardsQuery.data?.items.length === 0 && !isClosed;
  const notice = isPaying ? null : renderNotice(checkout, closedReason);
  const isDeclined = hasErrorCode(checkout.error, 'payment_declined');
  // On a small phone a notice replaces the terms, which the Seeker saw before paying, unless their fee has changed.
  const hasSpaceForTerms = !notice || !isSmallScreen || isLargeText || hasErrorCode(checkout.error, 'fee_changed');

  function renderButton(): ReactNode {
    if (isClosed && closedAction && !isPaying) return <Button {...closedAction} isCompact={isNarrowScreen} />;
    if (needsCard)
      return <AddCardButton label="Add a card to pay" isCompact={isNarrowScreen} onAdded={checkout.selectCard} />;
    if (isDeclined) {
      return (
        <Button
          label="Use another card"
          icon={CreditCard}
          isCompact={isNarrowScreen}
          onPress={() => setIsPickerOpen(true)}
        />
      );
    }
    const idleLabel = isAwaitingConfirmation(checkout) ? retryLabel : payLabel;
    return (
      <Button
        label={isPaying ? 'Paying…' : idleLabel}
        icon={payIcon}
        hasHaptic
        isCompact={isNarrowScreen}
        isLoading={isPaying}
        isDisabled={isOffline || isClosed || !purchase || !card}
        onPress={() => purchase && checkout.submitPayment(purchase)}
        style={{ paddingHorizontal: 12 }}
      />
    );
  }

  return (
    <>
      {notice}
      {!isOffline && !isClosed && !isDeclined && hasSpaceForTerms && terms}
      {isOffline && !notice && !isPaying && (
        <Text variant="caption" color="textSecondary" align="center">
          {offlineMessage}
        </Text>
      )}
      {renderButton()}
      <CheckoutCardPicker checkout={checkout} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

/** Returns true when the last payment got no response, and no later error takes precedence. */
function isAwaitingConfirmation({ draft, error }: Checkout): boolean {
  return draft.isUnconfirmed && !hasErrorCode(error, 'idempotency_conflict', 'rate_limited', 'not_found');
}

/** Returns the notice that explains why the last payment failed, or why there can be none. */
function renderNotice(checkout: Checkout, closedReason: string | undefined): ReactNode {
  const { error } = checkout;
  if (isAwaitingConfirmation(checkout)) {
    return <Notice title="We couldn't confirm your payment" message="Try again. You won't be charged twice." />;
  }
  if (closedReason) return <Notice title={closedReason} message={SAVED_DRAFT_MESSAGE} />;
  if (!error) return null;
  if (hasErrorCode(error, 'fee_changed')) return <Notice title="Check the new fee" message={error.message} />;
  if (hasErrorCode(error, 'payment_timeout')) {
    return <Notice tone="danger" title="We couldn't reach your bank" message="You haven't been charged. Try again." />;
  }
  const nextStep = error instanceof ApiError ? NEXT_STEPS[error.code] : undefined;
  if (nextStep) return <Notice tone="danger" title={error.message.replace(/\.$/, '')} message={nextStep} />;
  return <SubmitError message={getErrorMessage(error)} />;
}
