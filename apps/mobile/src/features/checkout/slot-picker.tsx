import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import Globe from 'lucide-react-native/icons/globe';
import { memo, useMemo, useState, type ReactNode } from 'react';

import type { Instant } from '../../format/dates';
import { formatTimeZoneCity, getDeviceTimeZone } from '../../format/time-zones';
import { InlineIcon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { SectionHeading } from '../../ui/section-heading';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { DaySlots, type SlotSelectionProps } from './day-slots';
import { DayStrip } from './day-strip';
import { groupSlotsByDay } from './slot-days';

/** Memoized, so that typing the note does not re-render the days and times. */
export const SlotPicker = memo(function SlotPicker({ slots, selectedSlot, onSelect }: SlotSelectionProps): ReactNode {
  const days = useMemo(() => groupSlotsByDay(slots), [slots]);
  const [selectedDate, setSelectedDate] = useState<Instant | undefined>(selectedSlot);
  const openDays = days.filter((day) => day.slots.length > 0);
  const selectedDay = openDays.find((day) => selectedDate && isSameDay(day.date, selectedDate)) ?? openDays[0];
  if (!selectedDay) return null;

  return (
    <>
      <SectionHeading
        title={format(selectedDay.date, 'MMMM')}
        trailing={
          <Row gap={5}>
            <InlineIcon icon={Globe} size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {`Your time (${formatTimeZoneCity(getDeviceTimeZone())})`}
            </Text>
          </Row>
        }
      />
      <DayStrip days={days} selectedDay={selectedDay} onSelect={setSelectedDate} />
      <DaySlots
        key={selectedDay.date.getTime()}
        slots={selectedDay.slots}
        selectedSlot={selectedSlot}
        onSelect={onSelect}
      />
    </>
  );
});

function SkeletonRow({ columnCount, height }: { columnCount: number; height: number }): ReactNode {
  return (
    <Row>
      {Array.from({ length: columnCount }, (_, index) => (
        <Row key={index} flex={1}>
          <Skeleton height={height} radius={16} />
        </Row>
      ))}
    </Row>
  );
}

export function SlotPickerSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width={110} height={26} />
      <SkeletonRow columnCount={5} height={77} />
      <Skeleton width={80} height={18} />
      <SkeletonRow columnCount={3} height={44} />
      <SkeletonRow columnCount={3} height={44} />
    </>
  );
}
