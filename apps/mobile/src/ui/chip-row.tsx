import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './chip';
import type { SingleSelectProps } from './option';
import { Row } from './row';
import { SCREEN_MARGIN } from './tokens';

interface ChipRowProps<Value> extends SingleSelectProps<Value> {
  /** Wraps onto further lines instead of scrolling to the screen edges. */
  isWrapping?: boolean;
}

export function ChipRow<Value>({ label, options, value, onChange, isWrapping }: ChipRowProps<Value>): ReactNode {
  const chips = (
    <Row role="radiogroup" aria-label={label} isWrapping={isWrapping} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );

  if (isWrapping) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -2 },
  content: { paddingHorizontal: SCREEN_MARGIN },
});
