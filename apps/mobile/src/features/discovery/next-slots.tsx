import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServerTime } from '../../api/server-time';
import { formatDate, formatTime, formatWeekdayDateTime } from '../../format/dates';
import { useStackNavigation } from '../../navigation/routes';
import { Row } from '../../ui/row';
import { useIsNarrowScreen } from '../../ui/screen-size';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const CHIP_HEIGHT = 36;

interface NextSlotsProps {
  handle: string;
  slots: string[];
  canBook: boolean;
}

/** "Tue 6:00 pm" within the coming week, where the weekday is unambiguous, and "26 Jan 6:00 pm" after it. */
function formatSlotLabel(slot: string, now: Date): string {
  const day = differenceInCalendarDays(slot, now) < 7 ? format(slot, 'EEE') : formatDate(slot);
  return `${day} ${formatTime(slot)}`;
}

export function NextSlots({ handle, slots, canBook }: NextSlotsProps): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const now = useServerTime();
  const slotCount = useIsNarrowScreen() ? 2 : 3;
  return (
    <Row gap={0} isWrapping style={[styles.row, { columnGap: 6 }]}>
      {slots.slice(0, slotCount).map((callStart) => (
        <Touchable
          key={callStart}
          aria-label={`Book ${formatWeekdayDateTime(callStart)}`}
          isDisabled={!canBook}
          onPress={() => navigation.navigate('BookCall', { handle, callStart })}
          style={styles.target}
        >
          <View style={styles.chip}>
            <Text variant="captionStrong" align="center">
              {formatSlotLabel(callStart, now)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

export function NextSlotsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0} justify="space-between" style={styles.row}>
      <Skeleton width="32%" height={CHIP_HEIGHT} />
      <Skeleton width="32%" height={CHIP_HEIGHT} />
      <Skeleton width="32%" height={CHIP_HEIGHT} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, marginTop: -4 },
  target: { flexGrow: 1, justifyContent: 'center', paddingVertical: 4 },
  chip: {
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceRaised,
  },
}));
