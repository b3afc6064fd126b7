import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../api/connection';
import { useCurrentUser } from '../../api/session';
import { useTimeSelector } from '../../api/use-time-selector';
import type { CaptureProtectionStatus } from '../../device/use-capture-protection';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { InfoLine } from '../../ui/info-line';
import { Notice } from '../../ui/notice';
import { PersonRow } from '../../ui/person-row';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useIsNarrowScreen, useIsSmallScreen } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { JOIN_WINDOW_MESSAGE } from '../requests/request-labels';
import { getOtherParty } from '../requests/request-party';
import { CallControls } from './call-controls';
import { CallHeader } from './call-header';
import { CallNote } from './call-note';
import { formatCallTiming, getCallPhase, isJoinable } from './call-phase';
import { SelfView } from './self-view';
import type { LocalMedia } from './use-local-media';

interface DeviceCheckProps {
  request: PaidRequest;
  localMedia: LocalMedia;
  captureStatus: CaptureProtectionStatus;
  onJoin: () => void;
}

export function usePreviewSize(): number {
  return useIsSmallScreen() ? 190 : 244;
}

function CameraPreview({ localMedia, size }: { localMedia: LocalMedia; size: number }): ReactNode {
  const { stream, isCameraEnabled, isMicrophoneEnabled } = localMedia;
  const isNarrowScreen = useIsNarrowScreen();
  const enabledLabel = isCameraEnabled && !isNarrowScreen ? 'Camera and mic on' : 'Mic on';
  return (
    <>
      <Stack style={[styles.preview, { width: size, height: size }]}>
        <SelfView localMedia={localMedia} style={StyleSheet.absoluteFill} />
        <Row>
          {stream && isMicrophoneEnabled && <Badge tone="media" icon={Check} label={enabledLabel} />}
          {!isMicrophoneEnabled && <Badge tone="warning" icon={MicOff} label="You're muted" />}
        </Row>
      </Stack>
      <CallControls localMedia={localMedia} />
    </>
  );
}

function BookingCard({ request }: { request: PaidRequest }): ReactNode {
  const person = getOtherParty(request, useCurrentUser().role);
  const timing = useTimeSelector((now) => formatCallTiming(request, now));
  return (
    <Card>
      <PersonRow person={person} subtitle={timing} />
      <CallNote request={request} />
    </Card>
  );
}

function DeviceCheckFooter({ request, localMedia, captureStatus, onJoin }: DeviceCheckProps): ReactNode {
  const { role } = useCurrentUser();
  const isOffline = useIsOffline();
  const phase = useTimeSelector((now) => getCallPhase(request, now));
  const isDeviceReady = localMedia.stream !== null && captureStatus !== 'pending';

  function getHint(): string {
    if (phase === 'upcoming') return JOIN_WINDOW_MESSAGE;
    if (phase === 'closed') return 'This call is over.';
    if (isOffline) return 'Reconnect to join this call.';
    const price = formatPrice(request.fee);
    return role === 'seeker'
      ? `You pay ${price} if they join, even if you don't.`
      : `You're paid ${price} when the call is completed.`;
  }

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {getHint()}
      </Text>
      <Button
        label="Join call"
        icon={Video}
        hasHaptic
        isDisabled={isOffline || !isJoinable(phase) || !isDeviceReady}
        onPress={onJoin}
      />
    </>
  );
}

/** Shows the user their own camera before the other party can see it. */
export function DeviceCheck(props: DeviceCheckProps): ReactNode {
  const { request, localMedia, captureStatus } = props;
  const previewSize = usePreviewSize();
  const header = <CallHeader request={request} />;
  if (localMedia.hasFailed) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title="Camera or microphone unavailable"
          message="Another app may be using them. Close it, then try again."
          action={{ label: 'Try again', onPress: localMedia.retryOpening }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isDataAgeHidden isFooterAlwaysPinned footer={<DeviceCheckFooter {...props} />}>
      {captureStatus === 'unsupported' && (
        <Notice icon={ShieldAlert} message="This device can't block screenshots. Please don't record the call." />
      )}
      <CameraPreview localMedia={localMedia} size={previewSize} />
      <BookingCard request={request} />
      {captureStatus === 'blocked' && (
        <InfoLine icon={Lock}>Calls aren&apos;t recorded, and screenshots are blocked on this phone.</InfoLine>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Square, because a wider preview would crop the head.
  preview: { alignSelf: 'center', padding: 12 },
});
