import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { CompactHeader } from '../../ui/compact-header';
import { getOtherParty } from '../requests/request-party';
import { RequestSafetyButton } from '../safety/request-safety-button';

/** The header of the screens before and after the room. */
export function CallHeader({ request }: { request: PaidRequest }): ReactNode {
  const { displayName } = getOtherParty(request, useCurrentUser().role);
  return (
    <CompactHeader
      title={`Call with ${displayName}`}
      leading="close"
      trailing={<RequestSafetyButton request={request} />}
    />
  );
}
