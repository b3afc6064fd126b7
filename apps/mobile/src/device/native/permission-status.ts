import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../permissions';

/** Reduces the responses for the permissions that one capability needs to a single status. */
export function getPermissionStatus(responses: PermissionResponse[]): PermissionStatus {
  const missingPermissions = responses.filter((response) => !response.granted);
  if (missingPermissions.length === 0) {
    return 'granted';
  }
  return missingPermissions.every((response) => response.canAskAgain) ? 'undetermined' : 'denied';
}
