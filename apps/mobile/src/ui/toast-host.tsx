import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { ToastCard } from './toast-card';

/** Places a toast below the header, so that it never covers Back or the title. */
const HEADER_OFFSET = 56;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastCard type="success" message={text1} isVisible={isVisible} />,
  error: ({ text1, isVisible }) => <ToastCard type="error" message={text1} isVisible={isVisible} />,
  info: ({ text1, isVisible }) => <ToastCard type="info" message={text1} isVisible={isVisible} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return <Toast config={TOAST_CONFIG} animationConfig={animationConfig} topOffset={insets.top + HEADER_OFFSET} />;
}
