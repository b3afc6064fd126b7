import { signInCodeSchema } from '@reach/contracts/auth';
import { updatePayoutDetailsEndpoint, type OwnCreatorProfile } from '@reach/contracts/creators';
import type { PayoutDetails } from '@reach/contracts/seller-details';
import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../api/errors';
import { useApiMutation } from '../../api/hooks';
import { useCurrentUser } from '../../api/session';
import { Button } from '../../ui/button';
import { CodeInput } from '../../ui/code-input';
import { playHaptic } from '../../ui/haptics';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ResendCodeButton } from '../auth/resend-code-button';

interface PayoutCodeFormProps {
  payout: PayoutDetails;
  onSaved: (profile: OwnCreatorProfile) => void;
}

/** Saves `payout` once the emailed code is entered. Mount it to open it. */
export function PayoutCodeSheet({ onClose, ...formProps }: PayoutCodeFormProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet isOpen title="Check your email" onClose={onClose}>
      <PayoutCodeForm {...formProps} />
    </Sheet>
  );
}

function PayoutCodeForm({ payout, onSaved }: PayoutCodeFormProps): ReactNode {
  const { email } = useCurrentUser();
  const [code, setCode] = useState('');
  const mutation = useApiMutation(updatePayoutDetailsEndpoint, {
    onSuccess: (profile) => onSaved(profile),
    onError: () => playHaptic('error'),
  });

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (mutation.isError) mutation.reset();
  }

  function submitCode(completeCode: string): void {
    if (!mutation.isPending) mutation.mutate({ body: { code: completeCode, payout } });
  }

  return (
    <>
      <Text color="textSecondary">
        Enter the 6-digit code we sent to <Text variant="bodyStrong">{email}</Text>.
      </Text>
      <CodeInput
        label="Confirmation code"
        value={code}
        onChangeText={changeCode}
        onComplete={submitCode}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      />
      <Button
        label="Save payout details"
        isDisabled={!signInCodeSchema.safeParse(code).success}
        isLoading={mutation.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </>
  );
}
