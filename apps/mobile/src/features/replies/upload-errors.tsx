import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Stack } from '../../ui/stack';
import { useConfirmation } from '../../ui/use-confirmation';
import { useStackNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/button-row';
import { DISCARD_RECORDING_CONFIRMATION } from './use-recording-guard';
import { useUploadManager } from './use-reply-upload';

export function UploadFailure({ requestId, title }: { requestId: string; title: string }): ReactNode {
  const uploadManager = useUploadManager();
  const requestConfirmation = useConfirmation();
  const isOffline = useIsOffline();

  async function confirmDiscard(): Promise<void> {
    if (await requestConfirmation(DISCARD_RECORDING_CONFIRMATION)) await uploadManager.discardDraft(requestId);
  }

  return (
    <Stack gap={12}>
      <Notice tone="danger" title={title} message="Check your connection. Your recording is saved on this phone." />
      <ButtonRow>
        <Button label="Discard" variant="secondary" isCompact flex={1} onPress={() => void confirmDiscard()} />
        <Button
          label="Retry"
          isCompact
          flex={1.8}
          isDisabled={isOffline}
          onPress={() => uploadManager.sendDraft(requestId)}
        />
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
