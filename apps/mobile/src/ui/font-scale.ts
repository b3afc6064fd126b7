import { createContext, useContext } from 'react';
import { MAX_FONT_SCALE } from './tokens';

/** The system's text size setting, where 1 is the default. The entry point provides it. */
export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return Math.min(useContext(FontScaleContext), MAX_FONT_SCALE);
}
