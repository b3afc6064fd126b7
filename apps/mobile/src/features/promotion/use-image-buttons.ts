import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps } from 'react';

import { useIsOffline } from '../../api/connection';
import { useDeviceServices } from '../../device/device-services';
import type { LocalFile } from '../../device/files';
import { useTemporaryDownload } from '../../device/use-temporary-download';
import type { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { useSaveToPhotos } from '../permissions/use-save-to-photos';

const IMAGE_ACTIONS = {
  copy: { label: 'Copy', icon: Copy, failureMessage: "The image wasn't copied. Try again." },
  save: { label: 'Save', icon: Download, failureMessage: "The image wasn't saved. Try again." },
  share: { label: 'Share', icon: Share, failureMessage: "The image couldn't be shared. Try again." },
};
type ImageAction = keyof typeof IMAGE_ACTIONS;
type ButtonProps = ComponentProps<typeof Button>;

interface RemoteImage {
  url: string;
  fileName: string;
  /** Completes each button's accessible name, as in "Save QR code". */
  label: string;
}

/** Returns the props of the buttons that copy, save and share `image`. One action runs at a time. */
export function useImageButtons(image: RemoteImage): Record<ImageAction, ButtonProps> {
  const { sharing } = useDeviceServices();
  const isOffline = useIsOffline();
  const downloadFile = useTemporaryDownload();
  const saveToPhotos = useSaveToPhotos();

  const fileHandlers: Record<ImageAction, (file: LocalFile) => Promise<unknown>> = {
    copy: (file) => sharing.copyImage(file).then(() => showToast('Image copied')),
    save: saveToPhotos,
    share: (file) => sharing.shareFile(file),
  };

  const actionMutation = useMutation({
    async mutationFn(action: ImageAction): Promise<void> {
      const file = await downloadFile({ url: image.url, fileName: image.fileName });
      if (file) await fileHandlers[action](file);
    },
    onError: (_error, action) => showToast(IMAGE_ACTIONS[action].failureMessage, 'error'),
  });

  function getButtonProps(action: ImageAction): ButtonProps {
    const { label, icon } = IMAGE_ACTIONS[action];
    return {
      label,
      icon,
      'aria-label': `${label} ${image.label}`,
      isLoading: actionMutation.isPending && actionMutation.variables === action,
      isDisabled: isOffline || actionMutation.isPending,
      onPress: () => actionMutation.mutate(action),
    };
  }

  return { copy: getButtonProps('copy'), save: getButtonProps('save'), share: getButtonProps('share') };
}
