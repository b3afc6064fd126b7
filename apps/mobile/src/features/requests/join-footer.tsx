import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useTimeSelector } from '../../api/use-time-selector';
import { Text } from '../../ui/text';
import { getCallPhase } from '../calls/call-phase';
import { JoinButton } from '../calls/join-button';
import { JOIN_WINDOW_MESSAGE } from './request-labels';

export function JoinFooter({ request }: { request: PaidRequest }): ReactNode {
  const phase = useTimeSelector((now) => getCallPhase(request, now));
  return (
    <>
      {phase === 'upcoming' && (
        <Text variant="caption" color="textSecondary" align="center">
          {JOIN_WINDOW_MESSAGE}
        </Text>
      )}
      <JoinButton request={request} />
    </>
  );
}
