import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useDeviceServices } from '../../device/device-services';
import { Icon } from '../../ui/icon';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { DARK_COLORS, RADII } from '../../ui/tokens';
import type { LocalMedia } from './use-local-media';

export function SelfView({ localMedia, style }: { localMedia: LocalMedia; style: StyleProp<ViewStyle> }): ReactNode {
  const { StreamView } = useDeviceServices().callMedia;
  const { stream, isCameraEnabled, isFrontCamera } = localMedia;
  return (
    <View
      accessible
      role="img"
      aria-label={isCameraEnabled ? 'Your video' : 'Your camera is off'}
      style={[styles.frame, style]}
    >
      {!stream && <Spinner />}
      {/* The video covers this from its first frame. */}
      {stream && isCameraEnabled && <Icon icon={Video} size={24} color="textSecondary" />}
      {stream && isCameraEnabled && (
        <StreamView
          testID="self-video"
          streamId={stream.streamId}
          isMirrored={isFrontCamera}
          isOverlay
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isCameraEnabled && (
        <>
          <Icon icon={VideoOff} size={24} color="textSecondary" />
          <Text variant="caption" color="textSecondary" align="center" allowFontScaling={false}>
            Camera off
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: DARK_COLORS.surfaceRaised,
  },
});
