import { expect } from './app';

export async function fillIn(page, testId, text) {
  await page.getByTestId(testId).fill(text);
  await page.getByTestId(testId).blur();
}

/** From a fresh start to the editor of a new route. */
export async function newRoute(
  page,
  {
    url = '/',
    name = '',
    date = '2027-03-02',
    depart = '08:00',
    start = '1 Depot Road',
  } = {}
) {
  await page.goto(url);
  await page.getByTestId('routes-list-new').click();
  if (name) await fillIn(page, 'route-editor-name', name);
  await fillIn(page, 'route-editor-date', date);
  await fillIn(page, 'route-editor-depart', depart);
  if (start) await fillIn(page, 'route-editor-start', start);
}

/** From the editor and back to it. */
export async function pasteStops(page, lines) {
  await page.getByTestId('route-editor-import').click();
  await page.getByTestId('stop-import-source-paste').click();
  await page.getByTestId('stop-import-text').fill(lines.join('\n'));
  await page.getByTestId('stop-import-continue').click();
  await page.getByTestId('stop-import-add').click();
  await page.waitForURL(/\/edit$/);
  await expect(page.getByTestId('route-editor-import')).toBeVisible();
}

export async function optimize(page) {
  await page.getByTestId('route-editor-optimize').click();
  await page.waitForURL(/\/optimized$/);
  // The map starts once the sheet is in place, and a click before that can scroll the screen.
  await page.getByTestId('map').waitFor();
}
