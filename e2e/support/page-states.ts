import { expect, type Page, type Route } from '@playwright/test';
import { captureScreen } from './capture-screen';

const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong on our side. Try again.' };

/** Options for `createCreator` with the longest name, the longest bio and the highest fees. */
export const LONGEST_PROFILE = {
  displayName: 'Maximiliana Wolfeschlegelsteinhausen-Montgomery II',
  bio: 'Marathoner and coach. Ask me about training or race nerves. '.repeat(5).trim(),
  category: 'content_creator',
  callEnabled: true,
  dmFee: 1_000_000,
  callFee: 1_000_000,
} as const;

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Ignores the screens below the current one, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function captureWhenVisible(page: Page, text: string | RegExp, screenName: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, screenName);
}

export async function fulfillWithServerError(route: Route) {
  await route.fulfill({ response: await route.fetch(), status: 500, json: { error: SERVER_ERROR } });
}

/** An init script that makes a reload start without cached data. */
export function clearQueryCache() {
  const cacheKeys = Object.keys(sessionStorage).filter((key) => key.includes('query-cache'));
  cacheKeys.forEach((key) => sessionStorage.removeItem(key));
}

/** Reloads the page twice: with `urlPattern` unanswered, then with a server error. */
export async function captureLoadingAndError(page: Page, urlPattern: string, screenName: string) {
  await page.addInitScript(clearQueryCache);
  await page.route(urlPattern, () => undefined);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, `${screenName}-loading`);

  await page.route(urlPattern, fulfillWithServerError);
  await page.reload();
  await captureWhenVisible(page, "We couldn't load", `${screenName}-error`);
}

export async function captureOffline(page: Page, screenName: string) {
  await page.context().setOffline(true);
  await captureWhenVisible(page, "You're offline", `${screenName}-offline`);
  await page.context().setOffline(false);
}
