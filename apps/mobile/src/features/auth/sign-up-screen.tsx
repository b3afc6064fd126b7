import { APP_NAME } from '@reach/contracts/brand';
import { getCurrentUserEndpoint, signUpEndpoint, type User } from '@reach/contracts/users';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, type ReactNode } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { ApiClient, EndpointInput } from '../../api/api-client';
import { hasErrorCode } from '../../api/errors';
import { setFormErrors } from '../../api/form-errors';
import { useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { CompactHeader } from '../../ui/compact-header';
import { FieldError } from '../../ui/field-error';
import { FormHeading } from '../../ui/form-heading';
import { createFormResolver } from '../../ui/form-resolver';
import { OptionCard } from '../../ui/option-card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { SubmitError } from '../../ui/submit-error';
import { DisplayNameField } from './display-name-field';
import { useConfirmedSignOut } from './use-confirmed-sign-out';
import { useOpenWebPage } from './use-open-web-page';

const ROLE_OPTIONS = [
  { value: 'seeker', icon: MessageCircle, title: "I'm a Seeker", subtitle: 'Ask questions and book calls' },
  { value: 'creator', icon: Sparkles, title: "I'm a Creator", subtitle: 'Get paid to answer on video' },
] as const;

async function signUp(apiClient: ApiClient, input: EndpointInput<typeof signUpEndpoint>): Promise<User> {
  try {
    return await apiClient.callEndpoint(signUpEndpoint, input);
  } catch (error) {
    // The user exists if the response to an earlier attempt was lost.
    if (hasErrorCode(error, 'conflict')) return apiClient.callEndpoint(getCurrentUserEndpoint, {});
    throw error;
  }
}

export function SignUpScreen(): ReactNode {
  const { apiClient, updateSession } = useSession();
  const confirmSignOut = useConfirmedSignOut();
  const openWebPage = useOpenWebPage();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useForm({
    resolver: createFormResolver(signUpEndpoint.body),
    defaultValues: { displayName: '', hasAcceptedTerms: false },
  });
  const { errors, isSubmitting } = form.formState;
  const roleField = useController({ control: form.control, name: 'role' }).field;
  const termsField = useController({ control: form.control, name: 'hasAcceptedTerms' }).field;

  /** The form focuses an invalid name by itself. The other fields can be under the keyboard or off the screen. */
  function revealError({ role: roleError, displayName: nameError }: FieldErrors): void {
    if (nameError) return;
    Keyboard.dismiss();
    if (roleError) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  const submitForm = (): Promise<void> =>
    form.handleSubmit(async (body) => {
      try {
        await updateSession({ user: await signUp(apiClient, { body }) });
      } catch (error) {
        setFormErrors(form, error);
      }
    }, revealError)();

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <CompactHeader
          leading="close"
          onLeadingPress={() => void confirmSignOut("You'll need a new code to finish creating your account.")}
        />
      }
      footer={
        <>
          <SubmitError message={errors.root?.message} />
          <Button label="Create account" isLoading={isSubmitting} onPress={() => void submitForm()} />
        </>
      }
    >
      <FormHeading title={`How will you use ${APP_NAME}?`}>{"You can't change your role later."}</FormHeading>
      <Stack role="radiogroup" aria-label="Role" gap={10}>
        {ROLE_OPTIONS.map(({ value, ...option }) => (
          <OptionCard
            key={value}
            {...option}
            isSelected={roleField.value === value}
            onPress={() => roleField.onChange(value)}
          />
        ))}
        <FieldError message={errors.role?.message} />
      </Stack>
      <DisplayNameField control={form.control} userRole={roleField.value} />
      <Stack gap={4}>
        <Row gap={20} isWrapping style={{ rowGap: 0 }}>
          <Button label="Terms of use" variant="text" isCompact onPress={() => openWebPage('/terms')} />
          <Button label="Privacy policy" variant="text" isCompact onPress={() => openWebPage('/privacy')} />
        </Row>
        <Checkbox
          label="I'm 18 or older and accept the terms and the privacy policy"
          value={termsField.value}
          onChange={termsField.onChange}
          error={errors.hasAcceptedTerms?.message}
        />
      </Stack>
    </Screen>
  );
}
