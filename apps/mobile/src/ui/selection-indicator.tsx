import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';

interface SelectionIndicatorProps {
  shape: 'circle' | 'square';
  isSelected: boolean;
  isInvalid?: boolean;
}

export function SelectionIndicator({ shape, isSelected, isInvalid }: SelectionIndicatorProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.indicator, styles[shape], isInvalid && styles.invalid, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  circle: { borderRadius: RADII.full },
  square: { borderRadius: 8 },
  invalid: { borderColor: colors.danger },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
