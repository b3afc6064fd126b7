import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../../api/session';
import { useTimeSelector } from '../../../api/use-time-selector';
import { formatTime } from '../../../format/dates';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { DARK_COLORS, RADII, REDUCED_MAX_FONT_SCALE } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/use-announcement';
import { getCallStart, getJoinDeadline } from '../call-phase';
import type { CallState } from '../connection/call-connection';
import { useNextCall } from '../use-next-call';
import { describeEarlyLeave } from './wait-description';

const TITLE = 'Your next call is waiting';

interface NextCallNoticeProps {
  currentCall: PaidRequest;
  callState: CallState;
  onJoin: (requestId: string) => void;
}

/** Appears when the current call overruns into the booked time of another. */
export function NextCallNotice({ currentCall, callState: { status, room }, onJoin }: NextCallNoticeProps): ReactNode {
  const { role } = useCurrentUser();
  const nextCall = useNextCall(currentCall);
  const isWaiting = useTimeSelector((now) => nextCall !== undefined && now >= getCallStart(nextCall));
  const feeOutcome = useTimeSelector((now) => describeEarlyLeave(currentCall, role, room, now));
  useAnnouncement(isWaiting ? TITLE : undefined);
  if (!nextCall || !isWaiting) return null;

  return (
    <Stack gap={6} style={styles.notice}>
      <Row gap={12}>
        <Stack flex={1}>
          <Text variant="control" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
            {TITLE}
          </Text>
          <Text variant="caption" color="accentText" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
            {`Switch to it by ${formatTime(getJoinDeadline(nextCall))}`}
          </Text>
        </Stack>
        <Button
          label="Join"
          aria-label="Join next call"
          isCompact
          maxFontScale={REDUCED_MAX_FONT_SCALE}
          onPress={() => onJoin(nextCall.id)}
        />
      </Row>
      {/* While waiting, the room itself says what leaving does to the fee. */}
      {status !== 'waiting' && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {feeOutcome}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, paddingLeft: 16, borderRadius: RADII.card, backgroundColor: DARK_COLORS.accentTint },
});
