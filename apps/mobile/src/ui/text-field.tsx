import { countCodePoints } from '@reach/contracts/text';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FieldError } from './field-error';
import { useFieldStyles } from './field-styles';
import { useFontScale } from './font-scale';
import { HighlightLayer } from './highlight-layer';
import { Icon } from './icon';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import type { TextRange } from './text-segments';
import { useTheme } from './theme';
import { MAX_FONT_SCALE, RADII, TEXT_STYLES } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'value'> {
  label: string;
  value: string;
  /** Uses `label` only as the accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
  /** `icon`, `prefix`, `trailing` and `isCompact` apply to single-line fields. */
  icon?: LucideIcon;
  prefix?: string;
  trailing?: ReactNode;
  isCompact?: boolean;
  /** `minLineCount`, `highlightRanges` and `characterLimit` apply to multiline fields. */
  minLineCount?: number;
  highlightRanges?: readonly TextRange[];
  /** Shows a counter. Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
}

export function TextField({
  label,
  value,
  isLabelHidden,
  hint,
  error,
  icon,
  prefix,
  trailing,
  isCompact,
  minLineCount = 3,
  highlightRanges = [],
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const lineHeight = TEXT_STYLES.bodyLarge.lineHeight * useFontScale();
  const characterCount = countCodePoints(value);
  const frameStyle = [fieldStyles.frame, isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid];

  const input = (
    <TextInput
      aria-label={label}
      accessibilityHint={error ?? hint}
      value={value}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      scrollEnabled={!inputProps.multiline}
      textBreakStrategy="simple"
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[fieldStyles.input, inputProps.multiline && styles.multilineInput]}
      {...inputProps}
    />
  );

  return (
    <Stack gap={8}>
      {!isLabelHidden && (
        <Text aria-hidden variant="control">
          {label}
        </Text>
      )}
      {inputProps.multiline ? (
        <View style={[frameStyle, styles.multilineFrame]}>
          <View style={{ minHeight: minLineCount * lineHeight }}>
            <HighlightLayer text={value} ranges={highlightRanges} />
            {input}
          </View>
          {characterLimit !== undefined && (
            <Text variant="caption" color={characterCount > characterLimit ? 'danger' : 'textSecondary'} align="right">
              {`${characterCount.toLocaleString('en')} / ${characterLimit.toLocaleString('en')}`}
            </Text>
          )}
        </View>
      ) : (
        <Row
          gap={icon ? 12 : 4}
          style={[frameStyle, { minHeight: isCompact ? 48 : 54, paddingLeft: 15, paddingRight: trailing ? 4 : 15 }]}
        >
          {icon && <Icon icon={icon} color="textSecondary" />}
          {prefix ? (
            <Text variant="bodyLarge" color="textSecondary">
              {prefix}
            </Text>
          ) : null}
          {input}
          {trailing}
        </Row>
      )}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  multilineFrame: { padding: 15, borderRadius: RADII.card },
  multilineInput: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    lineHeight: TEXT_STYLES.bodyLarge.lineHeight,
    textAlignVertical: 'top',
  },
});
