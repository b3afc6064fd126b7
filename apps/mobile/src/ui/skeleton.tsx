import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from './theme';
import { RADII } from './tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  /** Overrides `height`. */
  aspectRatio?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 14, aspectRatio, radius = RADII.card }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, borderRadius: radius, backgroundColor: colors.border },
        aspectRatio ? { aspectRatio } : { height },
        pulseStyle,
      ]}
    />
  );
}
