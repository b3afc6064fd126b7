import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import { useIsFocused } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../../api/connection';
import { useDeviceServices } from '../../../device/device-services';
import type { LocalFile } from '../../../device/files';
import type { VideoHandle } from '../../../device/player';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { Notice } from '../../../ui/notice';
import { useIsLargeText } from '../../../ui/screen-size';
import { Text } from '../../../ui/text';
import { REDUCED_MAX_FONT_SCALE } from '../../../ui/tokens';
import { useConfirmation } from '../../../ui/use-confirmation';
import { PlaybackOverlay } from '../player/playback-overlay';
import { PlayerControls } from '../player/player-controls';
import { usePlayback } from '../player/use-playback';
import { useRecordingGuard } from '../use-recording-guard';
import { useUploadManager } from '../use-reply-upload';
import { RecorderLayout } from './recorder-layout';
import { describeReplyDeadline } from './reply-deadline';

const RETAKE_CONFIRMATION = {
  title: 'Record it again?',
  message: 'This recording will be deleted.',
  confirmLabel: 'Delete and re-take',
};

export function PreviewStep({ request, file }: { request: PaidRequest; file: LocalFile }): ReactNode {
  const { VideoView } = useDeviceServices().player;
  const uploadManager = useUploadManager();
  const requestConfirmation = useConfirmation();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const videoRef = useRef<VideoHandle>(null);
  const playback = usePlayback(videoRef);
  const [hasFailed, setHasFailed] = useState(false);
  const discardDraft = (): void => void uploadManager.discardDraft(request.id);
  // Offline the recording cannot be sent, so leaving keeps it for later.
  useRecordingGuard(!isOffline, discardDraft);

  async function confirmRetake(): Promise<void> {
    // Pausing resets the iOS audio mode to playback, so it must happen before the camera takes the microphone.
    videoRef.current?.pause();
    if (await requestConfirmation(RETAKE_CONFIRMATION)) discardDraft();
  }

  const video = isFocused && !hasFailed && (
    <>
      <VideoView
        ref={videoRef}
        uri={file.uri}
        shouldAutoPlay
        contentFit="cover"
        {...playback.listeners}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <PlaybackOverlay status={playback.status} onPress={playback.togglePlayback} />
    </>
  );

  return (
    <RecorderLayout
      request={request}
      media={video}
      hasSeparateControls
      status={
        <Text role="heading" variant="bodyStrong" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          Preview
        </Text>
      }
      isQuestionInitiallyVisible={false}
    >
      {hasFailed ? (
        <Notice message="This recording can't be played. We suggest a re-take." />
      ) : (
        <PlayerControls playback={playback} />
      )}
      <ButtonRow>
        <Button label="Re-take" variant="secondary" flex={1} onPress={() => void confirmRetake()} />
        {isOffline ? (
          <Button
            label={isLargeText ? 'Save' : 'Save for later'}
            aria-label="Save for later"
            flex={1.7}
            onPress={navigation.goBack}
          />
        ) : (
          <Button
            label={isLargeText ? 'Send' : 'Send reply'}
            aria-label="Send reply"
            icon={Send}
            flex={1.7}
            hasHaptic
            onPress={() => uploadManager.sendDraft(request.id)}
          />
        )}
      </ButtonRow>
      <Text variant="caption" color="textSecondary" align="center">
        {isOffline
          ? `Send it from your Inbox ${describeReplyDeadline(request)}.`
          : `You earn ${formatPrice(request.fee)} when your reply is delivered.`}
      </Text>
    </RecorderLayout>
  );
}
