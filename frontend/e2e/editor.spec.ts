import { expect, test } from './support/app';
import { fillIn, newRoute, optimize, pasteStops } from './support/routes';

const STOPS = ['1 Alder Way', '2 Birch Lane', '3 Cedar Court'];
const cards = (page) => page.getByTestId(/^routes-list-route-/);

async function dragBy(page, target, dx, dy, lifted?) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await lifted?.waitFor();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 12 });
  await page.evaluate(
    () =>
      new Promise((done) =>
        requestAnimationFrame(() => requestAnimationFrame(done))
      )
  );
  await page.mouse.up();
}

test(
  '1. a fresh install shows the empty prompt and no sample data',
  { tag: '@acceptance' },
  async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Create your first route')).toBeVisible();
    await expect(cards(page)).toHaveCount(0);

    await page.getByTestId('routes-list-first').click();
    await expect(page.getByTestId('route-editor-count')).toHaveText('0 stops');
    await page.getByTestId('back').click();
    await expect(page.getByText('Create your first route')).toBeVisible();
  }
);

test(
  '4. an address that was not found disables Optimize and is highlighted',
  { tag: '@acceptance' },
  async ({ page }) => {
    const found = Array.from({ length: 40 }, (_, n) => `${n + 1} Alder Way`);
    await newRoute(page);
    await pasteStops(page, found.toSpliced(30, 0, '9 Nowhere Lane'));
    await expect(page.getByTestId('route-editor-blocker')).toContainText(
      '1 address was not found'
    );
    const button = page.getByTestId('route-editor-optimize');
    await expect(button).toBeDisabled();

    await button.click({ force: true });
    const highlighted = page.getByTestId('visit-highlighted');
    await expect(highlighted).toBeInViewport({ ratio: 1 });
    await expect(highlighted).toContainText('9 Nowhere Lane');
    await expect(highlighted).toContainText('Not found');
    await expect(page).toHaveURL(/\/edit$/);
  }
);

test('every field and a dragged order outlive a reload', async ({ page }) => {
  await newRoute(page, { name: 'Harbour round', depart: '07:45' });
  await fillIn(page, 'route-editor-end', '5 Garage Street');
  await page.getByTestId('route-editor-vehicle-van').click();
  await page.getByTestId('route-editor-goal-drive-less').click();
  await pasteStops(page, STOPS);
  await expect(page.getByTestId('route-editor-optimize')).toBeEnabled();

  await page.getByText('Any order will do').scrollIntoViewIfNeeded();
  const third = page.getByTestId('stop-handle').nth(2);
  await dragBy(page, third, 0, -164, page.getByTestId('stop-lifted'));
  const order = [STOPS[2], STOPS[0], STOPS[1]];
  await expect(page.getByTestId('visit-name')).toHaveText(order);

  await page.reload();
  await expect(page.getByTestId('visit-name')).toHaveText(order);
  for (const [field, value] of Object.entries({
    name: 'Harbour round',
    date: '2027-03-02',
    depart: '07:45',
    start: '1 Depot Road',
    end: '5 Garage Street',
  }))
    await expect(page.getByTestId(`route-editor-${field}`)).toHaveValue(value);
  await expect(page.getByTestId('route-editor-vehicle-van')).toBeChecked();
  await expect(page.getByTestId('route-editor-goal-drive-less')).toBeChecked();
});

test('text still being typed is kept by Optimize and by leaving', async ({
  page,
}) => {
  await newRoute(page);
  await pasteStops(page, STOPS);
  await page.getByTestId('route-editor-depart').fill('2599');
  await page.getByTestId('route-editor-optimize').click();
  await expect(page.getByText('Enter a time from 00:00')).toBeInViewport();
  await page.getByTestId('route-editor-depart').fill('0915');
  await optimize(page);

  await page.getByTestId('optimized-route-edit').click();
  await expect(page.getByTestId('route-editor-depart')).toHaveValue('09:15');
  await expect(page.getByTestId('route-editor-result')).toBeVisible();
  await page.getByTestId('route-editor-name').fill('Late shift');
  await page.goBack();
  await expect(cards(page)).toHaveText(
    /^Late shiftTue 2 Mar · 3 stops · [\d.,]+ kmOptimized$/
  );
});

test('the user’s own order is timed again after a note is edited', async ({
  page,
}) => {
  const zigzag = ['42.34, -93.3', '42.31, -93.3', '42.33, -93.3'];
  const rows = page.getByTestId(/^optimized-route-stop-/);
  await newRoute(page, { start: '42.3, -93.3' });
  await pasteStops(page, zigzag);
  await page.getByTestId('route-editor-keep-order').click();
  await page.getByTestId('optimized-route-edit').click();

  await page.getByTestId('route-editor-find').click();
  await page.getByTestId('route-editor-search').fill('42.31');
  await page.getByTestId('visit-name').click();
  await page.getByTestId('stop-editor-note').fill('Side door');
  await page.getByTestId('stop-editor-save').click();
  await page.getByTestId('route-editor-keep-order').click();
  await expect(rows).toHaveText([/42\.34/, /42\.31/, /42\.33/]);
});

test('a swipe deletes a route, after a question', async ({ page }) => {
  await newRoute(page, { name: 'Mistake' });
  await page.getByTestId('back').click();
  await page.getByRole('button', { name: 'Delete Mistake' }).click();
  await page.getByTestId('prompt-cancel').click();

  await dragBy(page, cards(page), -130, 0);
  await page.getByTestId(/^routes-list-delete-/).click();
  await page.getByTestId('prompt-confirm').click();
  await expect(page.getByText('Create your first route')).toBeVisible();
});

test('the start comes from the device, or is typed when that is refused', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await newRoute(page, { start: '' });
  await page.getByTestId('route-editor-locate').click();
  await expect(page.getByText('Type the start address')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 39.29, longitude: -76.61 });
  await page.getByTestId('route-editor-locate').click();
  await expect(page.getByTestId('route-editor-start')).toHaveValue(
    '39.29000, -76.61000'
  );
});
