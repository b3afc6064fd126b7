import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SingleSelectProps } from './option';
import { TabList } from './tab-list';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, REDUCED_MAX_FONT_SCALE } from './tokens';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: SingleSelectProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <TabList aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.field, backgroundColor: colors.surfaceRaised },
  target: { flex: 1, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: RADII.field - 3 },
  selectedSegment: { backgroundColor: isDark ? colors.background : colors.surface },
}));
