import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from './tokens';
import { Touchable } from './touchable';

type IconButtonVariant = 'surface' | 'media' | 'translucent' | 'plain' | 'accent' | 'inverse' | 'danger';

const VARIANT_COLORS: Record<IconButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  surface: { foreground: 'text', background: 'surfaceRaised' },
  media: { foreground: 'onMedia', background: 'mediaScrim' },
  translucent: { foreground: 'onMedia', background: 'mediaControl' },
  plain: { foreground: 'textSecondary' },
  accent: { foreground: 'onAccent', background: 'accent' },
  inverse: { foreground: 'onInverse', background: 'inverse' },
  danger: { foreground: 'onAccent', background: 'dangerSolid' },
};

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = MIN_TOUCH_SIZE,
  isDisabled,
  isLoading = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size }, background && { backgroundColor: colors[background] }]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        <Icon icon={icon} size={Math.round(size * 0.45)} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
