import { importOrders, orderFile } from './optimize/orders';
import { expect, test } from './support/app';
import { optimize } from './support/routes';

test('A stop that no road reaches is named, and the rest is optimized without it', async ({
  page,
}) => {
  await page.route(/\/matrix$/, async (route) => {
    const response = await route.fetch();
    const { coordinates } = route.request().postDataJSON();
    const problems = coordinates.flatMap(({ lat }, index) => {
      const reason = { 42.15: 'cut_off', 42.3: 'off_map' }[lat];
      return reason ? { index, reason } : [];
    });
    await route.fulfill({
      response,
      json: { ...(await response.json()), problems },
    });
  });
  await importOrders(page, {
    start: '42, -93',
    csv: orderFile(
      ['Near', '42.075, -93'],
      ['Island', '42.15, -93'],
      ['Abroad', '42.3, -93']
    ),
  });
  const failure = page.getByTestId('optimize-failure');
  for (const cause of [
    'Island: No road for this vehicle',
    'Abroad: Outside the map',
  ]) {
    await page.getByTestId('route-editor-optimize').click();
    await expect(failure).toContainText(cause);
    await page.getByTestId('optimize-fix').click();
    await page.getByTestId('stop-editor-remove').click();
    await page.getByTestId('prompt-confirm').click();
  }
  await optimize(page);
  await expect(page.getByTestId('stop-name')).toHaveText(['Near']);
});

test('A long haul is offered rests and opening hours, and is divided by day', async ({
  page,
}) => {
  // Twelve hours at the stand-in's 50 km/h, and then one more.
  await importOrders(page, {
    start: '48, 10',
    depart: '06:00',
    csv: orderFile(
      ['Hamburg', '53.39592, 10'],
      ['Neumünster', '53.84558, 10', '08:00,20:00']
    ),
  });
  await page.getByTestId('route-editor-vehicle-truck').click();
  await optimize(page);
  await page.getByTestId('optimized-route-rests-action').click();
  await page.getByTestId('vehicle-editor-hours-eu').click();
  await page.getByTestId('vehicle-editor-save').click();
  await optimize(page);

  await page.getByTestId('map-sheet-toggle').click();
  await expect(page.getByTestId('optimized-route-break').first()).toContainText(
    '10:30–11:15'
  );
  await expect(page.getByTestId('optimized-route-daily')).toContainText(
    '15:45–02:45'
  );
  await expect(page.getByTestId('optimized-route-day')).toHaveText([
    'Tue 2 Mar',
    'Wed 3 Mar',
  ]);
  await expect(page.getByTestId('stop-eta')).toHaveText(['05:45', '06:50']);
  await expect(page.getByTestId('optimized-route-punctuality')).toHaveText(
    '1 late'
  );

  await page.getByTestId('optimized-route-opening-hours-action').click();
  await expect(page.getByTestId('stop-eta')).toHaveText(['05:45', '08:00']);
  await expect(page.getByTestId('optimized-route-punctuality')).toHaveText(
    'All on time'
  );
});
