import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { DARK_THEME, DarkThemeScopeContext, ThemeContext } from './theme';

/** Forces the dark theme on `children`, regardless of the system setting. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactNode {
  // A mounted `StatusBar` also applies to a screen that covers this one.
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <DarkThemeScopeContext value={true}>{children}</DarkThemeScopeContext>
    </ThemeContext>
  );
}
