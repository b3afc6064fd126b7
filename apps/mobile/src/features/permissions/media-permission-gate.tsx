import { APP_NAME } from '@reach/contracts/brand';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';

import { useDeviceServices } from '../../device/device-services';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useMediaPermission } from './use-media-permission';

interface MediaPermissionGateProps {
  /** The header's title. */
  title: string;
  /** Completes the sentence "... needs both to", for example "record your reply". */
  purpose: string;
  children: ReactNode;
}

/** Renders `children` once the camera and the microphone are allowed, and a whole screen of its own until then. */
export function MediaPermissionGate({ title, purpose, children }: MediaPermissionGateProps): ReactNode {
  const { permissions } = useDeviceServices();
  const { status, requestPermission } = useMediaPermission();
  if (status === 'granted') return children;

  const reason = `${APP_NAME} needs both to ${purpose}.`;
  return (
    <Screen header={<CompactHeader title={title} leading="close" />}>
      {status === 'undetermined' && (
        <EmptyState
          icon={Camera}
          title="Allow camera and microphone"
          message={`${reason} Your phone will ask you next.`}
          action={{ label: 'Continue', onPress: () => void requestPermission() }}
        />
      )}
      {status === 'denied' && (
        <EmptyState
          icon={CameraOff}
          title="Turn on camera and microphone"
          message={`${reason} You can allow them in Settings.`}
          action={{ label: 'Open Settings', onPress: () => void permissions.openSettings() }}
        />
      )}
    </Screen>
  );
}
