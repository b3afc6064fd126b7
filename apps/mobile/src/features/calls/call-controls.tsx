import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { useIsSmallScreen } from '../../ui/screen-size';
import { DARK_COLORS, RADII } from '../../ui/tokens';
import type { LocalMedia } from './use-local-media';

export function CallControl(props: Omit<ComponentProps<typeof IconButton>, 'size'>): ReactNode {
  return <IconButton {...props} size={useIsSmallScreen() ? 46 : 56} />;
}

/** The microphone and camera controls, followed by `children`. */
export function CallControls({ localMedia, children }: PropsWithChildren<{ localMedia: LocalMedia }>): ReactNode {
  const { stream, isMicrophoneEnabled, isCameraEnabled } = localMedia;
  const spacing = useIsSmallScreen() ? 8 : 11;
  return (
    <Row gap={spacing} style={[styles.bar, { padding: spacing }]}>
      <CallControl
        icon={isMicrophoneEnabled ? Mic : MicOff}
        label={isMicrophoneEnabled ? 'Mute' : 'Unmute'}
        variant={isMicrophoneEnabled ? 'translucent' : 'inverse'}
        isDisabled={!stream}
        onPress={localMedia.toggleMicrophone}
      />
      <CallControl
        icon={isCameraEnabled ? Video : VideoOff}
        label={isCameraEnabled ? 'Turn camera off' : 'Turn camera on'}
        variant={isCameraEnabled ? 'translucent' : 'inverse'}
        isDisabled={!stream}
        onPress={localMedia.toggleCamera}
      />
      <CallControl
        icon={SwitchCamera}
        label="Flip camera"
        variant="translucent"
        isDisabled={!stream || !isCameraEnabled}
        onPress={localMedia.flipCamera}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', borderRadius: RADII.full, backgroundColor: DARK_COLORS.mediaScrim },
});
