import {
  normalizeHandle,
  updateCreatorProfileEndpoint,
  type CreatorProfileChanges,
  type OwnCreatorProfile,
} from '@reach/contracts/creators';
import { displayNameSchema, updateCurrentUserEndpoint } from '@reach/contracts/users';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { setFormErrors } from '../../api/form-errors';
import { useSession } from '../../api/session';
import { CompactHeader } from '../../ui/compact-header';
import { createFormResolver } from '../../ui/form-resolver';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { DisplayNameField } from '../auth/display-name-field';
import { ChoosePhotoButton } from '../onboarding/choose-photo-button';
import { ProfileFields } from '../onboarding/profile-fields';
import { useProfileForm } from '../onboarding/profile-form';
import { UploadingAvatar } from '../onboarding/uploading-avatar';
import { useReplaceAvatar } from '../onboarding/use-replace-avatar';
import { OwnProfileLoader } from './own-profile-loader';
import { SubmitFooter } from './submit-footer';
import { useFinishEditing } from './use-finish-editing';

const HEADER = <CompactHeader title="Edit profile" />;

export function EditProfileScreen(): ReactNode {
  return <OwnProfileLoader header={HEADER}>{(profile) => <EditProfileForm profile={profile} />}</OwnProfileLoader>;
}

function EditProfileForm({ profile }: { profile: OwnCreatorProfile }): ReactNode {
  const { apiClient, queryClient, updateSession } = useSession();
  const avatarUpload = useReplaceAvatar();
  const profileForm = useProfileForm(profile);
  const nameForm = useForm({
    resolver: createFormResolver(updateCurrentUserEndpoint.body),
    defaultValues: { displayName: profile.displayName },
  });
  const { isDirty: isNameDirty, isSubmitting } = nameForm.formState;
  const { isDirty: isProfileDirty, errors: profileErrors } = profileForm.formState;
  const isDirty = isNameDirty || isProfileDirty;
  const finishEditing = useFinishEditing(isDirty);

  const typedName = useWatch({ control: nameForm.control, name: 'displayName' });
  const typedHandle = useWatch({ control: profileForm.control, name: 'handle' });
  const isIdentityChanged =
    displayNameSchema.safeParse(typedName).data !== profile.displayName ||
    normalizeHandle(typedHandle) !== profile.handle;

  async function saveChanges(displayName: string, changes: CreatorProfileChanges): Promise<void> {
    try {
      // The profile is saved first, so that a taken handle leaves the name and the badge unchanged.
      const savedProfile = await apiClient.callEndpoint(updateCreatorProfileEndpoint, { body: changes });
      if (displayName !== savedProfile.displayName) {
        const user = await apiClient.callEndpoint(updateCurrentUserEndpoint, { body: { displayName } });
        await updateSession({ user });
      }
      finishEditing({ ...savedProfile, displayName }, 'Profile saved');
    } catch (error) {
      setFormErrors(profileForm, error);
    }
    // The name and the handle are part of every request and of the promotion images.
    void queryClient.invalidateQueries();
  }

  const submitForms = nameForm.handleSubmit(({ displayName }) =>
    profileForm.handleSubmit((changes) => saveChanges(displayName, changes))(),
  );

  return (
    <Screen
      header={HEADER}
      footer={
        <SubmitFooter
          label="Save"
          formState={{ errors: profileErrors, isDirty, isSubmitting }}
          onSubmit={submitForms}
        />
      }
    >
      <Stack gap={18}>
        <Stack gap={16} align="center">
          <UploadingAvatar profile={profile} size={96} uploadingUri={avatarUpload.uploadingUri} />
          <ChoosePhotoButton
            upload={avatarUpload}
            hasPhoto={profile.avatarUrl !== null}
            variant="secondary"
            isCompact
          />
        </Stack>
        <DisplayNameField
          control={nameForm.control}
          userRole="creator"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => profileForm.setFocus('handle')}
        />
        {profile.isVerified && isIdentityChanged && (
          <Notice message="Changing your name or handle removes your verified badge. You can ask for it again." />
        )}
        <ProfileFields form={profileForm} savedHandle={profile.handle} />
      </Stack>
    </Screen>
  );
}
