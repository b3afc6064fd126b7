import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '../../format/dates';
import { ChipRow } from '../../ui/chip-row';
import { ChoiceTile } from '../../ui/choice-tile';
import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { MAX_FONT_SCALE } from '../../ui/tokens';
import { groupSlotsByDayPart } from './slot-days';

/** A day with more slots shows one part at a time, which keeps the note and the refund rule near the times. */
const MAX_UNFILTERED_SLOT_COUNT = 18;

export interface SlotSelectionProps {
  slots: string[];
  selectedSlot: string | undefined;
  onSelect: (slot: string) => void;
}

/** The times of one day, grouped by part of day. */
export function DaySlots({ slots, selectedSlot, onSelect }: SlotSelectionProps): ReactNode {
  const groups = groupSlotsByDayPart(slots);
  const [visibleGroupName, setVisibleGroupName] = useState(
    groups.find((group) => group.slots.some((slot) => slot === selectedSlot))?.name,
  );
  const visibleGroup = groups.find((group) => group.name === visibleGroupName) ?? groups[0];

  if (visibleGroup && groups.length > 1 && slots.length > MAX_UNFILTERED_SLOT_COUNT) {
    return (
      <Stack gap={10}>
        <ChipRow
          label="Part of day"
          options={groups.map(({ name }) => ({ value: name, label: name }))}
          value={visibleGroup.name}
          onChange={setVisibleGroupName}
        />
        <SlotGrid {...visibleGroup} selectedSlot={selectedSlot} onSelect={onSelect} />
      </Stack>
    );
  }
  return groups.map((group) => (
    <Stack key={group.name} gap={10}>
      <Text role="heading" variant="bodyStrong">
        {group.name}
      </Text>
      <SlotGrid {...group} selectedSlot={selectedSlot} onSelect={onSelect} />
    </Stack>
  ));
}

function SlotGrid({ name, slots, selectedSlot, onSelect }: SlotSelectionProps & { name: string }): ReactNode {
  const cellWidth = useIsLargeText() ? '50%' : '33.33%';
  return (
    <Row role="radiogroup" aria-label={`${name} times`} gap={0} isWrapping style={styles.grid}>
      {slots.map((slot) => (
        <View key={slot} style={[styles.cell, { width: cellWidth }]}>
          <ChoiceTile
            maxFontScale={MAX_FONT_SCALE}
            label={formatTime(slot)}
            isSelected={slot === selectedSlot}
            onPress={() => onSelect(slot)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -4 },
  cell: { padding: 4 },
});
