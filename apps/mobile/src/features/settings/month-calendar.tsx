import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { formatLongWeekdayDate } from '../../format/dates';
import { ChoiceTile } from '../../ui/choice-tile';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, REDUCED_MAX_FONT_SCALE, SCREEN_MARGIN } from '../../ui/tokens';
import { formatIsoDate } from './days-off';
import { WEEKDAYS } from './weekly-hours';

const MAX_MONTH_OFFSET = 11;
const CELL_PADDING = 2;

interface MonthCalendarProps {
  now: Date;
  selectedDates: string[];
  isDisabled: boolean;
  onToggle: (isoDate: string) => void;
}

export function MonthCalendar({ now, selectedDates, isDisabled, onToggle }: MonthCalendarProps): ReactNode {
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = addMonths(startOfMonth(now), monthOffset);
  const dates = eachDayOfInterval({ start: monthStart, end: endOfMonth(monthStart) });
  const emptyCellCount = WEEKDAYS.findIndex(({ weekday }) => weekday === monthStart.getDay());
  // On the narrowest phones, seven touch targets need part of the screen margins.
  const missingWidth = 7 * MIN_TOUCH_SIZE - (useSafeAreaFrame().width - 2 * SCREEN_MARGIN);
  const gridOverhang = Math.max(CELL_PADDING, missingWidth / 2);

  return (
    <>
      <Row>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE} style={styles.title}>
          {format(monthStart, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={monthOffset === MAX_MONTH_OFFSET}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row gap={0} isWrapping style={{ marginHorizontal: -gridOverhang }}>
        {WEEKDAYS.map(({ shortName }) => (
          <View key={shortName} aria-hidden style={styles.cell}>
            <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
              {shortName}
            </Text>
          </View>
        ))}
        {Array.from({ length: emptyCellCount }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map((date) => {
          const isSelected = selectedDates.includes(formatIsoDate(date));
          return (
            <View key={date.getTime()} style={styles.cell}>
              <ChoiceTile
                role="checkbox"
                hitSlop={CELL_PADDING}
                label={String(date.getDate())}
                aria-label={formatLongWeekdayDate(date)}
                isSelected={isSelected}
                isDisabled={isDisabled || date < startOfDay(now)}
                onPress={() => onToggle(formatIsoDate(date))}
                style={styles.date}
              />
            </View>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  cell: { width: '14.28%', padding: CELL_PADDING },
  date: { minWidth: 0 },
});
