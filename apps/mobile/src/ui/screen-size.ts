import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useFontScale } from './font-scale';

const DEFAULT_MIN_WIDTH = 360;
/** Less than the width of any phone, so only enlarged text falls below it. */
export const MIN_MULTI_COLUMN_WIDTH = 300;
const MIN_REGULAR_SIZE = { width: 375, height: 700 };

/** Returns true when a line holds less text than `minWidth` points do at the default text size. */
export function useIsNarrowScreen(minWidth = DEFAULT_MIN_WIDTH): boolean {
  return useSafeAreaFrame().width / useFontScale() < minWidth;
}

/** Returns true when text is too large for columns. Layouts then stack their content and omit decoration. */
export function useIsLargeText(): boolean {
  return useIsNarrowScreen(MIN_MULTI_COLUMN_WIDTH);
}

/** Returns true for a physically small screen, whatever the text size. */
export function useIsSmallScreen(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}

/** Returns the text between two facts: a dot, or a line break on a narrow screen. */
export function useSeparator(minWidth = DEFAULT_MIN_WIDTH): string {
  return useIsNarrowScreen(minWidth) ? '\n' : ' · ';
}
