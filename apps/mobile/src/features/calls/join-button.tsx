import type { PaidRequest } from '@reach/contracts/requests';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useCurrentUser } from '../../api/session';
import { useTimeSelector } from '../../api/use-time-selector';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { getOtherParty } from '../requests/request-party';
import { getCallPhase, isJoinable } from './call-phase';

interface JoinButtonProps {
  request: PaidRequest;
  isCompact?: boolean;
}

/** Opens the call's device check. Enabled while the phone is online and the room is open. */
export function JoinButton({ request, isCompact }: JoinButtonProps): ReactNode {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const { displayName } = getOtherParty(request, useCurrentUser().role);
  const isRoomOpen = useTimeSelector((now) => isJoinable(getCallPhase(request, now)));
  return (
    <Button
      label={isCompact ? 'Join' : 'Join call'}
      aria-label={isCompact ? `Join, ${displayName}` : undefined}
      icon={isCompact ? undefined : Video}
      isCompact={isCompact}
      isDisabled={isOffline || !isRoomOpen}
      onPress={() => navigation.navigate('CallRoom', { requestId: request.id })}
    />
  );
}
