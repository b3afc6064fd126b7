import type { RoomState } from '@reach/contracts/calls';
import type { PaidRequest } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { getServerTime } from '../../../api/server-time';
import { useCurrentUser } from '../../../api/session';
import { formatTime } from '../../../format/dates';
import { useConfirmation } from '../../../ui/use-confirmation';
import { getJoinDeadline } from '../call-phase';
import { describeEarlyLeave, describeWait } from './wait-description';

function describeLeaving(request: PaidRequest, role: Role, room: RoomState | null): string {
  if (room && !room.peerPresenceId) return describeWait(request, role, room, getServerTime());
  return `You can rejoin until ${formatTime(room?.endsAt ?? getJoinDeadline(request))}. ${describeEarlyLeave(request, role, room, getServerTime())}`;
}

/** Asks before the Leave button, Back or a swipe closes the room. */
export function useLeaveConfirmation(request: PaidRequest, room: RoomState | null): void {
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this call?',
      message: describeLeaving(request, role, room),
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
