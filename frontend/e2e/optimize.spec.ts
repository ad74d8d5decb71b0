import type { Page } from '@playwright/test';
import { liftStop } from './optimize/liftStop';
import { importOrders, orderFile, reopenRoute } from './optimize/orders';
import { waitForRaisedSheet } from './optimize/sheet';
import { expect, test } from './support/app';
import { pressStart } from './support/driving';
import { fillIn, optimize } from './support/routes';

// The stand-in drives straight at 50 km/h, so 0.075° of latitude takes ten minutes.
const START = '42, -93';
const ROAD_CALLS = /\/(matrix|legs)$/;

const THREE = orderFile(
  ['Far', '42.225, -93'],
  ['Near', '42.075, -93'],
  ['Middle', '42.15, -93']
);

function optimizeButton(page: Page) {
  return page.getByTestId('route-editor-optimize');
}

/** The map starts once the sheet is in place. An earlier click would scroll the screen to reach the sheet. */
async function optimizeAndWait(page: Page) {
  await optimize(page);
  await page.getByTestId('map').waitFor();
}

async function optimizeAndList(page: Page) {
  await optimizeAndWait(page);
  await page.getByTestId('map-sheet-toggle').click();
}

async function expectStops(page: Page, stops: Record<string, string>) {
  await expect(page.getByTestId('stop-name')).toHaveText(Object.keys(stops));
  await expect(page.getByTestId('stop-eta')).toHaveText(Object.values(stops));
}

test('5. Priority and windows', { tag: '@acceptance' }, async ({ page }) => {
  const csv = orderFile(
    ['A', '42.075, -93'],
    ['B', '42.15, -93'],
    ['C', '42.225, -93'],
    ['D', '42.3, -93'],
    ['Window', '42.375, -93', '09:00,09:30']
  );
  await importOrders(page, { start: START, depart: '08:30', csv });
  await optimizeAndList(page);
  // In the order entered it would be reached at 09:40.
  const row = page
    .getByTestId(/^optimized-route-stop-/)
    .filter({ hasText: 'Window' });
  await expect(row.getByTestId('stop-eta')).toHaveText(/^09:([0-2]\d|30)$/);
  await expect(page.getByTestId('optimized-route-punctuality')).toHaveText(
    'All on time'
  );
});

test('6. Long route', { tag: '@acceptance' }, async ({ page }) => {
  await importOrders(page, {
    start: '55, 100',
    csv: orderFile(
      ['Anadyr', '64, 178'],
      ['Fairbanks', '64, -148'],
      ['Mexico City', '19, -99']
    ),
  });
  await optimizeButton(page).click();
  await expect(page.getByTestId('optimize-failure')).toContainText(
    /the limit is (10,000 km|6,214 mi)\. Split it/
  );
  await reopenRoute(page);
  // A draft opens in the editor.
  await optimizeButton(page).click();
  await page.getByTestId('optimize-split').click();
  await expect(page.getByTestId('optimized-route')).toContainText('(1 of 2)');
});

test('7. Manual reorder', { tag: '@acceptance' }, async ({ page }) => {
  await importOrders(page, { start: START, csv: THREE });
  await optimizeAndList(page);
  await expectStops(page, { Near: '08:10', Middle: '08:25', Far: '08:40' });

  await page.route(ROAD_CALLS, (route) => route.abort());
  await liftStop(page, 3, 1);
  await page.mouse.up();
  await expectStops(page, { Far: '08:30', Near: '08:55', Middle: '09:10' });
  await expect(page.getByTestId('optimized-route-move-cost')).toContainText(
    '+30 min driving'
  );
  await expect(
    page.frameLocator('[data-testid=map]').getByLabel('Stop 1, Far')
  ).toBeAttached();
  await expect(page.getByTestId('optimized-route-start')).toBeEnabled();

  await page.getByTestId('optimized-route-undo').click();
  await expectStops(page, { Near: '08:10', Middle: '08:25', Far: '08:40' });
});

test('Optimize can be cancelled, and retried after a lost connection', async ({
  page,
}) => {
  await page.route(ROAD_CALLS, () => undefined);
  await importOrders(page, { start: START, csv: THREE });
  await optimizeButton(page).click();
  await expect(page.getByTestId('optimize-step')).toHaveText(
    'Measuring the roads'
  );
  await page.getByTestId('optimize-cancel').click();
  await expect(optimizeButton(page)).toBeEnabled();

  await page.unroute(ROAD_CALLS);
  await page.route(ROAD_CALLS, (route) => route.abort());
  await optimizeButton(page).click();
  await expect(page.getByTestId('optimize-failure')).toContainText(
    'Needs connection',
    { timeout: 20_000 }
  );
  await page.unroute(ROAD_CALLS);
  await page.getByTestId('optimize-retry').click();
  await expect(page.getByTestId('stop-name').first()).toHaveText('Near');
});

test('The sheet is where it was after another screen, and the route starts', async ({
  page,
}) => {
  await importOrders(page, { start: START, csv: THREE });
  await optimizeAndWait(page);
  await page.getByTestId('stop-open').first().click();
  await page.getByTestId('map-sheet-toggle').click();
  await waitForRaisedSheet(page);

  await page.getByTestId('stop-edit').click();
  await expect(page.getByTestId('stop-editor-save')).toBeVisible();
  await page.getByTestId('back').filter({ visible: true }).click();
  await page.getByTestId('map-sheet-toggle').hover();
  await waitForRaisedSheet(page);

  await pressStart(page);
  await expect(page).toHaveURL(/\/run$/);
});

test('A result is dropped when the route changed meanwhile', async ({
  page,
}) => {
  let answer;
  const isAnswered = new Promise((resolve) => (answer = resolve));
  await page.route(ROAD_CALLS, (route) =>
    isAnswered.then(() => route.continue())
  );
  await importOrders(page, { start: START, csv: THREE });
  await optimizeButton(page).click();
  await expect(page.getByTestId('optimize-step')).toBeVisible();
  await fillIn(page, 'route-editor-depart', '09:00');
  answer();
  await expect(page.getByTestId('optimize-failure')).toContainText(
    'The route changed meanwhile'
  );
  await page.getByTestId('optimize-retry').click();
  await expect(page.getByTestId('stop-eta').first()).toHaveText('09:10');
});
