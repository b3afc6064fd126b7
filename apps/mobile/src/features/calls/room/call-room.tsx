import type { PaidRequest } from '@reach/contracts/requests';
import { LinearGradient } from 'expo-linear-gradient';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentUser } from '../../../api/session';
import type { LocalStream } from '../../../device/call-media';
import { useDeviceServices } from '../../../device/device-services';
import type { CaptureProtectionStatus } from '../../../device/use-capture-protection';
import { Badge } from '../../../ui/badge';
import { MediaGradient } from '../../../ui/media-gradient';
import { Notice } from '../../../ui/notice';
import { Row } from '../../../ui/row';
import { useIsSmallScreen } from '../../../ui/screen-size';
import { Stack } from '../../../ui/stack';
import { DARK_COLORS, SCREEN_MARGIN } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/use-announcement';
import { getOtherParty } from '../../requests/request-party';
import { RequestSafetyButton } from '../../safety/request-safety-button';
import type { DisconnectReason } from '../connection/call-connection';
import { SelfView } from '../self-view';
import type { LocalMedia } from '../use-local-media';
import { LastMinuteNotice } from './call-timer';
import { NextCallNotice } from './next-call-notice';
import { PeerPlaceholder, RETRYING_MESSAGE } from './peer-placeholder';
import { RoomControls } from './room-controls';
import { RoomHeader } from './room-header';
import { useCallConnection } from './use-call-connection';
import { useLeaveConfirmation } from './use-leave-confirmation';

const HEADER_HEIGHT = 56;

interface CallRoomProps {
  request: PaidRequest;
  localMedia: LocalMedia;
  localStream: LocalStream;
  captureStatus: CaptureProtectionStatus;
  onJoinNextCall: (requestId: string) => void;
  onDisconnect: (reason: DisconnectReason) => void;
}

function RoomBackground({ remoteStreamId }: { remoteStreamId: string | null }): ReactNode {
  const { StreamView } = useDeviceServices().callMedia;
  const topInset = useSafeAreaInsets().top;
  if (!remoteStreamId) {
    return <LinearGradient colors={[DARK_COLORS.accentTint, DARK_COLORS.surface]} style={StyleSheet.absoluteFill} />;
  }
  return (
    <>
      <StreamView testID="remote-video" streamId={remoteStreamId} style={StyleSheet.absoluteFill} />
      <MediaGradient edge="top" height={3 * (topInset + HEADER_HEIGHT)} />
      <MediaGradient edge="bottom" height={220} />
    </>
  );
}

export function CallRoom(props: CallRoomProps): ReactNode {
  const { request, localMedia, localStream, captureStatus, onJoinNextCall, onDisconnect } = props;
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const peerName = getOtherParty(request, useCurrentUser().role).displayName;
  const { isCameraEnabled, isMicrophoneEnabled } = localMedia;
  const callState = useCallConnection({
    requestId: request.id,
    localStream,
    isCameraEnabled,
    isMicrophoneEnabled,
    onDisconnect,
  });
  const { status, room, remoteStreamId, remoteTracks } = callState;
  const visibleStreamId = remoteTracks.isCameraEnabled ? remoteStreamId : null;
  const endsAt = room?.endsAt ?? null;
  const mutedLabel = status === 'connected' && !remoteTracks.isMicrophoneEnabled ? `${peerName} is muted` : undefined;
  useLeaveConfirmation(request, room);
  useAnnouncement(visibleStreamId ? `Connected to ${peerName}` : undefined);
  useAnnouncement(mutedLabel);

  return (
    <View style={styles.room}>
      <RoomBackground remoteStreamId={visibleStreamId} />
      <Stack
        gap={12}
        style={[styles.overlay, { paddingTop: insets.top + 4, paddingBottom: Math.max(insets.bottom + 8, 14) }]}
      >
        <RoomHeader peerName={peerName} endsAt={endsAt} isCaptureBlocked={captureStatus === 'blocked'} />
        <Row justify="space-between" align="flex-start">
          <RequestSafetyButton request={request} isOverMedia />
          <SelfView localMedia={localMedia} style={isSmallScreen ? styles.smallSelfView : styles.selfView} />
        </Row>
        <Stack flex={1}>{!visibleStreamId && <PeerPlaceholder request={request} callState={callState} />}</Stack>
        {mutedLabel !== undefined && (
          <Row justify="center">
            <Badge tone="media" icon={MicOff} label={mutedLabel} />
          </Row>
        )}
        {status === 'retrying' && visibleStreamId !== null && <Notice icon={WifiOff} message={RETRYING_MESSAGE} />}
        <LastMinuteNotice endsAt={endsAt} />
        <NextCallNotice currentCall={request} callState={callState} onJoin={onJoinNextCall} />
        <RoomControls localMedia={localMedia} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: DARK_COLORS.background },
  overlay: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  selfView: { width: 100, height: 140 },
  smallSelfView: { width: 76, height: 100 },
});
