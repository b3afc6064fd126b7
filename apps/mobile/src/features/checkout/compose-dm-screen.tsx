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
import { useScreenParams } from '../../navigation/routes';
import { CompactHeader } from '../../ui/compact-header';
import { InfoLine } from '../../ui/info-line';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { getDmClosedReason } from '../discovery/closed-mode-reasons';
import { CheckoutFooter } from './checkout-footer';
import { CheckoutLoader } from './checkout-loader';
import { MessageField } from './message-field';
import { PaymentCardRow } from './payment-card-row';
import { RecipientRow } from './recipient-row';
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
  const isNarrowScreen = useIsNarrowScreen();
  const expiresAt = addDuration(useServerTime(), DM_LIFETIME_MS);
  const bodyError = dmBodySchema.safeParse(checkout.draft.body).error?.issues[0]?.message;
  const isBodyEmpty = checkout.draft.body.trim() === '';
  const amount = formatAmount(creator.dmFee);

  return (
    <Screen
      header={HEADER}
      footer={
        <CheckoutFooter
          checkout={checkout}
          closedReason={getDmClosedReason(creator)}
          purchase={bodyError ? undefined : { type: 'dm' }}
          payLabel={`Pay ${formatPrice(creator.dmFee)} and send`}
          payIcon={Lock}
        />
      }
    >
      <RecipientRow creator={creator} subtitle={describeReplyTime(creator)} />
      <MessageField
        checkout={checkout}
        recipientName={creator.displayName}
        label="Message"
        placeholder="What would you like to ask?"
        minLineCount={isNarrowScreen ? 3 : 6}
        error={isBodyEmpty ? undefined : bodyError}
      />
      <ListCard>
        <ListRow title="Video reply" titleColor="textSecondary" value={`${amount} ${creator.currency}`} />
        <PaymentCardRow checkout={checkout} />
      </ListCard>
      <InfoLine>
        {`We hold ${amount} now and charge it only when you get a reply. `}
        {`No reply by ${formatWeekdayDate(expiresAt)}, and the hold is released in full.`}
      </InfoLine>
      <InfoLine icon={CirclePlay}>
        {`Watch it in the app for 60 days. You can't save it, and ${creator.displayName} may share it publicly.`}
      </InfoLine>
    </Screen>
  );
}
