import type { Availability } from '@reach/contracts/availability';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useServerTime } from '../../api/server-time';
import { Chip } from '../../ui/chip';
import { CompactHeader } from '../../ui/compact-header';
import { InfoLine } from '../../ui/info-line';
import { QueryView } from '../../ui/query-view';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useAvailabilityQuery, useReplaceAvailabilityMutation } from './availability-queries';
import { formatDayOff, getUpcomingDates } from './days-off';
import { MonthCalendar } from './month-calendar';
import { toggleItem } from './toggle-item';

export function DaysOffScreen(): ReactNode {
  return (
    <Screen header={<CompactHeader title="Days off" />}>
      <QueryView query={useAvailabilityQuery()} skeleton={<Skeleton height={360} />}>
        {(availability) => <DaysOffEditor availability={availability} />}
      </QueryView>
    </Screen>
  );
}

function DaysOffEditor({ availability }: { availability: Availability }): ReactNode {
  const now = useServerTime();
  const isOffline = useIsOffline();
  const { mutate: replaceAvailability } = useReplaceAvailabilityMutation();
  const daysOff = getUpcomingDates(availability.excludedDates, now);

  function toggleDayOff(isoDate: string): void {
    replaceAvailability({ ...availability, excludedDates: toggleItem(daysOff, isoDate) });
  }

  return (
    <>
      <Text color="textSecondary">{"Tap the days you're away, and no one can book a call on them."}</Text>
      <MonthCalendar now={now} selectedDates={daysOff} isDisabled={isOffline} onToggle={toggleDayOff} />
      {daysOff.length > 0 && (
        <Row isWrapping style={{ rowGap: 0 }}>
          {daysOff.map((isoDate) => (
            <Chip
              key={isoDate}
              label={formatDayOff(isoDate)}
              aria-label={`Remove ${formatDayOff(isoDate)}`}
              icon={X}
              tone="accent"
              isDisabled={isOffline}
              onPress={() => toggleDayOff(isoDate)}
            />
          ))}
        </Row>
      )}
      <InfoLine icon={CalendarCheck}>Changes save as you tap. Calls that are already booked go ahead.</InfoLine>
    </>
  );
}
