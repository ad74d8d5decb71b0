import { expect, test } from './support/app';
import {
  deliver,
  drawStroke,
  expectStop,
  photoFileSizes,
  sign,
  startRoute,
  takePhoto,
} from './support/driving';

// Due north of the depot, 3.3 and 5.6 km from it.
const STOPS = ['42.33, -93.31', '42.35, -93.31'];

test('8. navigation handoff @acceptance', async ({ page, context }) => {
  await context.route('https://waze.com/**', (route) =>
    route.fulfill({ body: '' })
  );
  await startRoute(page, STOPS.slice(0, 1));
  await page.getByTestId('route-run-navigate').click();
  const [opened] = await Promise.all([
    context.waitForEvent('page'),
    page.getByTestId('navigation-app-waze').click(),
  ]);
  await expect(opened).toHaveURL(
    'https://waze.com/ul?ll=42.33%2C-93.31&navigate=yes'
  );
});

test('9. proof required @acceptance', async ({ page }) => {
  await startRoute(page, STOPS);
  await page.getByTestId('route-run-arrived').click();
  await expect(page.getByTestId('route-run-current')).toContainText(
    'Here since'
  );
  await page.getByTestId('route-run-deliver').click();
  await test.step('a dot, and a signature that is not accepted', async () => {
    await page.getByTestId('proof-sign').click();
    await page.locator('[data-testid=signature-pad][aria-busy=false]').click();
    await expect(page.getByText('too little for a signature')).toBeVisible();
    await expect(page.getByTestId('signature-accept')).toBeDisabled();
    await drawStroke(page);
    await expect(page.getByTestId('signature-accept')).toBeEnabled();
    await page.getByTestId('signature').getByTestId('back').click();
  });
  await page.getByTestId('proof-save').click();
  await expect(page.getByTestId('proof-problem')).toContainText(
    'Add a photo, a signature or a comment'
  );
  await sign(page);
  await page.getByTestId('proof-save').click();
  await expectStop(page, 2);
  await expect(page.getByTestId('route-run-stop-1')).toContainText('Delivered');
});

test('10. offline run @acceptance', async ({ page, context }) => {
  await startRoute(page, STOPS);
  await context.setOffline(true);
  await deliver(page, takePhoto);
  await expectStop(page, 2);
  expect((await photoFileSizes(page)).map((size) => size > 0)).toEqual([true]);
});

test('11. analytics @acceptance', async ({ page }) => {
  let km = 0;
  for (const stops of [STOPS, STOPS.slice(0, 1)]) {
    await startRoute(page, stops);
    for (let left = stops.length; left > 0; left--) await deliver(page);
    km += parseFloat(await page.getByTestId('figure-km').innerText());
    await page.getByTestId('route-run-done').click();
  }
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-routes')).toHaveText('2');
  await expect(page.getByTestId('history-delivered')).toHaveText('3');
  const total = parseFloat(await page.getByTestId('history-km').innerText());
  expect(km).toBeGreaterThan(8);
  // Each figure is rounded to a tenth.
  expect(Math.abs(total - km)).toBeLessThan(0.11);
});

test('12. delete @acceptance', async ({ page }) => {
  await startRoute(page, STOPS.slice(0, 1));
  await deliver(page, takePhoto);
  await page.getByTestId('route-run-done').click();
  expect(await photoFileSizes(page)).toHaveLength(1);
  const row = page.getByTestId(/^routes-list-route-/);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 150, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByTestId(/^routes-list-delete-/).click();
  await page.getByTestId('prompt-confirm').click();
  await expect(page.getByText('Create your first route').first()).toBeVisible();
  // Listing a folder as it is deleted throws, which would end a poll.
  await expect(async () => {
    expect(await photoFileSizes(page)).toEqual([]);
  }).toPass({ timeout: 20_000 });
});

test('reopens on the same stop with its half-made proof', async ({ page }) => {
  await startRoute(page, STOPS);
  await deliver(page);
  await page.getByTestId('route-run-deliver').click();
  await page.getByTestId('proof-recipient').fill('Ada');
  await page.getByTestId('proof-capture').getByTestId('back').click();
  await page.getByTestId('route-run-deliver').click();
  await expect(page.getByTestId('proof-recipient')).toHaveValue('Ada');
  await page.getByTestId('proof-comment').fill('Side door');
  await takePhoto(page);
  await sign(page);

  // The app's own address, as when it is opened from its icon.
  await page.goto('/');
  await expect(page.getByTestId('proof-capture')).toContainText('2 · ');
  await expect(page.getByTestId('proof-recipient')).toHaveValue('Ada');
  await expect(page.getByTestId('proof-comment')).toHaveValue('Side door');
  await expect(page.getByTestId('proof-photo')).toBeVisible();
  await page.getByLabel('Change the signature').click();
  await expect(page.getByTestId('signature-pad')).toHaveAttribute(
    'aria-busy',
    'false'
  );
  // Save takes Accept's place, and must not get the second half of a double tap.
  await page.getByTestId('signature-accept').dblclick({ delay: 40 });
  await page.getByTestId('proof-save').click();
  await expect(page.getByTestId('route-run-progress')).toHaveText('2/2');
});
