import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { playHaptic } from './haptics';
import { InlineIcon } from './icon';
import { useIsLargeText } from './screen-size';
import { Spinner } from './spinner';
import { Text } from './text';
import { useTheme } from './theme';
import { MAX_FONT_SCALE, RADII, type ColorName, type ColorPair } from './tokens';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'inverse' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceRaised' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  inverse: { foreground: 'onInverse', background: 'inverse' },
  text: { foreground: 'accentText' },
  dangerText: { foreground: 'danger' },
};

/** Opaque, so that a disabled button stays readable over a video. */
const DISABLED_COLORS: ColorPair = { foreground: 'controlOutline', background: 'surfaceRaised' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  hasHaptic?: boolean;
  /** The share of a parent `ButtonRow` that the button fills. */
  flex?: number;
  maxFontScale?: number;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled,
  hasHaptic,
  flex,
  maxFontScale = MAX_FONT_SCALE,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const hasDisabledFill = VARIANT_COLORS[variant].background !== undefined && isDisabled && !isLoading;
  const { foreground, background } = hasDisabledFill ? DISABLED_COLORS : VARIANT_COLORS[variant];

  function handlePress(): void {
    if (hasHaptic) playHaptic('impact');
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        flex !== undefined && [styles.flexible, { flexGrow: flex, flexBasis: isLargeText ? 'auto' : 0 }],
        isLargeText && background && styles.largeText,
        (isLoading || hasDisabledFill) && styles.opaque,
        style,
      ]}
    >
      {isLoading && <Spinner color={foreground} />}
      {!isLoading && !isLargeText && icon && <InlineIcon icon={icon} color={foreground} />}
      <Text
        variant={isCompact ? 'control' : 'label'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 8,
    borderRadius: RADII.sheet,
  },
  regular: { minHeight: 54, paddingHorizontal: 28 },
  compact: { paddingHorizontal: 18 },
  flexible: { paddingHorizontal: 8 },
  largeText: { paddingHorizontal: 16 },
  unfilled: { paddingHorizontal: 0, paddingVertical: 0 },
  opaque: { opacity: 1 },
});
