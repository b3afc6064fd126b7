import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useCurrentUser } from '../../../api/session';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';

const MOVE_INTERVAL_SEC = 4;
const SHORT_ID_LENGTH = 4;

/** Spread over the picture, so that no crop of a filmed screen removes them all. */
const POSITIONS: ViewStyle[] = [
  { top: '20%', right: 12 },
  { top: '66%', left: '6%' },
  { top: '40%', right: '8%' },
  { top: '22%', left: '10%' },
  { top: '72%', right: '18%' },
  { top: '52%', left: '20%' },
];

/** Identifies the viewer on the picture. It moves as `positionSec` advances. */
export function Watermark({ positionSec }: { positionSec: number }): ReactNode {
  const styles = useStyles();
  const { id, displayName } = useCurrentUser();
  const position = POSITIONS[Math.floor(positionSec / MOVE_INTERVAL_SEC) % POSITIONS.length];
  return (
    <View aria-hidden testID="watermark" style={[styles.watermark, position]}>
      <Text variant="badge" color="onMedia" allowFontScaling={false}>
        {`${displayName} · ${id.slice(0, SHORT_ID_LENGTH).toUpperCase()}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  watermark: {
    position: 'absolute',
    maxWidth: '70%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.mediaScrim,
    opacity: 0.6,
    pointerEvents: 'none',
  },
}));
