import { MAX_REPLY_DURATION_SEC, MIN_REPLY_DURATION_SEC } from '@reach/contracts/replies';
import type { PaidRequest } from '@reach/contracts/requests';
import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../../device/device-services';
import type { CameraFacing, CameraHandle } from '../../../device/recorder';
import { formatTimer } from '../../../format/durations';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADII, REDUCED_MAX_FONT_SCALE } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useRecordingGuard } from '../use-recording-guard';
import { RecordButton } from './record-button';
import { RecorderLayout } from './recorder-layout';
import { RecorderFrame } from './recorder-frame';
import { useRecording } from './use-recording';

/** The camera can take up to a second to deliver its first frame, and the server refuses a shorter reply. */
const MIN_ELAPSED_SEC = MIN_REPLY_DURATION_SEC + 1;
const WARNING_PERIOD_SEC = 15;

export function CameraStep({ request }: { request: PaidRequest }): ReactNode {
  const styles = useStyles();
  const { CameraView } = useDeviceServices().recorder;
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [facing, setFacing] = useState<CameraFacing>('front');
  const { isRecording, elapsedSec, startRecording, stopRecording } = useRecording(cameraRef, request.id);
  useRecordingGuard(isRecording);
  // A screen above this one can need the camera. Unmounting it before `recordVideo` settles would lose the file.
  const isCameraMounted = isFocused || isRecording;
  if (!isCameraMounted && cameraStatus === 'ready') setCameraStatus('starting');

  if (cameraStatus === 'failed') return <CameraFailure onRetry={() => setCameraStatus('starting')} />;

  const camera = isCameraMounted && (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onReady={() => setCameraStatus('ready')}
      onError={() => setCameraStatus('failed')}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <RecorderLayout
      request={request}
      media={camera}
      status={<RecordingTimer isRecording={isRecording} elapsedSec={elapsedSec} />}
      isQuestionInitiallyVisible
    >
      <Row justify="center">
        <RecordButton
          isRecording={isRecording}
          progress={elapsedSec / MAX_REPLY_DURATION_SEC}
          isDisabled={isRecording ? elapsedSec < MIN_ELAPSED_SEC : cameraStatus !== 'ready'}
          onPress={isRecording ? stopRecording : startRecording}
        />
        {!isRecording && (
          <View style={styles.switchButton}>
            <IconButton
              icon={SwitchCamera}
              label="Switch camera"
              variant="media"
              size={52}
              onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
            />
          </View>
        )}
      </Row>
    </RecorderLayout>
  );
}

function RecordingTimer({ isRecording, elapsedSec }: { isRecording: boolean; elapsedSec: number }): ReactNode {
  const styles = useStyles();
  const isNearLimit = elapsedSec >= MAX_REPLY_DURATION_SEC - WARNING_PERIOD_SEC;
  useAnnouncement(isNearLimit ? `${WARNING_PERIOD_SEC} seconds left` : undefined);
  return (
    <>
      {isRecording && <View style={styles.recordingIndicator} />}
      <Text
        role="timer"
        variant="bodyStrong"
        color={isNearLimit ? 'warning' : 'onMedia'}
        isTabular
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {`${formatTimer(elapsedSec)} / ${formatTimer(MAX_REPLY_DURATION_SEC)}`}
      </Text>
    </>
  );
}

function CameraFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <RecorderFrame>
      <EmptyState
        icon={CameraOff}
        tone="danger"
        title="The camera didn't start"
        message="Close any other app that is using it, then try again."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </RecorderFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  recordingIndicator: { width: 9, height: 9, borderRadius: RADII.full, backgroundColor: colors.dangerSolid },
  switchButton: { position: 'absolute', right: 16 },
}));
