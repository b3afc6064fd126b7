import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio } from 'react-native';
import { Avatar } from './avatar';
import { OfflineContext } from './offline-context';

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ size: 44 }, 3, 192],
  [{ size: 88 }, 2, 192],
  [{ size: 88 }, 3, 540],
  [{ variant: 'tile' }, 3, 540],
  [{ variant: 'fill' }, 2, 1080],
])('an avatar with %j at pixel ratio %d requests %d pixels', (props, pixelRatio, expectedSize) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

  render(<Avatar name="Mia Runs" uri="http://127.0.0.1/avatar" {...props} />);

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(`http://127.0.0.1/avatar?size=${expectedSize}`);
});

describe('a photo that failed offline', () => {
  const renderAvatar = (isOffline) => (
    <OfflineContext value={{ isOffline }}>
      <Avatar name="Mia Runs" uri="http://127.0.0.1/avatar" />
    </OfflineContext>
  );

  beforeEach(() => {
    render(renderAvatar(true));
    act(() => screen.UNSAFE_getByType(Image).props.onError());
  });

  test('is replaced by the initial', () => {
    expect(screen.getByText('M', { includeHiddenElements: true })).toBeTruthy();
  });

  test('stays visible offline once it has loaded', () => {
    screen.rerender(renderAvatar(false));
    act(() => screen.UNSAFE_getByType(Image).props.onLoad());

    screen.rerender(renderAvatar(true));

    expect(screen.queryByText('M', { includeHiddenElements: true })).toBeNull();
  });

  test('is requested again on reconnection', () => {
    screen.rerender(renderAvatar(false));

    expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain('http://127.0.0.1/avatar');
  });
});
