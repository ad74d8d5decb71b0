import { expect, test } from './support/app';
import { newRoute, optimize, pasteStops } from './support/routes';

const STOPS = ['42.31, -93.3', '42.32, -93.3', '42.34, -93.3'];

async function optimizedRoute(page) {
  await newRoute(page, { start: '42.3, -93.3' });
  await pasteStops(page, STOPS);
  await optimize(page);
  return page.url().replace(/\/optimized$/, '');
}

test('a stop is checked, saved once, kept whole and removed', async ({
  page,
}) => {
  const field = (name) => page.getByTestId(`stop-editor-${name}`);
  await newRoute(page);
  await page.getByTestId('route-editor-add').click();
  await field('window-start').fill('1000');
  await field('window-end').fill('930');
  await field('service').fill('241');
  await field('save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an address.',
    /The end must be after the start/,
    'Enter whole minutes from 0 to 240.',
  ]);

  await field('address').fill('12 Mill Lane Apt 4');
  await field('address-suggestion-0').click();
  await field('label').fill('Bakery');
  await field('window-next-day').click();
  await field('service').fill('240');
  await field('priority-high').click();
  await field('tag').fill('cold,');
  await field('tag').fill('fragile');
  await page.getByTestId('stop-editor').getByTestId('back').click();
  await page.getByTestId('prompt-cancel').click();
  await field('save').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(page.getByTestId('route-editor-count')).toHaveText('1 stop');

  // Going back changes the address a moment after the screen.
  await page.waitForURL(/\/edit$/);
  await page.reload();
  await page.getByTestId(/^route-editor-stop-/).click();
  await expect(field('address')).toHaveValue(/Apt 4/);
  await expect(field('window-end')).toHaveValue('09:30');
  await expect(field('window-next-day')).toBeChecked();
  await expect(field('service')).toHaveValue('240');
  await expect(field('priority-high')).toBeChecked();
  await expect(field('tag-cold')).toBeVisible();
  await expect(field('tag-fragile')).toBeVisible();
  await field('remove').click();
  await expect(page.getByTestId('prompt-confirm')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('prompt-confirm')).toBeHidden();
  await field('remove').click();
  await page.getByTestId('prompt-confirm').click();
  await expect(page.getByTestId('route-editor-add')).toBeVisible();
  await expect(page.getByTestId(/^route-editor-stop-/)).toHaveCount(0);
});

test('a stop added to an optimized route goes in at its best place', async ({
  page,
}) => {
  await page.goto(`${await optimizedRoute(page)}/edit`);
  await page.getByTestId('route-editor-add').click();
  await page.getByTestId('stop-editor-address').fill('42.33, -93.3');
  await page.getByTestId('stop-editor-save').click();
  await page.getByTestId('stop-editor-insert').click();
  await page.waitForURL(/\/optimized$/);
  await expect(page.getByTestId(/^optimized-route-stop-/)).toHaveText([
    /42\.31/,
    /42\.32/,
    /42\.33/,
    /42\.34/,
  ]);
});

test('a new limit, typed in feet, returns the vehicle’s route to draft', async ({
  page,
}) => {
  await optimizedRoute(page);
  await page.goto('/settings');
  await page.getByTestId('settings-units-mi').click();
  await page.getByTestId('settings-vehicle-car').click();
  await page.getByTestId('vehicle-editor-height').fill('12');
  await page.getByTestId('vehicle-editor-height-inches').fill('6');
  await expect(page.getByTestId('vehicle-editor-undone')).toContainText(
    '1 optimized route'
  );
  await page.getByTestId('vehicle-editor-save').click();
  await expect(page.getByTestId('settings-vehicle-car')).toContainText(
    '12 ft 6 in'
  );
  await page.getByTestId('settings-units-km').click();
  await expect(page.getByTestId('settings-vehicle-car')).toContainText(
    '3.81 m'
  );

  await page.goto('/');
  await page.getByTestId(/^routes-list-route-/).click();
  await page.waitForURL(/\/edit$/);
  await expect(page.getByTestId('route-editor-result')).toBeHidden();
});

test('the server is tested with its token, and both are kept', async ({
  page,
  baseURL,
}) => {
  const url = `${baseURL}/fleet`;
  await page.route(`${url}/status`, (route) =>
    route.request().headers().authorization === 'Bearer right'
      ? route.fulfill({ json: { region: { name: 'Porto' } } })
      : route.fulfill({ status: 401, json: { message: 'Wrong token.' } })
  );
  const result = page.getByTestId('settings-connection');
  await page.goto('/settings');
  await page.getByTestId('settings-server-url').fill(url);
  await page.getByTestId('settings-server-test').click();
  await expect(result).toContainText('Wrong token.');
  await page.getByTestId('settings-server-token').fill('right');
  await page.getByTestId('settings-server-test').click();
  await expect(result).toContainText('This server covers Porto.');

  await page.reload();
  await expect(page.getByTestId('settings-server-url')).toHaveValue(url);
  await expect(page.getByTestId('settings-server-token')).toHaveValue('right');
});

test.describe('on an American device', () => {
  test.use({ locale: 'en-US' });

  test('the app starts with miles and the 12-hour clock', async ({ page }) => {
    await newRoute(page);
    await page.getByTestId('route-editor-depart').clear();
    await page.keyboard.type('1:30', { delay: 50 });
    await page.getByTestId('route-editor-depart-half').click();
    await page.getByTestId('back').click();
    await page.getByTestId('tab-settings').click();
    await expect(page.getByTestId('settings-units-mi')).toBeChecked();
    await page.getByTestId('settings-clock-24h').click();
    await page.getByTestId('tab-routes').click();
    await page.getByTestId(/^routes-list-route-/).click();
    await expect(page.getByTestId('route-editor-depart')).toHaveValue('13:30');
  });
});
