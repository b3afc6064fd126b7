import { DELETED_DISPLAY_NAME } from '@reach/contracts/moderation';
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

export function isCreatorDeleted({ creator }: PaidRequest): boolean {
  return creator.displayName === DELETED_DISPLAY_NAME;
}
