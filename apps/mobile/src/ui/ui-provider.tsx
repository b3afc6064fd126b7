import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './error-boundary';
import { OverlayHost } from './overlay-host';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';
import { ToastHost } from './toast-host';

/**
 * Mounts the theme, keyboard handling, error boundary, sheets and toasts. Requires a safe-area context.
 * Mount it below the app's other providers, because sheet content is rendered here.
 */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <KeyboardProvider>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
          <ErrorBoundary>
            <OverlayHost>{children}</OverlayHost>
          </ErrorBoundary>
          <ToastHost />
        </View>
      </KeyboardProvider>
    </ThemeContext>
  );
}
