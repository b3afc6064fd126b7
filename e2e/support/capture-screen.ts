import { rm } from 'node:fs/promises';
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

/** Runs in the page. Returns the outermost wide element in front that has content below its visible area. */
function findScrollableElement() {
  const MIN_HIDDEN_HEIGHT = 24;
  const container = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  return [...container.querySelectorAll('div')].find((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const isWide = width > window.innerWidth / 2;
    const isInFront = element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    const hiddenHeight = element.scrollHeight - element.clientHeight - element.scrollTop;
    return isWide && isInFront && getComputedStyle(element).overflowY === 'auto' && hiddenHeight >= MIN_HIDDEN_HEIGHT;
  });
}

/** Saves the end of the content if it is out of view, and restores the scroll position. */
async function saveEndScreenshot(page: Page, filePath: string) {
  const element = (await page.evaluateHandle(findScrollableElement)).asElement();
  if (!element) return rm(filePath, { force: true });
  const initialScrollTop = await element.evaluate(({ scrollTop }) => scrollTop);
  await element.evaluate((container) => (container.scrollTop = container.scrollHeight));
  await saveStableScreenshot(page, filePath);
  await element.evaluate((container, scrollTop) => (container.scrollTop = scrollTop), initialScrollTop);
}

async function applyVariant(page: Page, { colorScheme, viewport, fontScale }: (typeof VARIANTS)[number]) {
  await page.emulateMedia({ colorScheme });
  await simulateFontScale(page, fontScale);
  await page.setViewportSize(viewport);
  // The app applies a viewport or theme change in the next frames.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
  });
  await page.evaluate(revealInvalidField);
}

/**
 * Saves `screenshots/NAME.SUFFIX.png` for each variant, and `NAME.SUFFIX-end.png` for a dark one that scrolls.
 * A server-rendered page has no large-text variant.
 * A change to large text closes a sheet that the footer opened, and `reopenSheet` opens it again.
 */
export async function captureScreen(page: Page, name: string, reopenSheet?: () => Promise<void>) {
  await page.bringToFront();
  const isApp = page.url().startsWith(process.env.PREVIEW_URL!);
  for (const variant of VARIANTS.filter(({ fontScale }) => isApp || fontScale === 1)) {
    await applyVariant(page, variant);
    if (variant.fontScale > 1) await reopenSheet?.();
    await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.${variant.suffix}.png`));
    if (isApp && variant.colorScheme === 'dark') {
      await saveEndScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.${variant.suffix}-end.png`));
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
