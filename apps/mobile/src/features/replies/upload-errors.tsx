import type { ComponentProps, ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Stack } from '../../ui/stack';
import { useConfirmation } from '../../ui/use-confirmation';
import { useStackNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/button-row';
import { DISCARD_RECORDING_CONFIRMATION } from './use-recording-guard';
import { useUploadManager } from './use-reply-upload';

export const UPLOAD_FAILURE_MESSAGE = 'Check your connection. Your recording is saved on this phone.';

/** Returns the props of the two buttons that end a failed upload. */
export function useUploadFailureButtons(requestId: string): Record<'discard' | 'retry', ComponentProps<typeof Button>> {
  const uploadManager = useUploadManager();
  const requestConfirmation = useConfirmation();
  const isOffline = useIsOffline();

  async function confirmDiscard(): Promise<void> {
    if (await requestConfirmation(DISCARD_RECORDING_CONFIRMATION)) await uploadManager.discardDraft(requestId);
  }

  return {
    discard: {
      label: 'Discard recording',
      variant: 'dangerText',
      isCompact: true,
      onPress: () => void confirmDiscard(),
    },
    retry: { label: 'Retry', isDisabled: isOffline, onPress: () => uploadManager.sendDraft(requestId) },
  };
}

export function UploadFailure({ requestId, title }: { requestId: string; title: string }): ReactNode {
  const buttons = useUploadFailureButtons(requestId);
  return (
    <Stack gap={12}>
      <Notice tone="danger" title={title} message={UPLOAD_FAILURE_MESSAGE} />
      <ButtonRow>
        <Button {...buttons.discard} flex={1.5} />
        <Button {...buttons.retry} isCompact flex={1} />
      </ButtonRow>
    </Stack>
  );
}

export function UploadRejection({
  requestId,
  title,
  message,
}: {
  requestId: string;
  title: string;
  message: string;
}): ReactNode {
  const uploadManager = useUploadManager();
  const navigation = useStackNavigation();

  function restartRecording(): void {
    navigation.navigate('RecordReply', { requestId });
    void uploadManager.discardDraft(requestId);
  }

  return (
    <Stack gap={12}>
      <Notice tone="danger" title={title} message={message} />
      <Button label="Record again" isCompact onPress={restartRecording} />
    </Stack>
  );
}
