import Camera from 'lucide-react-native/icons/camera';
import type { ComponentProps, ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import type { AvatarUpload } from './use-replace-avatar';

interface ChoosePhotoButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact'> {
  upload: AvatarUpload;
  hasPhoto: boolean;
}

export function ChoosePhotoButton({ upload, hasPhoto, ...buttonProps }: ChoosePhotoButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const isUploading = upload.uploadingUri !== undefined;
  const idleLabel = hasPhoto ? 'Change photo' : 'Choose a photo';
  return (
    <Button
      {...buttonProps}
      label={isUploading ? 'Uploading…' : idleLabel}
      icon={Camera}
      isDisabled={isOffline}
      isLoading={isUploading}
      onPress={upload.choosePhoto}
    />
  );
}
