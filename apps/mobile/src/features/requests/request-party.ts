import type { PaidRequest } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';

interface Party {
  displayName: string;
  avatarUrl: string | null;
}

/** Returns the party of `request` that does not have `viewerRole`. */
export function getOtherParty(request: PaidRequest, viewerRole: Role): Party {
  return viewerRole === 'seeker' ? request.creator : { displayName: request.seeker.displayName, avatarUrl: null };
}
