import { updateCurrentUserEndpoint } from '@reach/contracts/users';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useIsOffline } from '../../api/connection';
import { setFormErrors } from '../../api/form-errors';
import { useOwnProfileQuery } from '../../api/own-profile-query';
import { useCurrentUser, useSession } from '../../api/session';
import { useStackNavigation } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { createFormResolver } from '../../ui/form-resolver';
import { FormTextField } from '../../ui/form-text-field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SubmitError } from '../../ui/submit-error';
import { showToast } from '../../ui/toast';
import { DISPLAY_NAME_HINTS } from '../auth/display-name-hints';

export function DisplayNameScreen(): ReactNode {
  const { displayName, role } = useCurrentUser();
  const { apiClient, queryClient, updateSession } = useSession();
  const { data: creatorProfile } = useOwnProfileQuery();
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: createFormResolver(updateCurrentUserEndpoint.body),
    defaultValues: { displayName },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const allowLeaving = useDiscardConfirmation(isDirty);

  const saveDisplayName = form.handleSubmit(async (body) => {
    try {
      await updateSession({ user: await apiClient.callEndpoint(updateCurrentUserEndpoint, { body }) });
      // The name is part of the profile, of every request and of the promotion images.
      void queryClient.invalidateQueries();
      showToast('Display name saved');
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <Screen
      header={<CompactHeader title="Change your name" />}
      footer={
        <Button
          label="Save"
          isDisabled={!isDirty || isOffline}
          isLoading={isSubmitting}
          onPress={() => void saveDisplayName()}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint={DISPLAY_NAME_HINTS[role]}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void saveDisplayName()}
      />
      {creatorProfile?.isVerified && (
        <Notice message="Changing your display name removes your verified badge. You can ask for it again in Settings." />
      )}
      <SubmitError message={errors.root?.message} />
    </Screen>
  );
}
