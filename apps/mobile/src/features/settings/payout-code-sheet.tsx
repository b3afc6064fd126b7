import { updatePayoutDetailsEndpoint, type OwnCreatorProfile } from '@reach/contracts/creators';
import type { PayoutDetails } from '@reach/contracts/seller-details';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApiClient } from '../../api/hooks';
import { useCurrentUser } from '../../api/session';
import { formatWrappingAddress } from '../../format/wrapping';
import { Button } from '../../ui/button';
import { CodeInput } from '../../ui/code-input';
import { Sheet } from '../../ui/sheet';
import { SubmitError } from '../../ui/submit-error';
import { Text } from '../../ui/text';
import { ResendCodeButton } from '../auth/resend-code-button';
import { useCodeEntry } from '../auth/use-code-entry';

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
  const apiClient = useApiClient();
  const codeEntry = useCodeEntry(
    useMutation({
      mutationFn: (code: string) => apiClient.callEndpoint(updatePayoutDetailsEndpoint, { body: { code, payout } }),
      onSuccess: (profile) => onSaved(profile),
    }),
  );

  return (
    <>
      <Text color="textSecondary">
        {'Enter the 6-digit code we sent to\n'}
        <Text variant="bodyStrong">{formatWrappingAddress(email)}</Text>
      </Text>
      <CodeInput label="Confirmation code" {...codeEntry.inputProps} />
      <SubmitError message={codeEntry.submitError} />
      <Button label="Save payout details" {...codeEntry.buttonProps} />
      <ResendCodeButton email={email} onSent={codeEntry.clearCode} />
    </>
  );
}
