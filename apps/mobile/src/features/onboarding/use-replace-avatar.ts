import { createAvatarUploadUrlEndpoint } from '@reach/contracts/avatars';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '../../api/error-toast';
import { parseErrorResponse } from '../../api/errors';
import { useApiClient } from '../../api/hooks';
import { refetchOwnProfile } from '../../api/own-profile-query';
import { useDeviceServices } from '../../device/device-services';

export type AvatarMutation = UseMutationResult<void, Error, void>;

/** Opens the photo picker, uploads the selected photo, then refetches the Creator's own profile. */
export function useReplaceAvatar(): AvatarMutation {
  const { imagePicker, files } = useDeviceServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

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

  return useMutation({ mutationFn: replaceAvatar, onError: showErrorToast });
}
