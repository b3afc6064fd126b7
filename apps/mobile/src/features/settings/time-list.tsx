import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ChoiceTile } from '../../ui/choice-tile';
import { useIsLargeText, useIsSmallScreen } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/tokens';
import { formatMinuteOfDay } from './weekly-hours';

const ROW_HEIGHT = MIN_TOUCH_SIZE;
const LIST_PADDING = 6;
/** The first and last visible rows fade, which shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 5;
const SMALL_SCREEN_ROW_COUNT = 3;

interface TimeListProps {
  label: string;
  minutes: number[];
  value: number;
  onChange: (minuteOfDay: number) => void;
}

/** A scrolling list of times. It centers `value` when it opens and when `minutes` changes length. */
export function TimeList({ label, minutes, value, onChange }: TimeListProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const listHeight = ROW_HEIGHT * (useIsSmallScreen() ? SMALL_SCREEN_ROW_COUNT : VISIBLE_ROW_COUNT);
  const { surface } = useTheme().colors;
  const transparentSurface = `${surface}00`;
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToValue(): void {
    const rowCenter = LIST_PADDING + (minutes.indexOf(value) + 0.5) * ROW_HEIGHT;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, rowCenter - listHeight / 2), animated: false });
  }

  return (
    <Stack flex={1} gap={8}>
      <Text aria-hidden variant="control">
        {label}
        {isLargeText ? '\n' : ' '}
        <Text variant="control" color="accentText">
          {formatMinuteOfDay(value)}
        </Text>
      </Text>
      <View style={styles.frame}>
        <ScrollView
          ref={scrollViewRef}
          style={{ height: listHeight }}
          onLayout={scrollToValue}
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          onContentSizeChange={scrollToValue}
        >
          <View role="radiogroup" aria-label={label} style={styles.options}>
            {minutes.map((minute) => (
              <ChoiceTile
                key={minute}
                label={formatMinuteOfDay(minute)}
                aria-label={`${label} ${formatMinuteOfDay(minute)}`}
                isSelected={minute === value}
                onPress={() => onChange(minute)}
                style={minute !== value && styles.unselectedOption}
              />
            ))}
          </View>
        </ScrollView>
        <LinearGradient
          colors={[surface, transparentSurface, transparentSurface, surface]}
          locations={[0, 0.22, 0.78, 1]}
          style={styles.edgeGradient}
        />
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  edgeGradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  options: { padding: LIST_PADDING },
  unselectedOption: { borderColor: colors.surface },
}));
