import { useSafeAreaFrame } from 'react-native-safe-area-context';

const DEFAULT_MIN_WIDTH = 360;

/** Returns true when the screen is narrower than `minWidth` points. */
export function useIsNarrowScreen(minWidth = DEFAULT_MIN_WIDTH): boolean {
  return useSafeAreaFrame().width < minWidth;
}
