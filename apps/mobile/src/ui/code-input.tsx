import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from './field-error';
import { useFieldStyles } from './field-styles';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';

const CODE_LENGTH = 6;

interface CodeInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when an edit results in a new six-digit code. */
  onComplete?: (code: string) => void;
  error?: string;
}

/** Six cells under one invisible input, so that autofill, paste and screen readers see a single field. */
export function CodeInput({ label, value, onChangeText, onComplete, error }: CodeInputProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    const code = extractCode(text, value);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <Stack gap={8}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.frame,
                styles.cell,
                isFocused && index === activeIndex && fieldStyles.focused,
                Boolean(error) && fieldStyles.invalid,
              ]}
            >
              <Text variant="headline">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}

          autoFocus
          inputMode="numeric"
          // Android maps `one-time-code` to codes that arrive by SMS.
          autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

/** Returns the digits of `text`. Appended digits that overflow the code replace `previousCode`. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isReplacement = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isReplacement ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center' },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  // The opacity also hides the caret: `caretHidden` would disable Android's Paste menu.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
