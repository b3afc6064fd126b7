import { signInCodeSchema } from '@reach/contracts/auth';
import { useState, type ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useScreenParams } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { CodeInput } from '../../ui/code-input';
import { CompactHeader } from '../../ui/compact-header';
import { FormHeading } from '../../ui/form-heading';
import { playHaptic } from '../../ui/haptics';
import { Screen } from '../../ui/screen';
import { SubmitError } from '../../ui/submit-error';
import { Text } from '../../ui/text';
import { ResendCodeButton } from './resend-code-button';
import { useSignInMutation } from './use-sign-in-mutation';

export function SignInCodeScreen(): ReactNode {
  const { email } = useScreenParams<'SignInCode'>();
  const [code, setCode] = useState('');
  const mutation = useSignInMutation(email);
  const errorMessage = mutation.error ? getErrorMessage(mutation.error) : undefined;
  const isCodeInvalid = hasErrorCode(mutation.error, 'invalid_code');

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (mutation.isError) mutation.reset();
  }

  function submitCode(completeCode: string): void {
    if (!mutation.isPending) mutation.mutate(completeCode, { onError: () => playHaptic('error') });
  }

  return (
    <Screen
      header={<CompactHeader />}
      footer={
        <Button
          label="Continue"
          isDisabled={!signInCodeSchema.safeParse(code).success}
          isLoading={mutation.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <FormHeading title="Check your email">
        Enter the 6-digit code we sent to <Text variant="bodyStrong">{email}</Text>. It works for 10 minutes.
      </FormHeading>
      <CodeInput
        label="Sign-in code"
        value={code}
        onChangeText={changeCode}
        onComplete={submitCode}
        error={isCodeInvalid ? errorMessage : undefined}
      />
      <SubmitError message={isCodeInvalid ? undefined : errorMessage} />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </Screen>
  );
}
