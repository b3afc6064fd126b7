import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { DARK_THEME, ThemeContext } from './theme';

/** Forces the dark theme on `children`, regardless of the system setting. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeContext value={DARK_THEME}>
      <StatusBar style="light" />
      {children}
    </ThemeContext>
  );
}
