import { formatReplyTime, type CreatorProfile } from '@reach/contracts/discovery';
import { addDuration } from '@reach/contracts/durations';
import { DM_LIFETIME_MS } from '@reach/contracts/limits';
import { formatAmount, formatPrice } from '@reach/contracts/money';
import { dmBodySchema } from '@reach/contracts/requests';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useServerTime } from '../../api/server-time';
import { formatWeekdayDate } from '../../format/dates';
import { useScreenParams, useStackNavigation } from '../../navigation/routes';
import { CompactHeader } from '../../ui/compact-header';
import { InfoLine } from '../../ui/info-line';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { PersonRow } from '../../ui/person-row';
import { Screen } from '../../ui/screen';
import { useIsLargeText, useIsNarrowScreen, useIsSmallScreen } from '../../ui/screen-size';
import { getCallClosedReason, getDmClosedReason } from '../discovery/closed-mode-reasons';
import { CheckoutFooter } from './checkout-footer';
import { CheckoutLoader } from './checkout-loader';
import { MessageField } from './message-field';
import { PaymentCardRow } from './payment-card-row';
import { useCheckout, type CheckoutInput } from './use-checkout';

const HEADER = <CompactHeader title="New DM" leading="close" />;

export function ComposeDmScreen(): ReactNode {
  const { handle, initialBody } = useScreenParams<'ComposeDm'>();
  return (
    <CheckoutLoader type="dm" handle={handle} initialBody={initialBody} header={HEADER}>
      {(input) => <ComposeDmForm {...input} />}
    </CheckoutLoader>
  );
}

function describeReplyTime({ typicalReplyMinutes }: CreatorProfile): string {
  if (typicalReplyMinutes === null) return 'Has 7 days to reply on video';
  return `Usually replies in ${formatReplyTime(typicalReplyMinutes)}`;
}

function ComposeDmForm({ creator, draftStore }: CheckoutInput): ReactNode {
  const checkout = useCheckout({ creator, draftStore });
  // On a small phone the end of the form is off the screen while Pay is visible. With large text, Pay follows it.
  const isLargeText = useIsLargeText();
  const hasTermsInFooter = useIsSmallScreen() && !isLargeText;
  const isNarrowScreen = useIsNarrowScreen();
  const expiryDate = formatWeekdayDate(addDuration(useServerTime(), DM_LIFETIME_MS));
  const bodyError = dmBodySchema.safeParse(checkout.draft.body).error?.issues[0]?.message;
  const isBodyEmpty = checkout.draft.body.trim() === '';
  const navigation = useStackNavigation();
  const closedAction = getCallClosedReason(creator, creator.nextSlots)
    ? { label: 'Go back', onPress: () => navigation.goBack() }
    : { label: 'Book a call instead', onPress: () => navigation.replace('BookCall', { handle: creator.handle }) };

  return (
    <Screen
      header={HEADER}
      footer={
        <CheckoutFooter
          checkout={checkout}
          closedReason={getDmClosedReason(creator)}
          closedAction={closedAction}
          purchase={bodyError ? undefined : { type: 'dm' }}
          payLabel={`Pay ${formatPrice(creator.dmFee)} and send`}
          retryLabel={`Retry ${formatPrice(creator.dmFee)} payment`}
          offlineMessage="Your draft is saved. Pay when you're online."
          payIcon={Lock}
          terms={hasTermsInFooter && <BriefTerms creator={creator} expiryDate={expiryDate} />}
        />
      }
    >
      <PersonRow person={creator} subtitle={describeReplyTime(creator)} />
      <MessageField
        checkout={checkout}
        recipientName={creator.displayName}
        label="Message"
        placeholder="What would you like to ask?"
        minLineCount={isNarrowScreen ? 3 : 6}
        error={isBodyEmpty ? undefined : bodyError}
      />
      <ListCard>
        <ListRow
          title="Video reply"
          titleColor="textSecondary"
          value={`${formatAmount(creator.dmFee)} ${creator.currency}`}
        />
        <PaymentCardRow checkout={checkout} />
      </ListCard>
      {!hasTermsInFooter && <FullTerms creator={creator} expiryDate={expiryDate} />}
    </Screen>
  );
}

interface TermsProps {
  creator: CreatorProfile;
  expiryDate: string;
}

function FullTerms({ creator, expiryDate }: TermsProps): ReactNode {
  return (
    <>
      <InfoLine>
        {`We'll hold ${formatAmount(creator.dmFee)} and charge it only when you get a reply. `}
        {`No reply by ${expiryDate}, and the hold is released in full.`}
      </InfoLine>
      <InfoLine
        icon={CirclePlay}
      >{`Watch it in the app for 60 days. You can't save it, and ${creator.displayName} may share it publicly.`}</InfoLine>
    </>
  );
}

function BriefTerms({ creator, expiryDate }: TermsProps): ReactNode {
  return (
    <InfoLine>
      {`We'll hold ${formatAmount(creator.dmFee)} ${creator.currency} and charge it only if they reply by ${expiryDate}. `}
      {"Watch the reply for 60 days. You can't save it; they may share it publicly."}
    </InfoLine>
  );
}
