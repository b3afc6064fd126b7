import { PORTRAIT_GRADIENTS } from '@reach/contracts/palette';
import { ACCENT_GRADIENT, DARK_COLORS, LIGHT_COLORS } from './tokens';

// The relative luminance formula of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'accentText', 'success', 'warning', 'danger'];
const SURFACE_COLORS = ['background', 'surface', 'surfaceRaised'];

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('%s theme', (_themeName, colors) => {
  test.each([
    ...TEXT_COLORS.flatMap((foreground) => SURFACE_COLORS.map((background) => [foreground, background])),
    ['accentText', 'accentTint'],
    ['success', 'successTint'],
    ['warning', 'warningTint'],
    ['danger', 'dangerTint'],
    ['onAccent', 'accent'],
    ['onAccent', 'dangerSolid'],
    ['onInverse', 'inverse'],
    ['text', 'highlight'],
  ])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('controlOutline on %s has a contrast of at least 3', (background) => {
    expect(calculateContrast(colors.controlOutline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each(ACCENT_GRADIENT)('onAccent on the gradient stop %s has a contrast of at least 4.5', (background) => {
  expect(calculateContrast(DARK_COLORS.onAccent, background)).toBeGreaterThanOrEqual(4.5);
});

test.each(PORTRAIT_GRADIENTS.flat())('an avatar initial on %s has a contrast of at least 4.5', (background) => {
  expect(calculateContrast(DARK_COLORS.onInverse, background)).toBeGreaterThanOrEqual(4.5);
});
