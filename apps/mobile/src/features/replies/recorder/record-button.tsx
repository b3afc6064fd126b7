import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

const SIZE = 88;
const RING_WIDTH = 5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - RING_WIDTH) / 2, strokeWidth: RING_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface RecordButtonProps {
  isRecording: boolean;
  /** The used fraction of the maximum duration. */
  progress: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, progress, isDisabled, onPress }: RecordButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={isRecording ? 'Stop recording' : 'Start recording'}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.onMedia} fill={colors.mediaScrim} />
          <Circle
            {...RING}
            stroke={colors.dangerSolid}
            fill="none"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={(1 - progress) * CIRCUMFERENCE}
          />
        </Svg>
      </View>
      <View style={[isRecording ? styles.stopShape : styles.recordShape, { backgroundColor: colors.dangerSolid }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  recordShape: { width: 66, height: 66, borderRadius: RADII.full },
  stopShape: { width: 30, height: 30, borderRadius: 8 },
});
