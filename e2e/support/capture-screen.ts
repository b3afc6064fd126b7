import path from 'node:path';
import type { Page } from '@playwright/test';
import { simulateFontScale } from './simulate-font-scale';

export const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const MAX_FRAME_COUNT = 6;

/** The last variant equals the configured default, so that the page is left as it was found. */
const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { suffix: 'large-text', colorScheme: 'dark', viewport: { width: 360, height: 800 }, fontScale: 2 },
  { suffix: 'small', colorScheme: 'dark', viewport: { width: 320, height: 568 }, fontScale: 1 },
  { suffix: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 }, fontScale: 1 },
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

/** Saves `screenshots/NAME.SUFFIX.png` for each variant. */
export async function captureScreen(page: Page, name: string) {
  await page.bringToFront();
  for (const { suffix, colorScheme, viewport, fontScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await simulateFontScale(page, fontScale);
    await page.setViewportSize(viewport);
    await page.evaluate(revealInvalidField);
    await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.${suffix}.png`));
  }
}
