import path from 'node:path';
import type { Page } from '@playwright/test';

export const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const MAX_FRAME_COUNT = 6;

/** The last variant equals the configured default, so that the page is left as it was found. */
const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { suffix: 'small', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  { suffix: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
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

/** Saves `screenshots/NAME.dark.png`, `NAME.light.png` and `NAME.small.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.bringToFront();
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.${suffix}.png`));
  }
}
