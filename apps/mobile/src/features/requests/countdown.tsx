import type { ReactNode } from 'react';

import { useTimeSelector } from '../../api/use-time-selector';
import type { Instant } from '../../format/dates';
import { formatCountdown, getRemainingMs } from '../../format/durations';

/** The time until `deadline`, such as "5d 4h", for use inside a `Text`. A tick re-renders this component only. */
export function Countdown({ deadline }: { deadline: Instant }): ReactNode {
  return useTimeSelector((now) => formatCountdown(getRemainingMs(deadline, now)));
}
