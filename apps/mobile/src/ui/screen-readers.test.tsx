import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { OfflineContext } from './offline-context';
import { Spinner } from './spinner';
import { TabList } from './tab-list';
import { UiProvider } from './ui-provider';

jest.useFakeTimers();

test('the offline state is announced', () => {
  render(
    <OfflineContext value={{ isOffline: true }}>
      <UiProvider />
    </OfflineContext>,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("You're offline");
});

test('a labelled spinner is focusable', () => {
  render(<Spinner label="Searching" />);

  expect(screen.getByLabelText('Searching')).toHaveProp('accessible', true);
});

test("a tab list has the platform's role", () => {
  render(<TabList aria-label="Show" />);

  expect(screen.getByLabelText('Show')).toHaveProp(
    'accessibilityRole',
    Platform.select({ android: 'tablist', ios: 'tabbar' }),
  );
});
