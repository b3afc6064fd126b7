import type { ComponentProps, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface VideoSurfaceProps extends Omit<ComponentProps<'video'>, 'style'> {
  contentFit?: 'contain' | 'cover';
  isMirrored?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A `<video>` element without controls or a context menu, sized by a React Native style. */
export function VideoSurface({
  contentFit = 'cover',
  isMirrored = false,
  style,
  testID,
  ...videoProps
}: VideoSurfaceProps): ReactElement {
  return (
    <View style={[{ overflow: 'hidden' }, style]} testID={testID}>
      <video
        playsInline
        disablePictureInPicture
        disableRemotePlayback
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: contentFit,
          transform: isMirrored ? 'scaleX(-1)' : undefined,
          pointerEvents: 'none',
        }}
        {...videoProps}
      />
    </View>
  );
}
