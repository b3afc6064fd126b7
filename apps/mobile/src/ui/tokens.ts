import { DARK_PALETTE, LIGHT_PALETTE } from '@reach/contracts/palette';
import type { TextStyle } from 'react-native';

const FIXED_COLORS = {
  onAccent: '#FFFFFF',
  dangerSolid: '#D92638',
  inverse: '#FFFFFF',
  onInverse: LIGHT_PALETTE.text,
  mediaScrim: 'rgba(13, 11, 18, 0.74)',
  mediaControl: 'rgba(255, 255, 255, 0.16)',
  onMedia: '#FFFFFF',
  backdrop: 'rgba(5, 4, 8, 0.62)',
};

export const DARK_COLORS = {
  ...DARK_PALETTE,
  ...FIXED_COLORS,
  surfaceBorder: DARK_PALETTE.surface,
  controlOutline: '#6F6882',
  highlight: '#6B4A12',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

export const LIGHT_COLORS: Colors = {
  ...LIGHT_PALETTE,
  ...FIXED_COLORS,
  surfaceBorder: LIGHT_PALETTE.border,
  controlOutline: '#918AA1',
  highlight: '#FFDF9E',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'media';

export const TONE_COLORS: Record<Tone, ColorPair> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  media: { foreground: 'onMedia', background: 'mediaScrim' },
};

export type Gradient = readonly [string, string];

export const ACCENT_GRADIENT: Gradient = [DARK_PALETTE.accent, '#9B3FE0'];

export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const OVERLAY_TRANSITION_MS = 240;
export const RADII = { field: 16, card: 20, sheet: 28, full: 999 };

export const FONT_FAMILIES = {
  display: 'BricolageGrotesque_700Bold',
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.display, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 32, lineHeight: 36, letterSpacing: -0.6 },
  headline: { fontFamily: FONT_FAMILIES.display, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.display, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
/** Applies to labels in a fixed grid or over a video, such as the calendar and the call timer. */
export const REDUCED_MAX_FONT_SCALE = 1.3;
/** As in the systems' own type scales, large type grows less. It always stays larger than body text. */
export const MAX_FONT_SCALES_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  headline: 1.45,
  heading: 1.7,
};
