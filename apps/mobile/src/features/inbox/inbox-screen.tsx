import { useState, type ReactNode } from 'react';

import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { InboxHeader } from './inbox-header';
import { PastDmList } from './past-dm-list';
import { PendingDmList } from './pending-dm-list';

const PHASE_OPTIONS = [
  { value: 'pending', label: 'Pending' },
  { value: 'past', label: 'Past' },
] as const;
type Phase = (typeof PHASE_OPTIONS)[number]['value'];

export function InboxScreen(): ReactNode {
  const [phase, setPhase] = useState<Phase>('pending');
  return (
    <Screen
      layout="fixed"
      header={
        <InboxHeader>
          <SegmentedControl<Phase> label="Show" options={PHASE_OPTIONS} value={phase} onChange={setPhase} />
        </InboxHeader>
      }
    >
      {phase === 'pending' ? <PendingDmList /> : <PastDmList onShowPending={() => setPhase('pending')} />}
    </Screen>
  );
}
