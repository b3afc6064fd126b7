import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** The color of `mediaScrim`, fading along a curve so that neither end shows an edge. */
const COLORS = ['#0D0B12BD', '#0D0B12A6', '#0D0B1273', '#0D0B1238', '#0D0B1212', '#0D0B1200'] as const;

/** Darkens one edge of a picture. White text has a contrast of 4.5:1 in the outer third of `height`. */
export function MediaGradient({ edge, height }: { edge: 'top' | 'bottom'; height: number }): ReactNode {
  return (
    <LinearGradient
      colors={COLORS}
      locations={[0, 0.3, 0.5, 0.7, 0.86, 1]}
      start={{ x: 0.5, y: edge === 'top' ? 0 : 1 }}
      end={{ x: 0.5, y: edge === 'top' ? 1 : 0 }}
      style={[styles.gradient, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
