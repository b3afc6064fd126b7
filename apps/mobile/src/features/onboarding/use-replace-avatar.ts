import { createAvatarUploadUrlEndpoint } from '@reach/contracts/avatars';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '../../api/error-toast';
import { parseErrorResponse } from '../../api/errors';
import { useApiClient } from '../../api/hooks';
import { refetchOwnProfile } from '../../api/own-profile-query';
import { useDeviceServices } from '../../device/device-services';

export interface AvatarUpload {
  /** The local file of the photo that is uploading. */
  uploadingUri: string | undefined;
  choosePhoto: () => void;
}

/** Opens the photo picker, uploads the selected photo, then refetches the Creator's own profile. */
export function useReplaceAvatar(): AvatarUpload {
  const { imagePicker, files } = useDeviceServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const [uploadingUri, setUploadingUri] = useState<string>();

  async function replaceAvatar(): Promise<void> {
    const file = await imagePicker.pickSquareImage();
    if (file === null) return;
    setUploadingUri(file.uri);
    try {
      const { url } = await apiClient.callEndpoint(createAvatarUploadUrlEndpoint, {});
      const response = await files.uploadFile({ url, file });
      if (response.status >= 300) throw parseErrorResponse(response.body);
      await refetchOwnProfile(queryClient);
    } finally {
      setUploadingUri(undefined);
      await files.deleteFile(file.uri);
    }
  }

  const mutation = useMutation({ mutationFn: replaceAvatar, onError: showErrorToast });

  function choosePhoto(): void {
    if (!mutation.isPending) mutation.mutate();
  }

  return { uploadingUri, choosePhoto };
}
