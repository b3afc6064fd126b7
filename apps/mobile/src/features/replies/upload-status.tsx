import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { InfoLine } from '../../ui/info-line';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { UploadFailure, UploadRejection } from './upload-errors';
import { MAX_RETRY_COUNT } from './upload-state';
import { useReplyUpload, useUploadManager } from './use-reply-upload';

interface UploadStatusProps {
  requestId: string;
  /** Names the recipient, where the surrounding content does not. */
  seekerName?: string;
}

/** The state of the request's recorded reply, without a card of its own. Renders nothing when there is no draft. */
export function UploadStatus({ requestId, seekerName }: UploadStatusProps): ReactNode {
  const upload = useReplyUpload(requestId);
  const sendingLabel = seekerName ? `Sending to ${seekerName}…` : 'Sending your reply…';
  const failureTitle = seekerName ? `Your reply to ${seekerName} wasn't sent` : "Your reply wasn't sent";

  switch (upload?.status) {
    case undefined:
      return null;
    case 'recorded':
      return <InfoLine icon={Save}>Your recording is saved on this phone, but not sent yet.</InfoLine>;
    case 'uploading':
      return <UploadProgress requestId={requestId} label={sendingLabel} percentage={upload.percentage} />;
    case 'retrying':
      return (
        <UploadProgress
          requestId={requestId}
          label={`Trying again (${upload.retryNumber} of ${MAX_RETRY_COUNT})…`}
          percentage={0}
        />
      );
    case 'failed':
      return <UploadFailure requestId={requestId} title={failureTitle} />;
    case 'rejected':
      return <UploadRejection requestId={requestId} title={failureTitle} message={upload.message} />;
  }
}

function UploadProgress({
  requestId,
  label,
  percentage,
}: {
  requestId: string;
  label: string;
  percentage: number;
}): ReactNode {
  const uploadManager = useUploadManager();
  return (
    <Stack gap={4}>
      <Row gap={12}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Button
          label="Stop"
          aria-label="Stop sending"
          variant="text"
          isCompact
          isDisabled={percentage === 100}
          onPress={() => uploadManager.cancelUpload(requestId)}
          style={styles.stopButton}
        />
      </Row>
      <Row gap={10}>
        <Stack flex={1}>
          <ProgressBar label="Reply upload" progress={percentage / 100} />
        </Stack>
        <Text variant="caption" color="textSecondary" isTabular>{`${percentage}%`}</Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  // Aligns the button's label, rather than its touch target, with the parent's edges.
  stopButton: { justifyContent: 'flex-end', marginVertical: -11 },
});
