import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { deliver, DEPOT, optimizeAndStart, takePhoto } from './support/driving';
import { newRoute } from './support/routes';

const shown = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

test('a day is typed in, driven, printed, exported and carried on', async ({
  page,
  context,
}) => {
  await context.route('https://waze.com/**', (route) =>
    route.fulfill({ body: '' })
  );
  await newRoute(page, { start: DEPOT });
  await page.getByTestId('route-editor-add').click();
  await page.getByTestId('stop-editor-address').fill('42.33, -93.31');
  await page.getByTestId('stop-editor-label').fill('=<b>Ada</b>');
  await page.getByTestId('stop-editor-another').click();
  await expect(page.getByTestId('stop-editor-label')).toHaveValue('');
  await page.getByTestId('stop-editor-address').fill('42.35, -93.31');
  await page.getByTestId('stop-editor-label').fill('Bo');
  await page.getByTestId('stop-editor-save').click();
  await optimizeAndStart(page);

  await test.step('a navigation app is chosen once', async () => {
    await page.getByTestId('route-run-navigate').click();
    await page.getByTestId('navigation-remember').click();
    const first = context.waitForEvent('page');
    await page.getByTestId('navigation-app-waze').click();
    await (await first).close();
    await deliver(page, takePhoto);
    const second = context.waitForEvent('page');
    await page.getByTestId('route-run-navigate').click();
    await expect(await second).toHaveURL(/waze\.com.*42\.35/);
    await (await second).close();
  });
  await page.getByTestId('route-run-skip').click();
  // By key, since the sheet is sliding to its new height.
  await page.getByTestId('route-run-report').press('Enter');
  await expect(page.getByTestId('repeat-left')).toBeVisible();

  await test.step('the printout has the proof, and text as text', async () => {
    await shown(page, 'share-route').click();
    await shown(page, 'print-route').click();
    const printout = page.frameLocator('#printout');
    await expect(printout.locator('tbody')).toContainText('=<b>Ada</b>');
    await expect(printout.getByAltText('Photo')).toHaveAttribute(
      'src',
      /^data:image\/jpeg/
    );
  });

  await test.step('the skipped stop goes into a new route', async () => {
    await page.getByTestId('repeat-left').click();
    await expect(shown(page, 'visit-name')).toHaveText(['42.35, -93.31']);
    await expect(shown(page, 'route-editor-optimize')).toBeEnabled();
    await shown(page, 'back').click();
  });

  await test.step('the next route offers the same start', async () => {
    await page.getByTestId('routes-list-new').click();
    await page.getByTestId('route-editor-start-last-used').click();
    await expect(page.getByTestId('route-editor-start')).toHaveValue(DEPOT);
    await shown(page, 'back').click();
  });

  await test.step('the export has a row for each stop', async () => {
    await page.getByTestId('tab-settings').click();
    const download = page.waitForEvent('download');
    await page.getByTestId('export-history').click();
    const csv = readFileSync(await (await download).path(), 'utf8');
    expect(csv.trimEnd().split('\r\n').slice(1)).toEqual([
      expect.stringMatching(/'=<b>Ada<\/b>.*delivered/i),
      expect.stringMatching(/Bo.*skipped/i),
    ]);
  });
});
