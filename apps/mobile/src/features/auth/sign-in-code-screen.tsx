import type { ReactNode } from 'react';

import { formatWrappingAddress } from '../../format/wrapping';
import { useScreenParams } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { CodeInput } from '../../ui/code-input';
import { CompactHeader } from '../../ui/compact-header';
import { FormHeading } from '../../ui/form-heading';
import { Screen } from '../../ui/screen';
import { SubmitError } from '../../ui/submit-error';
import { Text } from '../../ui/text';
import { ResendCodeButton } from './resend-code-button';
import { useCodeEntry } from './use-code-entry';
import { useSignInMutation } from './use-sign-in-mutation';

export function SignInCodeScreen(): ReactNode {
  const { email } = useScreenParams<'SignInCode'>();
  const codeEntry = useCodeEntry(useSignInMutation(email));

  return (
    <Screen header={<CompactHeader />} footer={<Button label="Continue" {...codeEntry.buttonProps} />}>
      <FormHeading title="Check your email">
        {'Enter the 6-digit code we sent to\n'}
        <Text variant="bodyStrong">{formatWrappingAddress(email)}</Text>
        {'\nIt works for 10\u00a0minutes.'}
      </FormHeading>
      <CodeInput label="Sign-in code" {...codeEntry.inputProps} />
      <SubmitError message={codeEntry.submitError} />
      <ResendCodeButton email={email} onSent={codeEntry.clearCode} />
    </Screen>
  );
}
