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
import { RADII } from '../../ui/tokens';
import { MediaPermissionGate } from '../permissions/media-permission-gate';
import { CallOutcome } from './call-outcome';
import type { DisconnectReason } from './connection/call-connection';
import { DeviceCheck } from './device-check';
import { DisconnectedCall } from './disconnected-call';
import { CallRoom } from './room/call-room';
import { useLocalMedia } from './use-local-media';

interface CallSessionProps {
  request: PaidRequest;
  onDisconnect: (reason: DisconnectReason) => void;
}

/** Holds the camera from the device check until the user leaves. A change of `request` joins that call directly. */
function CallSession({ request, onDisconnect }: CallSessionProps): ReactNode {
  const localMedia = useLocalMedia();
  const captureStatus = useCaptureProtection();
  const [hasJoined, setHasJoined] = useState(false);
  const sharedProps = { request, localMedia, captureStatus };
  if (!hasJoined || !localMedia.stream) return <DeviceCheck {...sharedProps} onJoin={() => setHasJoined(true)} />;
  return <CallRoom key={request.id} {...sharedProps} localStream={localMedia.stream} onDisconnect={onDisconnect} />;
}

function CallFlow({ request, refetchRequest }: { request: PaidRequest; refetchRequest: () => void }): ReactNode {
  const [disconnection, setDisconnection] = useState<{ requestId: string; reason: DisconnectReason } | null>(null);

  function handleDisconnect(reason: DisconnectReason): void {
    setDisconnection({ requestId: request.id, reason });
    refetchRequest();
  }

  if (request.status !== 'scheduled') return <CallOutcome request={request} />;
  if (disconnection?.requestId === request.id) {
    return <DisconnectedCall request={request} reason={disconnection.reason} onRejoin={() => setDisconnection(null)} />;
  }
  return (
    <MediaPermissionGate title="Join call" purpose="connect your call">
      <CallSession request={request} onDisconnect={handleDisconnect} />
    </MediaPermissionGate>
  );
}

function DeviceCheckSkeleton(): ReactNode {
  return (
    <Stack gap={14}>
      <Skeleton width="100%" height={380} radius={RADII.card} />
      <CardListSkeleton cardCount={1} />
    </Stack>
  );
}

export function CallRoomScreen(): ReactNode {
  const query = useRequestQuery(useScreenParams<'CallRoom'>().requestId);
  return (
    <DarkThemeScope>
      {query.data?.type === 'call' ? (
        <CallFlow request={query.data} refetchRequest={() => void query.refetch()} />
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
