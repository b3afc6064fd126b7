import { StatusBar } from 'expo-status-bar';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './error-boundary';
import { OFFLINE_MESSAGE } from './offline-bar';
import { OfflineContext } from './offline-context';
import { OverlayHost } from './overlay-host';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';
import { ToastHost } from './toast-host';
import { useAnnouncement } from './use-announcement';

/**
 * Mounts the theme, keyboard handling, error boundary, sheets and toasts. Requires a safe-area context.
 * Mount it below the app's other providers, because sheet content is rendered here.
 */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  // Announced here, because every mounted screen has its own `OfflineBar`.
  useAnnouncement(useContext(OfflineContext).isOffline ? OFFLINE_MESSAGE : undefined);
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
