import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayRegistry } from './overlay-context';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';
import { ThemeContext, useTheme } from './theme';

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/**
 * A bottom sheet, rendered by the `OverlayHost` in `UiProvider`. Its content receives the contexts above
 * `UiProvider`, plus the caller's theme, navigation and route.
 *
 * Props reach the host one commit late, which moves the caret of an input whose `value` is a prop of the caller.
 * Use `FormTextField`, or keep the input's state in a component inside the sheet.
 */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactNode {
  const id = useId();
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { showOverlay, hideOverlay } = useOverlayRegistry();
  const { onClose } = panelProps;

  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      hideOverlay(id);
    };
  }, [hideOverlay, id, isOpen]);

  useLayoutEffect(() => {
    if (!isOpen) return;
    const content = (
      <ThemeContext value={theme}>
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <SheetPanel {...panelProps} />
          </NavigationRouteContext>
        </NavigationContext>
      </ThemeContext>
    );
    showOverlay({ id, content, onClose });
  });

  // A deep link or a notification can navigate away while the sheet is open.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  return null;
}
