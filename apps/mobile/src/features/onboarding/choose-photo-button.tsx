import Camera from 'lucide-react-native/icons/camera';
import type { ComponentProps, ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import type { AvatarMutation } from './use-replace-avatar';

interface ChoosePhotoButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact'> {
  mutation: AvatarMutation;
  hasPhoto: boolean;
}

export function ChoosePhotoButton({ mutation, hasPhoto, ...buttonProps }: ChoosePhotoButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const idleLabel = hasPhoto ? 'Change photo' : 'Choose a photo';
  return (
    <Button
      {...buttonProps}
      label={mutation.isPending ? 'Uploading…' : idleLabel}
      icon={Camera}
      isDisabled={isOffline}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
