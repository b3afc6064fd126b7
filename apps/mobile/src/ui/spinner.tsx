import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

interface SpinnerProps {
  /** The accessible name. Without it, screen readers skip the spinner. */
  label?: string;
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = 'textSecondary', size }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  const hasLabel = label !== undefined;
  // The native `ActivityIndicator` ignores `aria-*` props, so a `View` carries them.
  return (
    <View accessible={hasLabel} aria-hidden={!hasLabel} aria-label={label}>
      <ActivityIndicator color={colors[color]} size={size} />
    </View>
  );
}
