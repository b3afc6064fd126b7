import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import type { PlaybackProgress } from '../../../device/player';
import { formatTimer } from '../../../format/durations';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, RADII, REDUCED_MAX_FONT_SCALE } from '../../../ui/tokens';
import { useDrag, type Drag } from '../../../ui/use-drag';

const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const THUMB_SIZE = 12;

interface ScrubberProps extends PlaybackProgress {
  onSeek: (positionSec: number) => void;
}

export function Scrubber({ positionSec, durationSec, onSeek }: ScrubberProps): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const [dragPositionSec, setDragPositionSec] = useState<number>();

  const clampPosition = (targetSec: number): number => Math.min(Math.max(targetSec, 0), durationSec);
  const getDragPosition = ({ x }: Drag): number => clampPosition((x / trackWidth) * durationSec);
  const displayedSec = dragPositionSec ?? clampPosition(positionSec);

  const dragProps = useDrag({
    onMove: (drag) => setDragPositionSec(getDragPosition(drag)),
    onRelease: (drag) => {
      onSeek(getDragPosition(drag));
      setDragPositionSec(undefined);
    },
    onCancel: () => setDragPositionSec(undefined),
  });

  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC));
  }

  return (
    <Row flex={1} gap={14}>
      <TimeLabel timeSec={displayedSec} />

      <View
        accessible
        // On iOS `role="slider"` sets no trait, so VoiceOver would send no increment or decrement.
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuetext={`${formatTimer(displayedSec)} of ${formatTimer(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={seekByStep}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        {...dragProps}
        style={styles.touchTarget}
      >
        <View style={styles.track} />
        <View style={[styles.elapsed, { width: `${durationSec > 0 ? (100 * displayedSec) / durationSec : 0}%` }]}>
          <View style={styles.thumb} />
        </View>
      </View>

      <TimeLabel timeSec={durationSec} />
    </Row>
  );
}

function TimeLabel({ timeSec }: { timeSec: number }): ReactNode {
  return (
    <Text variant="caption" color="onMedia" isTabular maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
      {formatTimer(timeSec)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const bar = { height: 4, borderRadius: RADII.full, backgroundColor: colors.onMedia };
  return {
    touchTarget: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
    track: { ...bar, position: 'absolute', width: '100%', opacity: 0.35 },
    elapsed: { ...bar, justifyContent: 'center' },
    thumb: { ...bar, position: 'absolute', right: -THUMB_SIZE / 2, width: THUMB_SIZE, height: THUMB_SIZE },
  };
});
