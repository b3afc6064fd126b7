import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Screen } from './screen';
import { Text } from './text';
import { TextField } from './text-field';

test.each([
  [82, true],
  [390, false],
])('a footer of height %d follows the keyboard: %s', (height, isSticky) => {
  render(
    <Screen footer={<Text>Pay</Text>}>
      <TextField label="Note" value="" />
    </Screen>,
  );

  fireEvent(screen.getByText('Pay'), 'layout', { nativeEvent: { layout: { height } } });

  expect(within(screen.UNSAFE_getByProps({ enabled: isSticky })).getByText('Pay')).toBeOnTheScreen();
});
