import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SingleSelectProps } from './option';
import { useIsLargeText } from './screen-size';
import { TabList } from './tab-list';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: SingleSelectProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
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
            style={[styles.target, isLargeText && styles.contentWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="captionStrong" color={isSelected ? 'text' : 'textSecondary'} align="center">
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
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.field, backgroundColor: colors.surfaceRaised },
  target: { flexGrow: 1, flexBasis: 0, padding: 3 },
  contentWidth: { flexBasis: 'auto' },
  segment: { flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: RADII.field - 3 },
  selectedSegment: { backgroundColor: isDark ? colors.background : colors.surface },
}));
