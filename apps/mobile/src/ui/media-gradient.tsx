import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from './theme';

/** Darkens one edge of a picture, so that white controls on it stay legible. */
export function MediaGradient({ edge, height }: { edge: 'top' | 'bottom'; height: number }): ReactNode {
  const { mediaScrim } = useTheme().colors;
  return (
    <LinearGradient
      colors={edge === 'top' ? [mediaScrim, 'transparent'] : ['transparent', mediaScrim]}
      locations={edge === 'top' ? [0.2, 1] : [0, 0.8]}
      style={[styles.gradient, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
