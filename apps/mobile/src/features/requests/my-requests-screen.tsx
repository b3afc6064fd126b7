import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';

import { useRequestListQuery } from '../../api/request-queries';
import { useOpenTab } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { LargeHeader } from '../../ui/large-header';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { RequestRow } from './request-row';
import { useRefetchAtNextExpiry } from './use-refetch-at-next-expiry';

const PHASE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'past', label: 'Past' },
] as const;
type Phase = (typeof PHASE_OPTIONS)[number]['value'];

const EMPTY_STATES: Record<Phase, { title: string; message: string }> = {
  all: { title: 'No requests yet', message: 'Ask for a video reply or book a call. No answer, no charge.' },
  active: { title: 'Nothing is waiting', message: 'DMs waiting for a reply and upcoming calls show here.' },
  past: { title: 'No past requests', message: 'Replies, finished calls and refunds show here.' },
};

export function MyRequestsScreen(): ReactNode {
  const [phase, setPhase] = useState<Phase>('all');
  const query = useRequestListQuery(phase === 'all' ? {} : { phase });
  const openTab = useOpenTab();
  useRefetchAtNextExpiry();

  return (
    <Screen
      layout="fixed"
      header={
        <LargeHeader title="My Requests">
          <SegmentedControl<Phase> label="Show" options={PHASE_OPTIONS} value={phase} onChange={setPhase} />
        </LargeHeader>
      }
    >
      <PagedList
        key={phase}
        query={query}
        getKey={(request) => request.id}
        renderItem={(request) => <RequestRow request={request} />}
        empty={
          <EmptyState
            icon={MessageCircle}
            {...EMPTY_STATES[phase]}
            action={{ label: 'Find a creator', onPress: () => openTab('Discover') }}
          />
        }
      />
    </Screen>
  );
}
