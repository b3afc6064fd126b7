import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playHaptic } from './haptics';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';
import { Touchable } from './touchable';

const THUMB_OFFSET = 20;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 160 }) }],
  }));

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={toggleValue}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  track: { width: 51, height: 31, padding: 2, borderRadius: RADII.full, backgroundColor: colors.controlOutline },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: 27, height: 27, borderRadius: RADII.full, backgroundColor: colors.onAccent },
}));
