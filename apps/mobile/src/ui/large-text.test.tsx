import { render, renderHook, screen, within } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { FontScaleContext } from './font-scale';
import { Screen } from './screen';
import { useIsLargeText } from './screen-size';
import { Text } from './text';
import { MAX_FONT_SCALE, MAX_FONT_SCALES_BY_VARIANT, TEXT_STYLES } from './tokens';

function createWrapper(width, fontScale) {
  return function Phone({ children }) {
    return (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height: 800 }}>
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </SafeAreaFrameContext>
    );
  };
}

test.each([
  [320, 1, false],
  [390, 1.2, false],
  [320, 1.2, true],
  [430, 2, true],
])('a screen %d points wide at font scale %d has large text: %s', (width, fontScale, expected) => {
  const { result } = renderHook(useIsLargeText, { wrapper: createWrapper(width, fontScale) });

  expect(result.current).toBe(expected);
});

test.each([
  [1, 0],
  [2, 1],
])('at font scale %d the scroll view contains %d footers', (fontScale, expectedCount) => {
  render(<Screen footer={<Text>Pay</Text>} />, { wrapper: createWrapper(390, fontScale) });

  const scrollView = within(screen.UNSAFE_getByType(KeyboardAwareScrollView));
  expect(scrollView.queryAllByText('Pay')).toHaveLength(expectedCount);
});

test.each(Object.entries(MAX_FONT_SCALES_BY_VARIANT))(
  'the largest %s text is larger than the largest body text',
  (variant, maxScale) => {
    expect(TEXT_STYLES[variant].fontSize * maxScale).toBeGreaterThan(TEXT_STYLES.bodyLarge.fontSize * MAX_FONT_SCALE);
  },
);
