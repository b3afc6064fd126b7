import { DAY_MS } from '@reach/contracts/durations';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { useTimeSelector } from '../../api/use-time-selector';
import { formatCountdown, getRemainingMs } from '../../format/durations';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/tokens';

function getUrgencyTone(remainingMs: number): Tone {
  if (remainingMs < DAY_MS) return 'danger';
  return remainingMs < 2 * DAY_MS ? 'warning' : 'neutral';
}

export function ExpiryBadge({ expiresAt, suffix = 'left' }: { expiresAt: string; suffix?: string }): ReactNode {
  const countdown = useTimeSelector((now) => formatCountdown(getRemainingMs(expiresAt, now)));
  const tone = useTimeSelector((now) => getUrgencyTone(getRemainingMs(expiresAt, now)));
  return <Badge icon={Clock} tone={tone} label={`${countdown} ${suffix}`} />;
}
