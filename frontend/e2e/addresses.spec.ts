import { expect, test } from './support/app';
import { newRoute, pasteStops } from './support/routes';

test('one review picks, retypes, pins and removes, and corrections are remembered', async ({
  page,
}) => {
  const part = (id) => page.getByTestId(`address-review-${id}`);
  await newRoute(page);
  await pasteStops(page, [
    '1 Ambiguous Road',
    '2 Nowhere Road',
    '3 Nowhere Road',
    '4 Nowhere Road',
    '5 Oak Street',
  ]);
  await expect(page.getByTestId('address-notices-attention')).toContainText(
    '4 stops need attention'
  );
  await page.getByTestId('address-notices-review').click();

  await part('suggestion-1').click();
  await expect(part('address')).toHaveText('2 Nowhere Road');
  await part('retype').click();
  await part('field').fill('2 Elm Road');
  await part('look-up').click();
  await expect(part('address')).toHaveText('3 Nowhere Road');
  await part('pin').click();
  const map = page.getByTestId('pin-editor').getByTestId('map');
  await expect(map.contentFrame().locator('.picker')).toBeAttached();
  await expect(page.getByTestId('pin-editor-save')).toBeDisabled();
  await map.click({ position: { x: 80, y: 120 } });
  await page.getByTestId('pin-editor-save').click();
  await expect(part('address')).toHaveText('4 Nowhere Road');
  await part('remove').click();
  await page.getByTestId('prompt-confirm').click();
  await part('finish').click();
  await expect(page.getByTestId('route-editor-optimize')).toBeEnabled();

  await newRoute(page);
  await pasteStops(page, ['1 Ambiguous Road', '2 Nowhere Road']);
  const badges = page.getByTestId('visit-problem');
  await expect(badges).toHaveText(['Corrected pin', 'Corrected to 2 Elm Road']);
  await badges.first().click();
  await page.getByTestId('stop-editor-undo-correction').click();
  await expect(page.getByTestId('stop-editor-match-1')).toBeVisible();

  await page.goto('/settings');
  await page.getByTestId('settings-corrections').click();
  await page.getByTestId('settings-forget-correction').first().click();
  await page.getByTestId('prompt-confirm').click();
  await expect(page.getByTestId('settings-correction')).toHaveText([
    /^3 Nowhere Road/,
  ]);
});

test('stops added offline wait for a connection, also across a restart', async ({
  page,
}) => {
  await page.route('**/geocode/**', (call) => call.abort());
  await newRoute(page);
  await pasteStops(
    page,
    Array.from({ length: 30 }, (_, n) => `${n + 1} Oak Street`)
  );
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 1500);
  await expect(page.getByTestId('address-notices-retry')).toBeInViewport();
  await page.reload();
  await expect(page.getByTestId('address-notices-offline')).toContainText(
    'Needs connection'
  );
  await expect(page.getByTestId('route-editor-optimize')).toBeDisabled();

  await page.unrouteAll();
  await page.getByTestId('address-notices-retry').click();
  await expect(page.getByTestId('route-editor-optimize')).toBeEnabled();
});
