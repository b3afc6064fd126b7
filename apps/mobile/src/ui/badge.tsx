import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InlineIcon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, TONE_COLORS, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  // The outer row keeps the badge at its content width inside a column.
  return (
    <Row style={styles.container}>
      <Row gap={5} style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <InlineIcon icon={icon} size={13} color={foreground} />}
        <Text variant="badge" color={foreground}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.card },
});
