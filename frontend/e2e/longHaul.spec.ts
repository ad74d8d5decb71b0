import { liftStop } from './optimize/liftStop';
import { waitForRaisedSheet } from './optimize/sheet';
import { importOrders, orderFile } from './optimize/orders';
import { expect, test } from './support/app';
import { pressStart } from './support/driving';
import { optimize } from './support/routes';

// The stand-in drives straight at 50 km/h.

test.use({ timezoneId: 'Asia/Tokyo' });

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
  await expect(page.getByTestId('optimized-route-finish')).toHaveText(
    'Wed 3 Mar 06:55'
  );
  await page.getByTestId('map').waitFor();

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

  await page.clock.setSystemTime('2027-03-02T06:00:00+01:00');
  await pressStart(page);
  await expect(page.getByTestId('route-run-current')).toContainText(
    /Break 10:3\d–11:1\d · 45 min/
  );
});

test('A drag past the limit is undone, and clocks change on the way', async ({
  page,
}) => {
  await importOrders(page, {
    start: '41.88, -87.63',
    csv: orderFile(['Detroit', '42.33, -83.05'], ['Lisbon', '38.72, -9.14']),
  });
  await optimize(page);
  await page.getByTestId('map-sheet-toggle').click();
  await expect(page.getByTestId('optimized-route-clocks')).toHaveText([
    'Clocks go forward 1 h',
    'Clocks go forward 5 h',
  ]);
  // Reaching for a row while the sheet still rises would scroll the list under the drag.
  await waitForRaisedSheet(page);
  // So would lifting a row at the lower edge, unless the list is at its end.
  await page
    .getByTestId('optimized-route-list')
    .evaluate((list) => list.scroll({ top: list.scrollHeight }));
  // A flick, which is above the first row before any frame has it over that row.
  await liftStop(page, 2, 1, 1);
  await page.mouse.up();
  await expect(page.getByTestId('optimized-route-move')).toContainText(
    /undone.*would make the route (12,4\d\d km|7,7\d\d mi) long/
  );
  await expect(page.getByTestId('stop-name')).toHaveText(['Detroit', 'Lisbon']);
});

test('The second part of a split follows the first when that ends later', async ({
  page,
}) => {
  await importOrders(page, {
    name: 'Haul',
    start: '65, 20',
    csv: orderFile(
      ['Near', '15, 20', '08:00,09:00'],
      ['Far', '-30, 20', '08:00,09:00']
    ),
  });
  await page.getByTestId('route-editor-optimize').click();
  await expect(page.getByTestId('optimize-failure')).toContainText(/at least/i);
  // No order would fit, so opening hours cannot help.
  await expect(page.getByTestId('optimize-opening-hours')).toBeHidden();
  await page.getByTestId('optimize-split').click();
  await page.getByTestId('map').waitFor();
  await page.getByTestId('optimized-route-opening-hours-action').click();
  const finish = 'Sun 7 Mar 08:05';
  await expect(page.getByTestId('optimized-route-finish')).toHaveText(finish);

  await page.goto('/');
  await page.getByText('Haul (2 of 2)').click();
  await page.getByTestId('map').waitFor();
  const offer = page.getByTestId('optimized-route-follow-on');
  await expect(offer).toContainText(finish);
  await page.getByTestId('optimized-route-follow-on-action').click();
  await expect(offer).toBeHidden();
  await expect(page.getByTestId('optimized-route')).toContainText(
    '1 stop · Sun 7 Mar'
  );
  await page.getByTestId('optimized-route-opening-hours-action').click();
  await expect(page.getByTestId('optimized-route-punctuality')).toHaveText(
    'All on time'
  );
});

test('A later departure removes the wait at the first stop', async ({
  page,
}) => {
  await importOrders(page, {
    start: '42, -93',
    csv: orderFile(['Shop', '42.074, -93', '09:00,10:00']),
  });
  await optimize(page);
  const row = page.getByTestId(/^optimized-route-stop-/);
  await expect(row).toContainText('Wait 50 min');
  await page.getByRole('button', { name: 'Leave at 08:50' }).click();
  await expect(row).not.toContainText('Wait');
  await expect(page.getByTestId('stop-eta')).toHaveText('09:00');
});
