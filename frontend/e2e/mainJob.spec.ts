import type { FrameLocator } from '@playwright/test';
import { baltimoreDay, serveBaltimore } from './optimize/baltimore';
import { importOrders, reopenRoute } from './optimize/orders';
import { expect, test } from './support/app';
import { optimize } from './support/routes';

/** Streets are white, which the bare land is not. */
function streetPixels(map: FrameLocator) {
  return map.locator('canvas').evaluateAll((tiles: HTMLCanvasElement[]) =>
    tiles
      .filter((tile) => tile.width > 0)
      .map(
        (tile) =>
          new Uint32Array(
            tile.getContext('2d')!.getImageData(0, 0, tile.width, tile.height)
              .data.buffer
          )
      )
      .reduce(
        (count, pixels) =>
          count + pixels.filter((pixel) => pixel === 0xffffffff).length,
        0
      )
  );
}

test('200 real addresses become a round trip that outlives a reload and the connection', async ({
  page,
}) => {
  test.skip(!process.env.SHARED_DIR);
  test.setTimeout(180_000);
  const server = await serveBaltimore();
  try {
    await importOrders(page, { ...baltimoreDay(200), url: server.url });
    await optimize(page);
    await expect(page.getByTestId('optimized-route-punctuality')).toHaveText(
      'All on time',
      { timeout: 60_000 }
    );
    await expect(page.getByTestId('optimized-route')).toContainText(
      '200 stops'
    );
    await expect(page.getByTestId('optimized-route-savings')).toContainText(
      'Saves'
    );
    await expect(page.getByTestId('optimized-route-conditions')).toHaveText(
      'Typical traffic'
    );
    const map = page.frameLocator('[data-testid=map]');
    await expect(map.locator('.pin')).toHaveCount(201);
    await expect(map.locator('.road')).toHaveAttribute('d', /L/, {
      timeout: 20_000,
    });
    const finish = await page.getByTestId('optimized-route-finish').innerText();
    // The closest tiles are fetched last, and then the calls end.
    await page.waitForResponse(/\/tiles\/14\//, { timeout: 30_000 });
    while (
      await page
        .waitForResponse(/\/tiles\//, { timeout: 2000 })
        .catch(() => null)
    );

    if (process.env.SCREENSHOT)
      await page.screenshot({ path: process.env.SCREENSHOT });

    await page.route(/\/(status|matrix|legs|tiles\/.*)$/, (route) =>
      route.abort()
    );
    await reopenRoute(page);
    await expect(page.getByTestId('optimized-route-finish')).toHaveText(finish);
    await expect(map.locator('.road')).toHaveAttribute('d', /L/);
    await page.getByTestId('stop-open').first().click();
    await expect(map.locator('.pin.selected')).toHaveText('1');
    await expect
      .poll(() => streetPixels(map), { timeout: 15_000 })
      .toBeGreaterThan(3000);
    await expect(map.getByText('© OpenStreetMap contributors')).toBeVisible();
  } finally {
    server.stop();
  }
});
