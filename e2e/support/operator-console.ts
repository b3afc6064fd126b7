import type { Page } from '@playwright/test';
import type { TestApi } from '@reach/test-support/test-api';

const OPERATOR_EMAIL = 'operator@example.com';

/** Completes the email step of a server-rendered page, and types the code. */
export async function enterEmailCode(page: Page, api: TestApi, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await api.readSignInCode(email));
}

/** An address gets five codes an hour, so one test file can sign in five times. */
export async function signInAsOperator(page: Page, api: TestApi) {
  await page.goto(`${api.apiUrl}/operator`);
  await enterEmailCode(page, api, OPERATOR_EMAIL);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Reports', exact: true }).waitFor();
}

export async function openSection(page: Page, name: string) {
  await page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click();
}

/** Presses the button called `name`, then the same button in its confirmation dialog, and waits for the next page. */
export async function confirmAction(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
  await Promise.all([page.waitForEvent('load'), page.getByRole('dialog').getByRole('button', { name }).click()]);
}
