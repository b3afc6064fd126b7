import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_SIZE = { width: 375, height: 700 };

export function useIsSmallScreen(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}
