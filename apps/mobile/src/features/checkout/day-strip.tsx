import { format } from 'date-fns/format';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { formatCount } from '../../format/counts';
import { formatLongWeekdayDate } from '../../format/dates';
import { useFontScale } from '../../ui/font-scale';
import { playHaptic } from '../../ui/haptics';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SCREEN_MARGIN } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { SlotDay } from './slot-days';

const DAY_WIDTH = 58;
const DAY_GAP = 8;
const MAX_WIDTH_SCALE = 1.3;

interface DayStripProps {
  days: SlotDay[];
  selectedDay: SlotDay;
  onSelect: (date: Date) => void;
}

function useDayWidth(): number {
  return DAY_WIDTH * Math.min(useFontScale(), MAX_WIDTH_SCALE);
}

export function DayStrip({ days, selectedDay, onSelect }: DayStripProps): ReactNode {
  const styles = useStyles();
  const dayWidth = useDayWidth();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToSelectedDay(): void {
    const firstVisibleIndex = Math.max(0, days.indexOf(selectedDay) - 2);
    scrollViewRef.current?.scrollTo({ x: firstVisibleIndex * (dayWidth + DAY_GAP), animated: false });
  }

  function selectDay({ date }: SlotDay): void {
    playHaptic('selection');
    onSelect(date);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToSelectedDay}
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label="Day" gap={DAY_GAP} style={styles.days}>
        {days.map((day) => (
          <DayTile key={day.date.getTime()} day={day} isSelected={day === selectedDay} onPress={() => selectDay(day)} />
        ))}
      </Row>
    </ScrollView>
  );
}

function DayTile({ day, isSelected, onPress }: { day: SlotDay; isSelected: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const width = useDayWidth();
  const hasSlots = day.slots.length > 0;
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={`${formatLongWeekdayDate(day.date)}, ${formatCount(day.slots.length, 'open time')}`}
      aria-checked={isSelected}
      isDisabled={!hasSlots}
      onPress={onPress}
      style={[styles.day, { width }, isSelected && styles.selectedDay]}
    >
      <Text variant="caption" color={color}>
        {format(day.date, 'EEE')}
      </Text>
      <Text variant="heading" color={color}>
        {day.date.getDate()}
      </Text>
      <View style={[styles.dot, hasSlots && styles.openDot, isSelected && styles.selectedDot]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  days: { paddingHorizontal: SCREEN_MARGIN },
  day: {
    alignItems: 'center',
    gap: 3,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.accent, backgroundColor: colors.accent },
  dot: { width: 5, height: 5, borderRadius: RADII.full },
  openDot: { backgroundColor: colors.success },
  selectedDot: { backgroundColor: colors.onAccent },
}));
