import {
  MINUTES_PER_DAY,
  SLOT_MINUTES,
  type Availability,
  type AvailabilityRange,
} from '@reach/contracts/availability';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { ChoiceTile } from '../../ui/choice-tile';
import { Row } from '../../ui/row';
import { useIsLargeText, useIsSmallScreen } from '../../ui/screen-size';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useConfirmation } from '../../ui/use-confirmation';
import { useReplaceAvailabilityMutation } from './availability-queries';
import { TimeList } from './time-list';
import { toggleItem } from './toggle-item';
import { changeStartMinute, formatHours, listMinutes, WEEKDAYS, type Hours } from './weekly-hours';

export interface HoursSelection {
  range: AvailabilityRange;
  /** True when `range` is a suggestion that is not yet in the availability. */
  isNew: boolean;
}

interface HoursSheetProps extends HoursSelection {
  availability: Availability;
  onClose: () => void;
}

/** Adds, changes or removes one range. Mount it to open it. */
export function HoursSheet({ range, isNew, availability, onClose }: HoursSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const requestConfirmation = useConfirmation();
  const mutation = useReplaceAvailabilityMutation();
  const [hours, setHours] = useState<Hours>(range);
  const [weekdays, setWeekdays] = useState([range.weekday]);
  const otherRanges = availability.ranges.filter(
    ({ weekday, startMinute }) => isNew || weekday !== range.weekday || startMinute !== range.startMinute,
  );

  function saveRanges(ranges: AvailabilityRange[]): void {
    mutation.mutate({ ...availability, ranges }, { onSuccess: onClose });
  }

  async function removeRange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove these hours?',
      message: 'No one can book them afterwards. Calls that are already booked go ahead.',
      confirmLabel: 'Remove hours',
    });
    if (isConfirmed) saveRanges(otherRanges);
  }

  return (
    <Sheet
      isOpen
      title={isNew ? 'Add hours' : 'Edit hours'}
      onClose={onClose}
      footer={
        <ButtonRow>
          {!isNew && (
            <Button
              label="Remove"
              variant="dangerText"
              flex={1}
              isDisabled={isOffline || mutation.isPending}
              onPress={() => void removeRange()}
            />
          )}
          <Button
            label={isNew ? `Add ${isLargeText ? 'hours' : formatHours(hours)}` : 'Save'}
            flex={1}
            isDisabled={isOffline || weekdays.length === 0}
            isLoading={mutation.isPending}
            onPress={() => saveRanges([...otherRanges, ...weekdays.map((weekday) => ({ ...hours, weekday }))])}
          />
        </ButtonRow>
      }
    >
      <Row gap={12}>
        <TimeList
          label="From"
          minutes={listMinutes(0, MINUTES_PER_DAY - SLOT_MINUTES)}
          value={hours.startMinute}
          onChange={(startMinute) => setHours(changeStartMinute(hours, startMinute))}
        />
        <TimeList
          label="Until"
          minutes={listMinutes(hours.startMinute + SLOT_MINUTES, MINUTES_PER_DAY)}
          value={hours.endMinute}
          onChange={(endMinute) => setHours({ ...hours, endMinute })}
        />
      </Row>
      <WeekdayCheckboxes weekdays={weekdays} onChange={setWeekdays} />
    </Sheet>
  );
}

interface WeekdayCheckboxesProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

function WeekdayCheckboxes({ weekdays, onChange }: WeekdayCheckboxesProps): ReactNode {
  const tileStyle = useIsSmallScreen() ? styles.quarterWidthTile : styles.flexibleTile;
  return (
    <Stack gap={8}>
      <Text variant="control">Every</Text>
      <Row gap={4} isWrapping>
        {WEEKDAYS.map(({ weekday, shortName, name }) => (
          <ChoiceTile
            key={weekday}
            role="checkbox"
            label={shortName}
            aria-label={name}
            isSelected={weekdays.includes(weekday)}
            onPress={() => onChange(toggleItem(weekdays, weekday))}
            style={tileStyle}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  flexibleTile: { flex: 1 },
  quarterWidthTile: { width: '23.9%' },
});
