import { MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import { CALL_DURATION_MS } from '@reach/contracts/limits';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTimeSelector } from '../../../api/use-time-selector';
import { formatTimer, getRemainingMs } from '../../../format/durations';
import { playHaptic } from '../../../ui/haptics';
import { Icon } from '../../../ui/icon';
import { Notice } from '../../../ui/notice';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { DARK_COLORS, RADII, REDUCED_MAX_FONT_SCALE } from '../../../ui/tokens';

interface CallEndProps {
  /** Null until the call starts. */
  endsAt: string | null;
}

function getRemainingCallMs(endsAt: string | null, now: Date): number {
  return endsAt ? getRemainingMs(endsAt, now) : CALL_DURATION_MS;
}

function useIsLastMinute(endsAt: string | null): boolean {
  return useTimeSelector((now) => getRemainingCallMs(endsAt, now) <= MINUTE_MS);
}

export function CallTimer({ endsAt }: CallEndProps): ReactNode {
  const elapsedTime = useTimeSelector((now) =>
    formatTimer((CALL_DURATION_MS - getRemainingCallMs(endsAt, now)) / SECOND_MS),
  );
  const color = useIsLastMinute(endsAt) ? 'warning' : 'onMedia';
  return (
    <Row accessible role="timer" gap={6} style={styles.timer}>
      <Icon icon={Timer} size={17} color={color} />
      <Text variant="bodyStrong" color={color} isTabular maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {elapsedTime} / {formatTimer(CALL_DURATION_MS / SECOND_MS)}
      </Text>
    </Row>
  );
}

export function LastMinuteNotice({ endsAt }: CallEndProps): ReactNode {
  const isLastMinute = useIsLastMinute(endsAt);
  useEffect(() => {
    if (isLastMinute) playHaptic('warning');
  }, [isLastMinute]);
  return isLastMinute && <Notice icon={Timer} message="Less than a minute left. Time to wrap up." />;
}

const styles = StyleSheet.create({
  timer: { minHeight: 40, paddingHorizontal: 14, borderRadius: RADII.full, backgroundColor: DARK_COLORS.mediaScrim },
});
