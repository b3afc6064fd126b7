import { fireEvent, render, screen } from '@testing-library/react-native';

import { dragElement } from '../../../../test/drag';
import { Scrubber } from './scrubber';

test.each([
  [50, 50, 15],
  [50, 100, 30],
  [50, 300, 60],
  [50, -40, 0],
])('a drag from x=%d to x=%d on a 200-point track seeks to %d of 60 seconds', (startX, endX, expectedSec) => {
  const onSeek = jest.fn();
  render(<Scrubber positionSec={5} durationSec={60} onSeek={onSeek} />);
  const track = screen.getByRole('adjustable');
  fireEvent(track, 'layout', { nativeEvent: { layout: { width: 200 } } });

  dragElement(track, { x: startX, y: 0 }, { x: endX, y: 0 });

  expect(onSeek.mock.calls).toEqual([[expectedSec]]);
});
