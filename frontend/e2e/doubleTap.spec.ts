import { expect, test } from './support/app';
import { newRoute } from './support/routes';

test('a double tap never presses what its first half brought up', async ({
  page,
}) => {
  async function doubleTap(testId) {
    await page.getByTestId(testId).dblclick({ delay: 80 });
    // Time for a second press to show.
    await page.waitForTimeout(500);
  }
  await newRoute(page);
  await page.getByTestId('route-editor-import').click();
  await page.getByTestId('stop-import-source-paste').click();
  await page
    .getByTestId('stop-import-text')
    .fill('1 Ambiguous Road\n2 Ambiguous Road\n3 Oak Street');
  await doubleTap('stop-import-continue');
  await doubleTap('stop-import-add');

  await page.getByTestId('address-notices-review').click();
  await doubleTap('address-review-suggestion-0');
  await expect(page.getByTestId('address-review-address')).toHaveText(
    '2 Ambiguous Road'
  );
  await doubleTap('address-review-suggestion-0');
  await doubleTap('address-review-finish');

  await doubleTap('route-editor-optimize');
  await expect(page.getByTestId('optimized-route-start')).toBeVisible();
  await expect(page).toHaveURL(/\/optimized$/);
});
