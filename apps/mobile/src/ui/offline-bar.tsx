import { MINUTE_MS } from '@reach/contracts/durations';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InlineIcon } from './icon';
import { Row } from './row';
import { useIsLargeText } from './screen-size';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { SCREEN_MARGIN } from './tokens';

export const OFFLINE_MESSAGE = "You're offline";
const VERTICAL_PADDING = 9;

/** Placed at the top of the screen. Its background extends under the status bar. */
export function OfflineBar({ updatedAtMs }: { updatedAtMs?: number }): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const isLargeText = useIsLargeText();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <Row
      accessible
      role="status"
      justify="center"
      isWrapping
      style={[styles.bar, { paddingTop: topInset + VERTICAL_PADDING }]}
    >
      <InlineIcon icon={WifiOff} size={16} color="warning" />
      <Text variant="captionStrong" color="warning">
        {OFFLINE_MESSAGE}
      </Text>
      {updatedAtMs && !isLargeText ? (
        <Text variant="caption" color="warning">{`Updated ${formatAge(nowMs - updatedAtMs)}`}</Text>
      ) : null}
    </Row>
  );
}

function formatAge(ageMs: number): string {
  const minuteCount = Math.floor(ageMs / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 48) return `${hourCount} h ago`;
  return `${Math.floor(hourCount / 24)} days ago`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    rowGap: 0,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: VERTICAL_PADDING,
    backgroundColor: colors.warningTint,
  },
}));
