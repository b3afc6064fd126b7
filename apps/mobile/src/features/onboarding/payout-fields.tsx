import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { FormTextField } from '../../ui/form-text-field';
import { InfoLine } from '../../ui/info-line';
import { Stack } from '../../ui/stack';
import type { PayoutForm } from './payout-form';

export function PayoutFields({ form }: { form: PayoutForm }): ReactNode {
  return (
    <Stack gap={18}>
      <FormTextField
        control={form.control}
        name="payout.accountName"
        label="Account name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('payout.bsb')}
      />
      <FormTextField
        control={form.control}
        name="payout.bsb"
        label="BSB"
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('payout.accountNumber')}
      />
      <FormTextField
        control={form.control}
        name="payout.accountNumber"
        label="Account number"
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
      />
      <InfoLine icon={Lock}>Your bank details are stored encrypted, and Seekers never see them.</InfoLine>
    </Stack>
  );
}
