import { expect, test } from './support/app';
import {
  deliver,
  DEPOT,
  expectStop,
  optimizeAndStart,
  startRoute,
  takePhoto,
} from './support/driving';
import { fillIn, newRoute, optimize, pasteStops } from './support/routes';

// In a line, due north of the depot.
const STOPS = [
  '42.32, -93.31',
  '42.34, -93.31',
  '42.36, -93.31',
  '42.38, -93.31',
];

function rows(page) {
  return page.getByTestId(/^route-run-stop-[\d+]+$/);
}

test('a stop added on the way takes its best place and the next number', async ({
  page,
}) => {
  await startRoute(page, STOPS);
  await deliver(page);
  await page.getByTestId('route-run-add-stop').click();
  await fillIn(page, 'stop-editor-address', '42.35, -93.31');
  await page.getByTestId('stop-editor-save').click();
  await expectStop(page, 2);
  await expect(rows(page)).toHaveText([
    /^542.35.*\d:\d\d/,
    /^342.36/,
    /^442.38/,
    /^142.32/,
  ]);
  await expect(page.getByTestId('route-run-progress')).toHaveText('1/5');
});

test('the rest is re-optimized from where the phone is, and keeps its numbers', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 42.4, longitude: -93.31 });
  await startRoute(page, STOPS);
  await page.getByTestId('route-run-skip').click();
  await expectStop(page, 2);
  await page.getByTestId('route-run-reoptimize').click();
  await expect(page.getByTestId('prompt')).toContainText(
    /2 of 3 stops would move.*less driving/s
  );
  await page.getByTestId('prompt-confirm').click();
  await expectStop(page, 4);
  await expect(rows(page)).toHaveText([/^3/, /^2/, /^1.*Skipped/]);
});

test('finishing early skips the rest, can be undone, and shows in History', async ({
  page,
}) => {
  await newRoute(page, { start: DEPOT });
  await pasteStops(page, STOPS.slice(0, 2));
  await page.getByTestId('route-editor-add').click();
  await fillIn(page, 'stop-editor-address', STOPS[2]);
  await page.getByTestId('stop-editor-tag').fill('fragile');
  await page.getByTestId('stop-editor-tag').press('Enter');
  await page.getByTestId('stop-editor-save').click();
  await optimizeAndStart(page);
  await page.getByTestId('route-run-fail').click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await page.getByTestId('fail-confirm').click();
  async function finishEarly() {
    await expectStop(page, 2);
    await page.getByTestId('route-run-finish').click();
    await page.getByTestId('prompt-confirm').click();
    await expect(rows(page)).toHaveText([/Skipped/, /Skipped/, /Closed/]);
  }
  await finishEarly();
  await page.getByTestId('route-run-undo').click();
  await finishEarly();
  await page.getByTestId('route-run-done').click();

  await startRoute(page, STOPS.slice(0, 1));
  await deliver(page);
  await page.getByTestId('route-run-done').click();
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-routes')).toHaveText('2');
  await page.getByTestId('history-tag').click();
  await page.getByTestId('history-tag-query').fill('fragle');
  await page.getByTestId('history-tags').getByText('fragile').click();
  await expect(page.getByTestId('history-routes')).toHaveText('1');
  await expect(page.getByTestId('history-delivered')).toHaveText('0');
  await expect(page.getByTestId('history-failed')).toHaveText('1');
  await page.getByTestId('history-period-dates').click();
  await fillIn(page, 'history-from', '2020-01-01');
  await fillIn(page, 'history-to', '2020-01-31');
  await page.getByText('Show all routes').click();
  await expect(page.getByTestId('history-routes')).toHaveText('2');
});

test('a truck driver is told once that other apps do not know the limits', async ({
  page,
}) => {
  await newRoute(page, { start: DEPOT });
  await page.getByTestId('route-editor-vehicle-truck').click();
  await pasteStops(page, STOPS.slice(0, 1));
  await optimizeAndStart(page);
  await page.getByTestId('route-run-navigate').click();
  await expect(page.getByTestId('prompt')).toContainText(
    'do not know your height or weight'
  );
  await page.getByTestId('prompt-confirm').click();
  await expect(page.getByTestId('navigation-app-waze')).toBeVisible();
  await page.reload();
  await page.getByTestId('route-run-navigate').click();
  await expect(page.getByTestId('navigation-app-waze')).toBeVisible();
});

test('a route of a past day is moved to today, and can be put back', async ({
  page,
}) => {
  await newRoute(page, { start: DEPOT, date: '2020-03-02' });
  await pasteStops(page, STOPS.slice(0, 2));
  await optimize(page);
  await page.getByTestId('optimized-route-start').click();
  await page.getByTestId('start-today').click();
  await page.getByTestId('route-run-put-back').click();
  await page.getByTestId('optimized-route-start').click();
  await expectStop(page, 1);
});

test('a parcel fails alone with its photo, is tried again, and is found in History', async ({
  page,
  context,
}) => {
  await startRoute(page, [STOPS[0], STOPS[0]]);
  await context.setOffline(true);
  await deliver(page, async () => {
    await page.getByTestId('proof-parcel-2').click();
    await page.getByTestId('proof-comment').fill('In the porch');
  });
  await page.getByTestId('route-run-deliver').click();
  await takePhoto(page);
  await page.getByTestId('proof-capture').getByTestId('back').click();
  await page.getByTestId('route-run-fail').click();
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await page.getByTestId('fail-confirm').click();
  await page.getByTestId('route-run-stop-2').click();
  await page.getByTestId('route-run-retry').click();
  await deliver(page);
  await page.getByTestId('route-run-done').click();
  await page.getByTestId('tab-history').click();
  await page.getByTestId('history-search').fill('42.32');
  await expect(page.getByTestId('history-stop')).toHaveCount(2);
  await page.getByTestId('history-stop').last().click();
  const record = page.getByTestId('route-detail-stop-2');
  await expect(record).toContainText(
    /Failed.*Damaged.*Planned.*Delivered.*At the door/
  );
  await expect(record.getByTestId('proof-photo')).toBeVisible();
});
