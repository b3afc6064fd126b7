import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useCurrentUser } from '../../api/session';
import { formatTime } from '../../format/dates';
import { useStackNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { CallHeader } from './call-header';
import { getJoinDeadline } from './call-phase';
import type { DisconnectReason } from './connection/call-connection';

interface DisconnectedCallProps {
  request: PaidRequest;
  reason: DisconnectReason;
  onRejoin: () => void;
}

/** Shown when the connection has ended while the request is still scheduled. */
export function DisconnectedCall({ request, reason, onRejoin }: DisconnectedCallProps): ReactNode {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const price = formatPrice(request.fee);
  const failureConsequence =
    useCurrentUser().role === 'seeker'
      ? `If you don't, you may still pay ${price}.`
      : `If you don't, you may not be paid the ${price}.`;
  const contentByReason: Record<DisconnectReason, ComponentProps<typeof EmptyState>> = {
    failed: {
      icon: WifiOff,
      tone: 'danger',
      title: "We couldn't connect your call",
      message: `Try another network, then rejoin by ${formatTime(getJoinDeadline(request))}. ${failureConsequence}`,
      action: { label: 'Rejoin', onPress: onRejoin, isDisabled: isOffline },
    },
    replaced: {
      icon: Smartphone,
      title: 'You joined on another device',
      message: 'The call carries on there.',
      action: { label: 'Join here instead', onPress: onRejoin, isDisabled: isOffline },
    },
    ended: {
      icon: PhoneOff,
      title: 'Call ended',
      message: `We're confirming what happens to the ${price}. You'll see it here and in Calls.`,
      action: { label: 'Done', onPress: () => navigation.goBack() },
    },
  };
  useAnnouncement(contentByReason[reason].title);
  return (
    <Screen header={<CallHeader request={request} />}>
      <EmptyState {...contentByReason[reason]} />
    </Screen>
  );
}
