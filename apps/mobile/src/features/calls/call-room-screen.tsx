import type { PaidRequest } from '@reach/contracts/requests';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactNode } from 'react';

import { useRequestQuery } from '../../api/request-queries';
import { useCaptureProtection } from '../../device/use-capture-protection';
import { useScreenParams } from '../../navigation/routes';
import { CardListSkeleton } from '../../ui/card-list-skeleton';
import { CompactHeader } from '../../ui/compact-header';
import { DarkThemeScope } from '../../ui/dark-theme-scope';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { MediaPermissionGate } from '../permissions/media-permission-gate';
import { CallOutcome } from './call-outcome';
import type { DisconnectReason } from './connection/call-connection';
import { DeviceCheck, usePreviewSize } from './device-check';
import { DisconnectedCall } from './disconnected-call';
import { CallRoom } from './room/call-room';
import { useLocalMedia } from './use-local-media';

interface CallProps {
  request: PaidRequest;
  onJoinNextCall: (requestId: string) => void;
}

interface CallSessionProps extends CallProps {
  onDisconnect: (reason: DisconnectReason) => void;
}

/** Holds the camera from the device check until the user leaves. A change of `request` joins that call directly. */
function CallSession({ request, ...listeners }: CallSessionProps): ReactNode {
  const localMedia = useLocalMedia();
  const captureStatus = useCaptureProtection();
  const [hasJoined, setHasJoined] = useState(false);
  const sharedProps = { request, localMedia, captureStatus };
  if (!hasJoined || !localMedia.stream) return <DeviceCheck {...sharedProps} onJoin={() => setHasJoined(true)} />;
  return <CallRoom key={request.id} {...sharedProps} {...listeners} localStream={localMedia.stream} />;
}

function CallFlow({ request, onJoinNextCall, refetchRequest }: CallProps & { refetchRequest: () => void }): ReactNode {
  const [disconnectReason, setDisconnectReason] = useState<DisconnectReason | null>(null);

  function handleDisconnect(reason: DisconnectReason): void {
    setDisconnectReason(reason);
    refetchRequest();
  }

  if (request.status !== 'scheduled') return <CallOutcome request={request} />;
  if (disconnectReason) {
    return <DisconnectedCall request={request} reason={disconnectReason} onRejoin={() => setDisconnectReason(null)} />;
  }
  return (
    <MediaPermissionGate title="Join call" purpose="connect your call">
      <CallSession request={request} onJoinNextCall={onJoinNextCall} onDisconnect={handleDisconnect} />
    </MediaPermissionGate>
  );
}

function DeviceCheckSkeleton(): ReactNode {
  const previewSize = usePreviewSize();
  return (
    <Stack gap={14}>
      <Stack align="center">
        <Skeleton width={previewSize} height={previewSize} />
      </Stack>
      <CardListSkeleton cardCount={1} />
    </Stack>
  );
}

export function CallRoomScreen(): ReactNode {
  // Changing the route's parameter would remount the screen, and so reopen the camera and unmute the microphone.
  const [requestId, setRequestId] = useState(useScreenParams<'CallRoom'>().requestId);
  const query = useRequestQuery(requestId);
  return (
    <DarkThemeScope>
      {query.data?.type === 'call' ? (
        <CallFlow request={query.data} onJoinNextCall={setRequestId} refetchRequest={() => void query.refetch()} />
      ) : (
        <Screen header={<CompactHeader title="Join call" leading="close" />}>
          <QueryView query={query} skeleton={<DeviceCheckSkeleton />}>
            {() => <EmptyState icon={VideoOff} title="This isn't a call" message="This link leads to a DM." />}
          </QueryView>
        </Screen>
      )}
    </DarkThemeScope>
  );
}
