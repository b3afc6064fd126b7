import path from 'node:path';
import type { Page } from '@playwright/test';
import { simulateFontScale } from './simulate-font-scale';

export const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const MAX_FRAME_COUNT = 6;

const DEFAULT_VARIANT = {
  suffix: 'dark',
  colorScheme: 'dark',
  viewport: { width: 390, height: 844 },
  fontScale: 1,
} as const;
/** Large text comes last, because its layout resets the scroll position and the footer's state. */
const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, suffix: 'light', colorScheme: 'light' },
  { ...DEFAULT_VARIANT, suffix: 'small', viewport: { width: 320, height: 568 } },
  { ...DEFAULT_VARIANT, suffix: 'large-text', viewport: { width: 360, height: 800 }, fontScale: 2 },
] as const;

/** Repeats the screenshot until two in a row are equal. Video and spinners end at `MAX_FRAME_COUNT`. */
async function saveStableScreenshot(page: Page, filePath: string) {
  let previousImage: Buffer | undefined;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/** A phone scrolls the focused field into view. A browser does not after a viewport change. */
function revealInvalidField() {
  const field = document.activeElement;
  if (field instanceof HTMLInputElement && document.querySelector('[role=alert]'))
    field.scrollIntoView({ block: 'center' });
}

async function applyVariant(page: Page, { colorScheme, viewport, fontScale }: (typeof VARIANTS)[number]) {
  await page.emulateMedia({ colorScheme });
  await simulateFontScale(page, fontScale);
  await page.setViewportSize(viewport);
  // The app applies a viewport change in the next frames.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  await page.evaluate(revealInvalidField);
}

/**
 * Saves `screenshots/NAME.SUFFIX.png` for each variant. A server-rendered page has no large-text variant.
 * A change to large text closes a sheet that the footer opened, and `reopenSheet` opens it again.
 */
export async function captureScreen(page: Page, name: string, reopenSheet?: () => Promise<void>) {
  await page.bringToFront();
  const isApp = page.url().startsWith(process.env.PREVIEW_URL!);
  for (const variant of VARIANTS.filter(({ fontScale }) => isApp || fontScale === 1)) {
    await applyVariant(page, variant);
    if (variant.fontScale > 1) await reopenSheet?.();
    await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.${variant.suffix}.png`));
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
