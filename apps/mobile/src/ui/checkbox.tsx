import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from './field-error';
import { useFontScale } from './font-scale';
import { SelectionIndicator } from './selection-indicator';
import { Stack } from './stack';
import { Text } from './text';
import { TEXT_STYLES } from './tokens';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function Checkbox({ label, value, onChange, error }: CheckboxProps): ReactNode {
  const firstLineHeight = TEXT_STYLES.body.lineHeight * useFontScale();
  return (
    <Stack gap={6}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Stack justify="center" style={{ height: firstLineHeight }}>
          <SelectionIndicator shape="square" isSelected={value} isInvalid={Boolean(error)} />
        </Stack>
        <Text>{label}</Text>
      </Touchable>
      <FieldError message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
});
