import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { ACCENT_GRADIENT, RADII } from './tokens';

/** A gradient card for a screen's headline figure. Text inside it uses `color="onAccent"`. */
export function AccentCard({ gap = 16, children }: PropsWithChildren<{ gap?: number }>): ReactNode {
  return (
    <LinearGradient
      colors={ACCENT_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ gap, padding: 20, borderRadius: RADII.card }}
    >
      {children}
    </LinearGradient>
  );
}
