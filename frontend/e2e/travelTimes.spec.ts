import { once } from 'node:events';
import { createServer } from 'node:http';
import { importOrders, orderFile } from './optimize/orders';
import { expect, test } from './support/app';
import { fillIn, optimize } from './support/routes';
import { serveApp } from './support/server';

const MODERATE_SNOW = 73;

/** A speed feed with one fresh row, and an Open-Meteo server that foretells snow. */
async function serveSources() {
  const server = createServer(({ url }, response) => {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    if (pathname === '/speeds.csv')
      return response.end(
        `from_lat,from_lon,to_lat,to_lon,speed_kmh,observed_at\n42.321406,-93.308195,42.321619,-93.307118,5,${new Date().toISOString()}`
      );
    const start = Date.parse(`${searchParams.get('start_hour')}Z`) / 1000;
    const time = Array.from({ length: 8 }, (_, hour) => start + hour * 3600);
    response.end(
      JSON.stringify({
        hourly: { time, weather_code: time.map(() => MODERATE_SNOW) },
      })
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

test('On the demo town’s real roads, each hindrance is named and has a way out', async ({
  page,
}) => {
  const sources = await serveSources();
  const sourcesUrl = `http://127.0.0.1:${sources.address().port}`;
  const server = await serveApp(
    '--speed-feed',
    `${sourcesUrl}/speeds.csv`,
    '--weather-url',
    sourcesUrl
  );
  const [date, clock] = new Date()
    .toLocaleString('sv', { timeZone: 'America/Chicago' })
    .split(' ');
  try {
    await importOrders(page, {
      url: server.url,
      date,
      depart: clock.slice(0, 5),
      start: 'Wrenford Freight Depot',
      csv: orderFile(
        ['Lodge', 'Eagle Ridge Lodge'],
        ['Island', '1 Timber Street, Heron Island'],
        ['Cabin', '42.2805, -93.3063'],
        ['Shop', '42.321406, -93.308195']
      ),
    });
    await page.waitForURL(/\/edit$/);
    const editorUrl = page.url();
    async function toggleTolls() {
      await page.goto(`${server.url}/settings`);
      await page.getByTestId('settings-vehicle-car').click();
      const fold = page.getByTestId('vehicle-editor-roads');
      if ((await fold.getAttribute('aria-expanded')) !== 'true')
        await fold.click();
      await page.getByTestId('vehicle-editor-tolls').click();
      await page.getByTestId('vehicle-editor-save').click();
      await page.getByTestId('vehicle-editor').waitFor({ state: 'detached' });
      await page.goto(editorUrl);
    }

    await toggleTolls();
    await page.getByTestId('route-editor-optimize').click();
    const failure = page.getByTestId('optimize-failure');
    await expect(failure).toContainText('Lodge: Only a toll road leads here');
    await expect(failure).toContainText('Island: No road joins it');
    await page.getByTestId('optimize-fix').click();
    await expect(page.getByTestId('stop-editor-problem')).toContainText(
      'Allow tolls'
    );

    await toggleTolls();
    await page.getByTestId('route-editor-optimize').click();
    await expect(failure).toContainText('1 stop cannot be reached');
    await page.getByTestId('optimize-fix').click();
    let isBusy = true;
    await page.route(/\/matrix$/, (route) =>
      isBusy
        ? route.fulfill({
            status: 503,
            headers: { 'retry-after': '1' },
            json: { code: 'busy', message: 'Busy.' },
          })
        : route.continue()
    );
    await page.getByTestId('stop-editor-remove').click();
    await page.getByTestId('prompt-confirm').click();
    await fillIn(page, 'route-editor-start', '42.3172, -93.3323');
    const optimized = optimize(page);
    await expect(page.getByTestId('optimize-step')).toHaveText(
      'Waiting for the server'
    );
    isBusy = false;
    await optimized;

    await expect(page.getByTestId('optimized-route-conditions')).toHaveText(
      'Live traffic · Snow, +25%'
    );
    await expect(page.getByTestId('optimized-route-road-gaps')).toContainText(
      '1 stop is 310 m from the road'
    );
    await page.getByTestId('optimized-route-road-gaps-action').click();
    await expect(
      page
        .getByTestId(/^optimized-route-stop-/)
        .filter({ has: page.getByTestId('stop-edit') })
    ).toContainText(/Cabin.*310 m from the road/);
    await page.getByTestId('stop-edit').click();
    await expect(page.getByTestId('stop-editor-move-pin')).toBeVisible();
  } finally {
    server.stop();
    sources.close();
  }
});
