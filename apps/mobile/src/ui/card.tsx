import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';
import { Touchable } from './touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  gap?: number;
  /** Makes the card one button. Screen readers cannot reach controls nested in it. */
  onPress?: () => void;
}

export function Card({ gap = 12, onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap }, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: 15,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
}));
