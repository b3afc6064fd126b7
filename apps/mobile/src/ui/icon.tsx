import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale';
import { useTheme } from './theme';
import { TEXT_STYLES, type ColorName } from './tokens';

const MAX_INLINE_ICON_SCALE = 1.6;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon in a theme color. The parent supplies the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

/** An icon beside text. It grows with the text size. */
export function InlineIcon({ size = 18, ...iconProps }: IconProps): ReactNode {
  return <Icon size={size * Math.min(useFontScale(), MAX_INLINE_ICON_SCALE)} {...iconProps} />;
}

/** An inline icon that is centered on the first line of the caption beside it. */
export function CaptionIcon(props: IconProps): ReactNode {
  return (
    <View style={{ justifyContent: 'center', height: TEXT_STYLES.caption.lineHeight * useFontScale() }}>
      <InlineIcon {...props} />
    </View>
  );
}
