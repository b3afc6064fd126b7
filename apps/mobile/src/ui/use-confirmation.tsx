import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useId, useRef } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationPanel, type ConfirmationOptions } from './confirmation-panel';
import { useOverlayRegistry } from './overlay-context';
import { DARK_THEME, DarkThemeScopeContext, ThemeContext } from './theme';

/**
 * Returns a function that opens a confirmation dialog. Its promise resolves to true on confirmation,
 * and to false when the dialog is dismissed or replaced, or the calling component unmounts or loses focus.
 */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const isInDarkThemeScope = useContext(DarkThemeScopeContext);
  const { showOverlay, hideOverlay } = useOverlayRegistry();
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const settleConfirmation = useCallback(
    (isConfirmed: boolean) => {
      if (!resolveRef.current) return;
      resolveRef.current(isConfirmed);
      resolveRef.current = undefined;
      hideOverlay(id);
    },
    [hideOverlay, id],
  );

  useEffect(() => () => settleConfirmation(false), [settleConfirmation]);
  // A deep link or a notification can navigate away while the dialog is open.
  useEffect(() => navigation?.addListener('blur', () => settleConfirmation(false)), [navigation, settleConfirmation]);

  return useCallback(
    (options) => {
      settleConfirmation(false);
      Keyboard.dismiss();
      const panel = <ConfirmationPanel {...options} onAnswer={settleConfirmation} />;
      const content = isInDarkThemeScope ? <ThemeContext value={DARK_THEME}>{panel}</ThemeContext> : panel;
      showOverlay({ id, content, onClose: () => settleConfirmation(false) });
      return new Promise((resolve) => {
        resolveRef.current = resolve;
      });
    },
    [id, isInDarkThemeScope, settleConfirmation, showOverlay],
  );
}
