import { listSlotsEndpoint } from '@reach/contracts/availability';
import type { CreatorProfile } from '@reach/contracts/discovery';
import { timestampSchema } from '@reach/contracts/endpoint';
import { formatAmount, formatPrice } from '@reach/contracts/money';
import type { PaymentMethod } from '@reach/contracts/payment-methods';
import { callNoteSchema, getCancellationDeadline, SLOT_CONFLICT_MESSAGE } from '@reach/contracts/requests';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useCallback, type ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useApiQuery } from '../../api/hooks';
import { formatWeekdayDateTime } from '../../format/dates';
import { preventWrapping } from '../../format/wrapping';
import { useScreenParams, useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { InfoLine } from '../../ui/info-line';
import { ListCard } from '../../ui/list-card';
import { Notice } from '../../ui/notice';
import { PersonRow } from '../../ui/person-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { MIN_MULTI_COLUMN_WIDTH, useSeparator } from '../../ui/screen-size';
import { Text } from '../../ui/text';
import { formatCardLabel } from '../cards/card-label';
import { getCallClosedReason, getDmClosedReason } from '../discovery/closed-mode-reasons';
import type { CheckoutDraft } from './checkout-draft';
import { CheckoutFooter } from './checkout-footer';
import { CheckoutLoader } from './checkout-loader';
import { MessageField } from './message-field';
import { PaymentCardRow } from './payment-card-row';
import { SlotPicker, SlotPickerSkeleton } from './slot-picker';
import { useCheckout, type CheckoutInput } from './use-checkout';

const HEADER = <CompactHeader title="Book a call" leading="close" />;

export function BookCallScreen(): ReactNode {
  const params = useScreenParams<'BookCall'>();
  // A link can supply any text as `callStart`.
  const callStart = timestampSchema.safeParse(params.callStart).data;
  return (
    <CheckoutLoader type="call" handle={params.handle} callStart={callStart} header={HEADER}>
      {(input) => <BookCallForm {...input} />}
    </CheckoutLoader>
  );
}

/** An unconfirmed booking keeps its slot, because that booking can be what removed it from `openSlots`. */
function getSelectedSlot({ callStart, isUnconfirmed }: CheckoutDraft, openSlots: string[] = []): string | undefined {
  return isUnconfirmed ? callStart : openSlots.find((slot) => slot === callStart);
}

function BookCallForm({ creator, draftStore }: CheckoutInput): ReactNode {
  const checkout = useCheckout({ creator, draftStore });
  const { draft, editDraft } = checkout;
  const slotsQuery = useApiQuery(listSlotsEndpoint, { params: { handle: creator.handle } }, { isPersisted: false });
  const selectSlot = useCallback((slot: string) => editDraft({ callStart: slot }), [editDraft]);
  const callStart = getSelectedSlot(draft, slotsQuery.data?.slots);
  const closedReason = getCallClosedReason(creator, slotsQuery.data?.slots);
  const noteError = callNoteSchema.safeParse(draft.body).error?.issues[0]?.message;
  const price = formatPrice(creator.callFee);
  const separator = useSeparator(MIN_MULTI_COLUMN_WIDTH);
  const priceAndTime = callStart ? `${price}${separator}${formatWeekdayDateTime(callStart)}` : price;

  if (closedReason && !draft.isUnconfirmed) {
    return <BookingClosedScreen creator={creator} reason={closedReason} error={checkout.error} />;
  }
  return (
    <Screen
      header={HEADER}
      footer={
        <CheckoutFooter
          checkout={checkout}
          purchase={callStart && !noteError ? { type: 'call', callStart } : undefined}
          payLabel={callStart ? `Pay ${priceAndTime}` : 'Choose a time'}
          retryLabel={`Retry ${priceAndTime}`}
          offlineMessage="Reconnect to book. No time is reserved."
          terms={callStart && <CallTerms creator={creator} callStart={callStart} card={checkout.card} />}
        />
      }
    >
      <PersonRow person={creator} subtitle="15-minute video call" trailing={<Text variant="heading">{price}</Text>} />
      {slotsQuery.isError && !slotsQuery.data ? (
        <Notice tone="danger" title="We couldn't load the open times" message={getErrorMessage(slotsQuery.error)}>
          <Button label="Retry" variant="inverse" isCompact onPress={() => void slotsQuery.refetch()} />
        </Notice>
      ) : (
        <QueryView query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
          {({ slots }) => <SlotPicker slots={slots} selectedSlot={callStart} onSelect={selectSlot} />}
        </QueryView>
      )}
      <MessageField
        checkout={checkout}
        recipientName={creator.displayName}
        label="Note"
        placeholder="What would you like to talk about?"
        minLineCount={2}
        error={noteError}
      />
      <ListCard>
        <PaymentCardRow checkout={checkout} />
      </ListCard>
    </Screen>
  );
}

interface CallTermsProps {
  creator: CreatorProfile;
  callStart: string;
  card: PaymentMethod | undefined;
}

/** Rendered in the footer, because a day with many times pushes the end of the form off the screen. */
function CallTerms({ creator, callStart, card }: CallTermsProps): ReactNode {
  const cardPhrase = card ? ` on ${preventWrapping(formatCardLabel(card))}` : '';
  const cancellationDeadline = formatWeekdayDateTime(getCancellationDeadline(new Date(callStart)));
  return (
    <InfoLine>
      {`We'll hold ${formatAmount(creator.callFee)} ${creator.currency}${cardPhrase} and charge it after the call. `}
      {`Cancel free until ${cancellationDeadline}. Full refund if they don't join; if you miss it, you pay.`}
    </InfoLine>
  );
}

interface BookingClosedScreenProps {
  creator: CreatorProfile;
  reason: string;
  /** The refusal that revealed that booking is closed, if any. */
  error: Error | null;
}

function BookingClosedScreen({ creator, reason, error }: BookingClosedScreenProps): ReactNode {
  const navigation = useStackNavigation();
  const action = getDmClosedReason(creator)
    ? { label: 'Go back', onPress: () => navigation.goBack() }
    : { label: 'Send a DM instead', onPress: () => navigation.replace('ComposeDm', { handle: creator.handle }) };
  return (
    <Screen header={HEADER}>
      <EmptyState
        icon={CalendarX}
        title={hasErrorCode(error, 'slot_conflict') ? SLOT_CONFLICT_MESSAGE : 'No times to book'}
        message={error ? `${reason} You haven't been charged.` : reason}
        action={action}
      />
    </Screen>
  );
}
