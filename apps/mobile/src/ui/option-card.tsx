import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconCircle } from './icon-circle';
import { useIsLargeText } from './screen-size';
import { SelectionIndicator } from './selection-indicator';
import { Stack } from './stack';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  'aria-label'?: string;
}

/** One option of a radio group. */
export function OptionCard({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  isSelected,
  onPress,
  ...touchableProps
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && !isLargeText && <IconCircle icon={icon} />}
      <Stack flex={1} gap={2}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <SelectionIndicator shape="circle" isSelected={isSelected} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderWidth: 1.5,
    borderRadius: RADII.card,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
}));
