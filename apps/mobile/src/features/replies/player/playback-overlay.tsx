import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { PlaybackStatus } from '../../../device/player';
import { Icon } from '../../../ui/icon';
import { Spinner } from '../../../ui/spinner';
import { createThemedStyles } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { PLAYBACK_BUTTONS } from './player-controls';

interface PlaybackOverlayProps {
  status: PlaybackStatus;
  onPress: () => void;
}

/** Makes the whole picture toggle playback. Screen readers use the button in `PlayerControls` instead. */
export function PlaybackOverlay({ status, onPress }: PlaybackOverlayProps): ReactNode {
  const styles = useStyles();
  const { icon, isFilled } = PLAYBACK_BUTTONS[status];

  if (status === 'loading') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <View style={[styles.circle, styles.centered]}>
          <Spinner label="Loading the video" color="onMedia" size="large" />
        </View>
      </View>
    );
  }
  return (
    <Pressable aria-hidden accessible={false} onPress={onPress} style={[StyleSheet.absoluteFill, styles.centered]}>
      {({ pressed }) =>
        status !== 'playing' && (
          <View style={[styles.circle, styles.centered, pressed && styles.pressed]}>
            <Icon icon={icon} size={30} color="onMedia" isFilled={isFilled} />
          </View>
        )
      }
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: 72, height: 72, borderRadius: RADII.full, backgroundColor: colors.mediaScrim },
  pressed: { opacity: 0.72 },
}));
