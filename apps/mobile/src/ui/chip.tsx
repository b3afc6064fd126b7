import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InlineIcon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, TONE_COLORS, type ColorPair } from './tokens';
import { Touchable } from './touchable';

const CHIP_COLORS = {
  neutral: { foreground: 'text', background: 'surfaceRaised' },
  accent: TONE_COLORS.accent,
  selected: { foreground: 'background', background: 'text' },
} satisfies Record<string, ColorPair>;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip has the radio role; otherwise it is a button. */
  isSelected?: boolean;
  tone?: 'neutral' | 'accent';
  icon?: LucideIcon;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  tone = 'neutral',
  icon,
  isDisabled,
  'aria-label': accessibleName = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = CHIP_COLORS[isSelected ? 'selected' : tone];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap={6} justify="center" style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <InlineIcon icon={icon} size={15} color={foreground} />}
        <Text variant="captionStrong" color={foreground}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  chip: { minHeight: 36, paddingHorizontal: 16, paddingVertical: 4, borderRadius: RADII.card },
});
