import { importOrders, orderFile } from './optimize/orders';
import { expect, test } from './support/app';
import { optimize } from './support/routes';

test('A day that is too much for one car is shared, adjusted and made one list again', async ({
  page,
}) => {
  await importOrders(page, {
    name: 'Tuesday',
    start: '52.5, 13.4',
    csv: orderFile(
      ['Baker', '52.7, 13.4', ',08:45'],
      ['Florist', '52.71, 13.4'],
      ['Grocer', '52.3, 13.4', ',08:45']
    ),
  });
  await optimize(page);
  await expect(page.getByTestId('share-offer')).toContainText(
    '2 like this one'
  );
  await page.getByTestId('share-offer-action').click();
  await page.getByTestId('stop-sharing-share').click();
  await expect(page.getByTestId('fleet-totals')).toHaveText(
    '2 routes · 3 stops · 45.6 km'
  );
  await expect(page.getByTestId('fleet')).not.toContainText('late');

  await page.getByTestId('fleet-find').click();
  await page.getByTestId('find-stop').fill('flor');
  await page.getByTestId('find-stop-match').click();
  await page.getByTestId('fleet-move').click();
  await page.getByTestId('fleet-taker').click();
  const totals = '2 routes · 3 stops · 90.1 km';
  await expect(page.getByTestId('fleet-totals')).toHaveText(totals);
  await page.reload();
  await expect(page.getByTestId('fleet-totals')).toHaveText(totals);

  await page.getByTestId('fleet-merge').click();
  await page.getByTestId('prompt-confirm').click();
  await expect(page.getByTestId('route-editor-count')).toHaveText('3 stops');
  await page.getByTestId('back').click();
  await expect(page.getByTestId(/^routes-list-route-/)).toHaveCount(1);
});
