import { MINUTES_PER_DAY, type Availability, type AvailabilityRange } from '@reach/contracts/availability';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { ListCard } from '../../ui/list-card';
import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { HoursSheet, type HoursSelection } from './hours-sheet';
import { formatHours, suggestHours, WEEKDAYS } from './weekly-hours';

export function WeeklyHoursEditor({ availability }: { availability: Availability }): ReactNode {
  const [selection, setSelection] = useState<HoursSelection>();
  return (
    <>
      <ListCard>
        {WEEKDAYS.map((day) => (
          <WeekdayRow
            key={day.weekday}
            {...day}
            ranges={availability.ranges.filter((range) => range.weekday === day.weekday)}
            onSelect={setSelection}
          />
        ))}
      </ListCard>
      {selection && <HoursSheet {...selection} availability={availability} onClose={() => setSelection(undefined)} />}
    </>
  );
}

interface WeekdayRowProps {
  weekday: number;
  name: string;
  shortName: string;
  ranges: AvailabilityRange[];
  onSelect: (selection: HoursSelection) => void;
}

function WeekdayRow({ weekday, name, shortName, ranges, onSelect }: WeekdayRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isAllDay = ranges.some(({ startMinute, endMinute }) => endMinute - startMinute === MINUTES_PER_DAY);
  const rangeChips = (
    <View style={styles.ranges}>
      {ranges.length === 0 && <Text color="textSecondary">Unavailable</Text>}
      {ranges.map((range, index) => (
        <Chip
          key={index}
          label={formatHours(range)}
          aria-label={`Edit ${name}, ${formatHours(range)}`}
          tone="accent"
          onPress={() => onSelect({ range, isNew: false })}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.row}>
      <Row gap={0} justify="space-between" style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Text aria-label={name} variant="bodyStrong" style={styles.dayName}>
          {isLargeText ? name : shortName}
        </Text>
        {!isLargeText && <View style={styles.rangeColumn}>{rangeChips}</View>}
        {!isAllDay && (
          <IconButton
            icon={Plus}
            label={`Add hours on ${name}`}
            variant="plain"
            onPress={() => onSelect({ range: { weekday, ...suggestHours(ranges) }, isNew: true })}
          />
        )}
      </Row>
      {isLargeText && <View style={styles.rangeLine}>{rangeChips}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -12, paddingVertical: 4 },
  dayName: { minWidth: 50, paddingRight: 8 },
  rangeColumn: { flex: 1 },
  rangeLine: { marginRight: 12 },
  ranges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
