import { sendSignInCodeEndpoint } from '@reach/contracts/auth';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { setFormErrors } from '../../api/form-errors';
import { useApiClient } from '../../api/hooks';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { createFormResolver } from '../../ui/form-resolver';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { SubmitError } from '../../ui/submit-error';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { useBottomInset } from '../../ui/use-bottom-inset';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/screen-size';
import { PortraitCollage } from './portrait-collage';

/** The space kept between the caret and the keyboard, for an error and the button. */
const KEYBOARD_OFFSET = 150;

export function WelcomeScreen(): ReactNode {
  const apiClient = useApiClient();
  const navigation = useStackNavigation();
  const bottomInset = useBottomInset();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const form = useForm({ resolver: createFormResolver(sendSignInCodeEndpoint.body), defaultValues: { email: '' } });
  const { errors, isSubmitting } = form.formState;

  const sendCode = form.handleSubmit(async (body) => {
    try {
      await apiClient.callEndpoint(sendSignInCodeEndpoint, { body });
      navigation.navigate('SignInCode', body);
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <Screen layout="fixed" isEdgeToEdge>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: Math.max(bottomInset + 4, 16) }}
      >
        <PortraitCollage />
        <Stack gap={14} style={{ paddingHorizontal: SCREEN_MARGIN }}>
          <Stack gap={10} style={{ paddingBottom: 6 }}>
            <Text role="heading" variant={isNarrowScreen ? 'title' : 'display'}>
              {'Ask the people\nyou look up to.'}
            </Text>
            <Text variant="bodyLarge" color="textSecondary">
              {'Get a video reply or a 15-minute call.\nNo answer, no charge.'}
            </Text>
          </Stack>
          <FormTextField
            control={form.control}
            name="email"
            label="Email address"
            isLabelHidden
            placeholder="Email address"
            icon={isLargeText ? undefined : Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => void sendCode()}
          />
          <SubmitError title="We couldn't send your code" message={errors.root?.message} />
          <Button label="Email me a code" isLoading={isSubmitting} onPress={() => void sendCode()} />
          <Text variant="caption" color="textSecondary" align="center">
            Your email is never shown to anyone.
          </Text>
        </Stack>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
