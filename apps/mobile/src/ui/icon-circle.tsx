import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Stack } from './stack';
import { useTheme } from './theme';
import { RADII, TONE_COLORS, type Tone } from './tokens';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 44 }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const iconSize = Math.max(16, Math.round(size * 0.45));
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADII.full, backgroundColor: colors[background] }}
    >
      <Icon icon={icon} size={iconSize} color={tone === 'neutral' ? 'text' : foreground} />
    </Stack>
  );
}
