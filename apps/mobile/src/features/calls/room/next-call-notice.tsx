import type { PaidRequest } from '@reach/contracts/requests';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';

import { formatTime } from '../../../format/dates';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useTimeSelector } from '../../requests/use-time-selector';
import { getCallStart, getJoinDeadline } from '../call-phase';
import { useNextCall } from '../use-next-call';

const TITLE = 'Your next call is waiting';

/** Appears when the current call overruns into the booked time of another. */
export function NextCallNotice({ currentCall }: { currentCall: PaidRequest }): ReactNode {
  const navigation = useStackNavigation();
  const nextCall = useNextCall(currentCall);
  const isWaiting = useTimeSelector((now) => nextCall !== undefined && now >= getCallStart(nextCall));
  useAnnouncement(isWaiting ? TITLE : undefined);
  if (!nextCall || !isWaiting) return null;
  return (
    <Notice
      tone="accent"
      icon={PhoneIncoming}
      title={TITLE}
      message={`Join by ${formatTime(getJoinDeadline(nextCall))}. You'll leave this call.`}
    >
      <Button label="Join next call" isCompact onPress={() => navigation.setParams({ requestId: nextCall.id })} />
    </Notice>
  );
}
