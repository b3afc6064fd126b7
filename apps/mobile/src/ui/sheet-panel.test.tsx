import { render, screen } from '@testing-library/react-native';
import { dragElement } from '../../test/drag';
import { SheetPanel } from './sheet-panel';

test.each([
  [100, 1],
  [30, 0],
  [-100, 0],
])('dragging the header down by %d points calls onClose %d times', (distance, expectedCallCount) => {
  const onClose = jest.fn();
  render(<SheetPanel title="Pay with" onClose={onClose} />);

  dragElement(screen.getByText('Pay with'), { x: 50, y: 400 }, { x: 50, y: 400 + distance });

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
