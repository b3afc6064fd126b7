import { createAvatarUploadUrlEndpoint } from '@reach/contracts/avatars';
import type { OwnCreatorProfile } from '@reach/contracts/creators';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { showErrorToast } from '../../api/error-toast';
import { parseErrorResponse } from '../../api/errors';
import { useApiClient } from '../../api/hooks';
import { refetchOwnProfile } from '../../api/own-profile-query';
import { useDeviceServices } from '../../device/device-services';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';

export const AVATAR_MUTATION_KEY = ['replace-avatar'];

interface AvatarPickerProps {
  profile: OwnCreatorProfile;
  size?: number;
}

/** Uploads the selected photo immediately, then refetches the Creator's own profile. */
export function AvatarPicker({ profile, size = 112 }: AvatarPickerProps): ReactNode {
  const { imagePicker, files } = useDeviceServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  async function replaceAvatar(): Promise<void> {
    const file = await imagePicker.pickSquareImage();
    if (file === null) return;
    try {
      const { url } = await apiClient.callEndpoint(createAvatarUploadUrlEndpoint, {});
      const response = await files.uploadFile({ url, file });
      if (response.status >= 300) throw parseErrorResponse(response.body);
      await refetchOwnProfile(queryClient);
    } finally {
      await files.deleteFile(file.uri);
    }
  }

  const mutation = useMutation({
    mutationKey: AVATAR_MUTATION_KEY,
    mutationFn: replaceAvatar,
    onError: showErrorToast,
  });
  const idleLabel = profile.avatarUrl ? 'Change photo' : 'Choose a photo';

  return (
    <Stack gap={16} align="center">
      <Avatar name={profile.displayName} uri={profile.avatarUrl} size={size} />
      <Button
        label={mutation.isPending ? 'Uploading…' : idleLabel}
        icon={Camera}
        variant="secondary"
        isCompact
        isDisabled={isOffline}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </Stack>
  );
}
