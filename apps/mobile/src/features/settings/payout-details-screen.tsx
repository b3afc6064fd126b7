import { sendSignInCodeEndpoint } from '@reach/contracts/auth';
import type { PayoutDetails } from '@reach/contracts/seller-details';
import Landmark from 'lucide-react-native/icons/landmark';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';

import { setFormErrors } from '../../api/form-errors';
import { useApiClient } from '../../api/hooks';
import { useOwnProfileQuery } from '../../api/own-profile-query';
import { useCurrentUser } from '../../api/session';
import { CompactHeader } from '../../ui/compact-header';
import { InfoLine } from '../../ui/info-line';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SectionHeading } from '../../ui/section-heading';
import { PayoutFields } from '../onboarding/payout-fields';
import { usePayoutForm } from '../onboarding/payout-form';
import { PayoutCodeSheet } from './payout-code-sheet';
import { SubmitFooter } from './submit-footer';
import { useFinishEditing } from './use-finish-editing';

export function PayoutDetailsScreen(): ReactNode {
  const apiClient = useApiClient();
  const { email } = useCurrentUser();
  const payoutLastDigits = useOwnProfileQuery().data?.payoutLastDigits;
  const form = usePayoutForm();
  const finishEditing = useFinishEditing(form.formState.isDirty);
  const [unconfirmedPayout, setUnconfirmedPayout] = useState<PayoutDetails>();

  const requestCode = form.handleSubmit(async ({ payout }) => {
    try {
      await apiClient.callEndpoint(sendSignInCodeEndpoint, { body: { email } });
      setUnconfirmedPayout(payout);
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <Screen
      header={<CompactHeader title="Payout details" />}
      footer={<SubmitFooter label="Email me a code" formState={form.formState} onSubmit={requestCode} />}
    >
      {payoutLastDigits ? (
        <ListCard>
          <ListRow
            title={`Account ending in\u00a0${payoutLastDigits}`}
            subtitle="Your payouts go here now"
            icon={Landmark}
          />
        </ListCard>
      ) : null}
      <SectionHeading title="New bank account" />
      <PayoutFields form={form} />
      <InfoLine icon={MailCheck}>
        To protect your earnings, you confirm the change with a code from your email.
      </InfoLine>
      {unconfirmedPayout && (
        <PayoutCodeSheet
          payout={unconfirmedPayout}
          onSaved={(profile) => finishEditing(profile, 'Payout details saved')}
          onClose={() => setUnconfirmedPayout(undefined)}
        />
      )}
    </Screen>
  );
}
