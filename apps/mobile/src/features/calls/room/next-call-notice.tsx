import type { PaidRequest } from '@reach/contracts/requests';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useState, type ReactNode } from 'react';

import { useCurrentUser } from '../../../api/session';
import { useTimeSelector } from '../../../api/use-time-selector';
import { formatTime } from '../../../format/dates';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { Chip } from '../../../ui/chip';
import { Notice } from '../../../ui/notice';
import { useIsLargeText, useIsNarrowScreen } from '../../../ui/screen-size';
import { useAnnouncement } from '../../../ui/use-announcement';
import { getCallStart, getJoinDeadline } from '../call-phase';
import { useNextCall } from '../use-next-call';
import { describeEarlyLeave } from './wait-description';

const TITLE = 'Your next call is waiting';

interface NextCallNoticeProps {
  currentCall: PaidRequest;
  onJoin: (requestId: string) => void;
}

/** Appears when the current call overruns into the booked time of another. */
export function NextCallNotice({ currentCall, onJoin }: NextCallNoticeProps): ReactNode {
  const { role } = useCurrentUser();
  const isLargeText = useIsLargeText();
  // On a narrow screen the notice would cover the other party's face, so it is collapsed by default.
  const isNarrowScreen = useIsNarrowScreen();
  const [isCollapsed = isNarrowScreen, setIsCollapsed] = useState<boolean>();
  const nextCall = useNextCall(currentCall);
  const isWaiting = useTimeSelector((now) => nextCall !== undefined && now >= getCallStart(nextCall));
  useAnnouncement(isWaiting ? TITLE : undefined);
  if (!nextCall || !isWaiting) return null;

  const deadline = formatTime(getJoinDeadline(nextCall));
  if (isCollapsed) {
    return (
      <Chip
        label={isLargeText ? 'Next call waiting' : `Next call: join by ${deadline}`}
        tone="accent"
        icon={PhoneIncoming}
        onPress={() => setIsCollapsed(false)}
      />
    );
  }
  return (
    <Notice
      tone="accent"
      icon={PhoneIncoming}
      title={TITLE}
      message={`Join by ${deadline}, which leaves this call. ${describeEarlyLeave(currentCall, role)}`}
    >
      <ButtonRow>
        <Button label="Later" variant="secondary" isCompact flex={1} onPress={() => setIsCollapsed(true)} />
        <Button
          label={isLargeText ? 'Join' : 'Join next call'}
          aria-label="Join next call"
          isCompact
          flex={2}
          onPress={() => onJoin(nextCall.id)}
        />
      </ButtonRow>
    </Notice>
  );
}
