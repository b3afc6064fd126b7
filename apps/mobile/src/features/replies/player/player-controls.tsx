import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Touchable } from '../../../ui/touchable';
import { Scrubber } from './scrubber';
import type { Playback } from './use-playback';

const PLAY_BUTTON = { icon: Play, label: 'Play', isFilled: true };

export const PLAYBACK_BUTTONS = {
  loading: PLAY_BUTTON,
  paused: PLAY_BUTTON,
  playing: { icon: Pause, label: 'Pause', isFilled: true },
  ended: { icon: RotateCcw, label: 'Watch again', isFilled: false },
};

interface PlayerControlsProps {
  playback: Omit<Playback, 'listeners'>;
  isDisabled?: boolean;
}

export function PlayerControls({ playback, isDisabled }: PlayerControlsProps): ReactNode {
  const { icon, label, isFilled } = PLAYBACK_BUTTONS[playback.status];
  return (
    <Row gap={2} style={styles.controls}>
      <Touchable aria-label={label} isDisabled={isDisabled} onPress={playback.togglePlayback} style={styles.button}>
        <Icon icon={icon} size={22} color="onMedia" isFilled={isFilled} />
      </Touchable>
      <Scrubber positionSec={playback.positionSec} durationSec={playback.durationSec} onSeek={playback.seekTo} />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingRight: 10 },
  button: { alignItems: 'center', justifyContent: 'center' },
});
