import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Runs in the page. React Native Web drops the two scaling props, so they are read from the React tree. */
function applyFontScale(fontScale: number) {
  const TEXT_SELECTOR = '#root :is(div, h1)[dir], #root input:not([type=file]), #root textarea';

  function getMaxScale(element: Element) {
    let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps?.allowFontScaling === false ? 1 : (fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1);
  }

  function scaleText() {
    if (document.body.dataset.fontScale !== String(fontScale)) return observer.disconnect();
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      element.style.zoom = String(Math.min(fontScale, getMaxScale(element)));
    }
  }

  const observer = new MutationObserver(scaleText);
  document.body.dataset.fontScale = String(fontScale);
  observer.observe(document.body, { childList: true, subtree: true });
  scaleText();
}

/** Scales the app's text as a phone's text size setting does. The layout follows at the next viewport change. */
export function simulateFontScale(page: Page, fontScale: number) {
  return page.evaluate(applyFontScale, fontScale);
}
