import type { ReactNode } from 'react';

import { useTimeSelector } from '../../api/use-time-selector';
import { Card } from '../../ui/card';
import { formatCallTiming } from './call-phase';
import { CallSummary } from './call-summary';
import { useNextCall } from './use-next-call';

/** The user's next call with Join. Renders nothing when there is none. */
export function NextCallCard(): ReactNode {
  const request = useNextCall();
  const timing = useTimeSelector((now) => (request ? formatCallTiming(request, now) : ''));
  if (!request) return null;
  return (
    <Card>
      <CallSummary request={request} titlePrefix="Call with " subtitle={timing} />
    </Card>
  );
}
