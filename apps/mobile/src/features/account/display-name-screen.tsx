import { updateCurrentUserEndpoint } from '@reach/contracts/users';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { setFormErrors } from '../../api/form-errors';
import { useOwnProfileQuery } from '../../api/own-profile-query';
import { useCurrentUser, useSession } from '../../api/session';
import { useStackNavigation } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { CompactHeader } from '../../ui/compact-header';
import { createFormResolver } from '../../ui/form-resolver';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { DisplayNameField } from '../auth/display-name-field';
import { SubmitFooter } from '../settings/submit-footer';

export function DisplayNameScreen(): ReactNode {
  const { displayName, role } = useCurrentUser();
  const { apiClient, queryClient, updateSession } = useSession();
  const { data: creatorProfile } = useOwnProfileQuery();
  const navigation = useStackNavigation();

  const form = useForm({
    resolver: createFormResolver(updateCurrentUserEndpoint.body),
    defaultValues: { displayName },
  });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  const saveDisplayName = form.handleSubmit(async (body) => {
    try {
      await updateSession({ user: await apiClient.callEndpoint(updateCurrentUserEndpoint, { body }) });
      // The name is part of the profile, of every request and of the promotion images.
      void queryClient.invalidateQueries();
      showToast('Display name saved');
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <Screen
      header={<CompactHeader title="Change your name" />}
      footer={<SubmitFooter label="Save" formState={form.formState} onSubmit={saveDisplayName} />}
    >
      <DisplayNameField
        control={form.control}
        userRole={role}
        autoFocus
        onSubmitEditing={() => void saveDisplayName()}
      />
      {creatorProfile?.isVerified && (
        <Notice message="Changing your display name removes your verified badge. You can ask for it again in Settings." />
      )}
    </Screen>
  );
}
