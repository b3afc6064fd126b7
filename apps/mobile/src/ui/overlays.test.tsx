import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { showToast } from './toast';
import { UiProvider } from './ui-provider';
import { useConfirmation } from './use-confirmation';

// Spreading the module would load every lazily imported export.
jest.mock('react-native-reanimated', () =>
  Object.create(jest.requireActual('react-native-reanimated'), { useReducedMotion: { value: jest.fn() } }),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('useConfirmation', () => {
  function openConfirmation() {
    const { result, unmount } = renderHook(useConfirmation, { wrapper: UiProvider });
    let confirmation;
    act(() => {
      confirmation = result.current({ title: 'Decline this DM?', message: 'It is refunded.', confirmLabel: 'Decline' });
    });
    return { confirmation, unmount };
  }

  test.each([
    ['Decline', true],
    ['Cancel', false],
    ['Close', false],
  ])('pressing %s resolves to %s', async (name, expectedResult) => {
    const { confirmation } = openConfirmation();

    fireEvent.press(screen.getByRole('button', { name }));

    await expect(confirmation).resolves.toBe(expectedResult);
  });

  test('closes the dialog after an answer', () => {
    openConfirmation();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(screen.queryByText('Decline this DM?')).toBeNull();
  });

  test('resolves to false when the caller unmounts', async () => {
    const { confirmation, unmount } = openConfirmation();

    unmount();

    await expect(confirmation).resolves.toBe(false);
  });

  test('resolves to false on the Android back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { confirmation } = openConfirmation();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    act(() => void handleBackPress());

    await expect(confirmation).resolves.toBe(false);
  });
});

describe('Sheet', () => {
  function FeeScreen({ fee }) {
    return (
      <>
        <Button label="Sign out" onPress={jest.fn()} />
        <Sheet isOpen title="DM fee" onClose={jest.fn()}>
          <Text>{fee}</Text>
        </Sheet>
      </>
    );
  }

  test('hides the screen behind it from screen readers', () => {
    render(<FeeScreen fee="$50" />, { wrapper: UiProvider });

    expect(screen.getByRole('heading', { name: 'DM fee' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  test('updates its content while open', () => {
    render(<FeeScreen fee="$50" />, { wrapper: UiProvider });

    screen.rerender(<FeeScreen fee="$60" />);

    expect(screen.getByText('$60')).toBeOnTheScreen();
  });

  test('exposes only the topmost of two nested sheets', () => {
    render(
      <Sheet isOpen title="Settings" onClose={jest.fn()}>
        <FeeScreen fee="$50" />
      </Sheet>,
      { wrapper: UiProvider },
    );

    expect(screen.getByRole('heading')).toHaveTextContent('DM fee');
  });
});

describe('showToast', () => {
  test('displays the message', () => {
    render(<UiProvider />);

    act(() => showToast('Link copied'));

    expect(screen.getByRole('alert')).toHaveTextContent('Link copied');
  });

  test('announces the message to screen readers', () => {
    render(<UiProvider />);

    act(() => showToast('Reply sent'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Reply sent');
  });

  test('does not slide when motion is reduced', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    render(<UiProvider />);

    expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toEqual({ type: 'timing', duration: 0 });
  });
});
