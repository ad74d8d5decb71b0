import { expect, type Page } from '@playwright/test';
import { newRoute } from '../support/routes';

export interface OrderDay {
  url?: string;
  name?: string;
  date?: string;
  depart?: string;
  start: string;
  isRoundTrip?: boolean;
  csv: string;
}

export type Order = [name: string, place: string, window?: string];

/** Five minutes at each stop. */
export function orderFile(...orders: Order[]): string {
  const rows = orders.map(
    ([name, place, window = ',']) => `${name},"${place}",${window},5`
  );
  return ['Name,Address,Window start,Window end,Service minutes', ...rows].join(
    '\n'
  );
}

/** From a fresh start to the editor, with the file's stops in it. */
export async function importOrders(
  page: Page,
  { csv, isRoundTrip, ...route }: OrderDay
): Promise<void> {
  await newRoute(page, route);
  if (isRoundTrip) await page.getByTestId('route-editor-return').click();
  await page.getByTestId('route-editor-import').click();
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
  await expect(page.getByTestId('route-editor-optimize')).toBeEnabled({
    timeout: 30_000,
  });
}

/** Reloads the app, and opens its only route from the list. */
export async function reopenRoute(page: Page): Promise<void> {
  await page.goto(new URL('/', page.url()).href);
  await page.getByTestId(/^routes-list-route-/).click();
}
