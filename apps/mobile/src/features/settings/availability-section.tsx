import type { Availability } from '@reach/contracts/availability';
import type { OwnCreatorProfile } from '@reach/contracts/creators';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { useServerTime } from '../../api/server-time';
import { formatTimeZoneCity } from '../../format/time-zones';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/list-card';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { useIsLargeText } from '../../ui/screen-size';
import { SectionHeading } from '../../ui/section-heading';
import type { AvailabilityQuery } from './availability-queries';
import { getUpcomingDates, summarizeDaysOff } from './days-off';
import { WeeklyHoursEditor } from './weekly-hours-editor';

interface AvailabilitySectionProps {
  profile: OwnCreatorProfile;
  query: AvailabilityQuery;
}

export function AvailabilitySection({ profile, query }: AvailabilitySectionProps): ReactNode {
  const navigation = useStackNavigation();
  const city = formatTimeZoneCity(profile.timeZone);
  const isLargeText = useIsLargeText();
  return (
    <>
      {profile.callEnabled && query.data?.ranges.length === 0 && (
        <Notice icon={CalendarClock} message="Calls are on, but no one can book until you add your hours below." />
      )}
      <SectionHeading
        title="Weekly availability"
        trailing={
          <Button
            label={isLargeText ? `${city} time` : city}
            aria-label={`Time zone, ${city}`}
            icon={Globe}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('TimeZone')}
            style={{ marginVertical: -7 }}
          />
        }
      />
      <QueryView query={query} skeleton={<ListCardSkeleton rowCount={0} plainRowCount={7} />}>
        {(availability) => (
          <>
            <WeeklyHoursEditor availability={availability} />
            <DaysOffLink availability={availability} />
          </>
        )}
      </QueryView>
    </>
  );
}

function DaysOffLink({ availability }: { availability: Availability }): ReactNode {
  const navigation = useStackNavigation();
  const now = useServerTime();
  return (
    <ListCard>
      <ListRow
        title="Days off"
        subtitle={summarizeDaysOff(getUpcomingDates(availability.excludedDates, now))}
        icon={CalendarOff}
        onPress={() => navigation.navigate('DaysOff')}
      />
    </ListCard>
  );
}
