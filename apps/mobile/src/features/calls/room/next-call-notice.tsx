import type { PaidRequest } from '@reach/contracts/requests';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';

import { useTimeSelector } from '../../../api/use-time-selector';
import { formatTime } from '../../../format/dates';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { useAnnouncement } from '../../../ui/use-announcement';
import { getCallStart, getJoinDeadline } from '../call-phase';
import { useNextCall } from '../use-next-call';

const TITLE = 'Your next call is waiting';

interface NextCallNoticeProps {
  currentCall: PaidRequest;
  onJoin: (requestId: string) => void;
}

/** Appears when the current call overruns into the booked time of another. */
export function NextCallNotice({ currentCall, onJoin }: NextCallNoticeProps): ReactNode {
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
      <Button label="Join next call" isCompact onPress={() => onJoin(nextCall.id)} />
    </Notice>
  );
}
