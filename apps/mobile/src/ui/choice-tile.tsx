import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { playHaptic } from './haptics';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { REDUCED_MAX_FONT_SCALE } from './tokens';
import { Touchable } from './touchable';

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  hitSlop?: number;
  /** The default suits a grid whose cells cannot grow. */
  maxFontScale?: number;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** One short option in a grid, such as a time or a date. */
export function ChoiceTile({
  label,
  isSelected,
  onPress,
  maxFontScale = REDUCED_MAX_FONT_SCALE,
  style,
  ...touchableProps
}: ChoiceTileProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <Text
        variant="control"
        color={isSelected ? 'accentText' : 'text'}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 14,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
