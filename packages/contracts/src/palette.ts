/** The brand's colors, shared by the app, the web pages, the PDFs and the banners. */
export const DARK_PALETTE = {
  background: '#0D0B12',
  surface: '#1A1722',
  surfaceRaised: '#262231',
  border: '#2E2A3B',
  text: '#F7F5FA',
  textSecondary: '#ABA4BA',
  accent: '#6D4AFF',
  accentText: '#B9A6FF',
  accentTint: '#251C4A',
  success: '#5FDBA0',
  successTint: '#12302A',
  warning: '#FFC566',
  warningTint: '#382A14',
  danger: '#FF8A8A',
  dangerTint: '#3D1A20',
};

export type Palette = typeof DARK_PALETTE;

export const LIGHT_PALETTE: Palette = {
  background: '#F8F7FB',
  surface: '#FFFFFF',
  surfaceRaised: '#EEEBF4',
  border: '#E4E0EC',
  text: '#17131F',
  textSecondary: '#635C73',
  accent: '#6D4AFF',
  accentText: '#5533E0',
  accentTint: '#EDE8FF',
  success: '#0B7048',
  successTint: '#DDF5E9',
  warning: '#8A5200',
  warningTint: '#FFF0D4',
  danger: '#BD2130',
  dangerTint: '#FFE5E7',
};

export const PORTRAIT_GRADIENTS = [
  ['#FFC2A8', '#FF8F7A'],
  ['#D5C8FF', '#A48BFF'],
  ['#BDF2DA', '#6FD6B0'],
  ['#FFE6A8', '#FFC35C'],
  ['#BFE2FF', '#7DB8FF'],
  ['#FFCDE2', '#FF93BF'],
] as const;

/** Returns the gradient behind a user's initial and banners. The same `displayName` always gives the same one. */
export function selectPortraitGradient(displayName: string): (typeof PORTRAIT_GRADIENTS)[number] {
  const checksum = Array.from(displayName).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PORTRAIT_GRADIENTS[checksum % PORTRAIT_GRADIENTS.length] ?? PORTRAIT_GRADIENTS[0];
}
