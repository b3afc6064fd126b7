import type { PaidRequest } from '@reach/contracts/requests';
import Clock from 'lucide-react-native/icons/clock';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useTimeSelector } from '../../api/use-time-selector';
import { formatCountdown, getRemainingMs } from '../../format/durations';
import { Badge } from '../../ui/badge';
import { formatCallTiming, getCallPhase, getCallStart, isJoinable } from './call-phase';

export function TimingBadge({ request }: { request: PaidRequest }): ReactNode {
  const phase = useTimeSelector((now) => getCallPhase(request, now));
  const label = useTimeSelector((now) =>
    phase === 'upcoming'
      ? `In ${formatCountdown(getRemainingMs(getCallStart(request), now))}`
      : formatCallTiming(request, now),
  );
  if (isJoinable(phase)) return <Badge label={label} tone="success" icon={Video} />;
  return <Badge label={label} tone={phase === 'upcoming' ? 'accent' : 'neutral'} icon={Clock} />;
}
