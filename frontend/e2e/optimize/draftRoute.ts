import { expect, type Locator, type Page } from '@playwright/test';

export interface RouteSketch {
  start: string;
  departure?: string;
  returnToStart?: boolean;
  csv: string;
}

export function optimizeButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Optimize', exact: true });
}

/** Makes a route as a user would, and leaves the editor ready to optimize it. */
export async function draftRoute(
  page: Page,
  { start, departure = '08:00', returnToStart = false, csv }: RouteSketch
): Promise<void> {
  await page
    .getByRole('button', { name: /new route|first route/i })
    .first()
    .click();
  await page.getByLabel('Start address').fill(start);
  await page.getByLabel('Departure').fill(departure);
  if (returnToStart) await page.getByLabel('Return to start').click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('stop-import-source-file').click();
  await (
    await chooser
  ).setFiles({
    name: 'orders.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await page.getByTestId('stop-import-continue').click();
  await page.getByTestId('stop-import-add').click();
  await expect(optimizeButton(page)).toBeEnabled({ timeout: 20_000 });
}

/** Reloads the app, and opens its only route from the list. */
export async function reopenRoute(page: Page): Promise<void> {
  await page.goto(new URL('/', page.url()).href);
  await page
    .getByRole('button', { name: /\d+ stops/ })
    .first()
    .click();
}
