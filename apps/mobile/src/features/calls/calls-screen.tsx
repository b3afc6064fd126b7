import type { PaidRequest } from '@reach/contracts/requests';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Video from 'lucide-react-native/icons/video';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useRequestListQuery } from '../../api/request-queries';
import { useCurrentUser } from '../../api/session';
import { useOpenTab } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { InfoLine } from '../../ui/info-line';
import { LargeHeader } from '../../ui/large-header';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { RequestRow } from '../requests/request-row';
import { UpcomingCallCard } from './upcoming-call-card';
import { useUpcomingCallsQuery } from './use-next-call';

const PHASE_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const NEXT_STEPS = {
  seeker: {
    message: "Book 15 minutes face to face from a creator's profile.",
    label: 'Find a creator',
    tabName: 'Discover',
  },
  creator: {
    message: 'People can book you while calls are on and you have open times.',
    label: 'Set my hours',
    tabName: 'Settings',
  },
} as const;

function getRequestId(request: PaidRequest): string {
  return request.id;
}

function UpcomingCalls(): ReactNode {
  const query = useUpcomingCallsQuery();
  const isOffline = useIsOffline();
  const openTab = useOpenTab();
  const { message, label, tabName } = NEXT_STEPS[useCurrentUser().role];
  const hasCalls = Boolean(query.data?.pages[0]?.items.length);
  const joinHint = isOffline ? 'Reconnect to join a call.' : 'Join opens 5 minutes before each call.';
  return (
    <PagedList
      query={query}
      getKey={getRequestId}
      header={
        hasCalls && (
          <InfoLine icon={isOffline ? WifiOff : Clock} iconColor="textSecondary">
            {joinHint}
          </InfoLine>
        )
      }
      renderItem={(request) => <UpcomingCallCard request={request} />}
      empty={
        <EmptyState
          icon={Video}
          title="No upcoming calls"
          message={message}
          action={{ label, onPress: () => openTab(tabName) }}
        />
      }
    />
  );
}

function PastCalls({ onShowUpcoming }: { onShowUpcoming: () => void }): ReactNode {
  const query = useRequestListQuery({ type: 'call', phase: 'past' });
  return (
    <PagedList
      query={query}
      getKey={getRequestId}
      renderItem={(request) => <RequestRow request={request} />}
      empty={
        <EmptyState
          icon={CalendarCheck}
          title="No past calls"
          message="Calls move here once they're over."
          action={{ label: 'See upcoming calls', onPress: onShowUpcoming }}
        />
      }
    />
  );
}

export function CallsScreen(): ReactNode {
  const [phase, setPhase] = useState<(typeof PHASE_OPTIONS)[number]['value']>('upcoming');
  return (
    <Screen
      layout="fixed"
      header={
        <LargeHeader title="Calls">
          <SegmentedControl label="Show calls" options={PHASE_OPTIONS} value={phase} onChange={setPhase} />
        </LargeHeader>
      }
    >
      {phase === 'upcoming' ? <UpcomingCalls /> : <PastCalls onShowUpcoming={() => setPhase('upcoming')} />}
    </Screen>
  );
}
