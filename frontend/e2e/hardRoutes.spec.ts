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
