import { readFileSync } from 'node:fs';
import { baltimoreDay, serveBaltimore } from './optimize/baltimore';
import { importOrders } from './optimize/orders';
import { expect, test as base } from './support/app';
import {
  deliver,
  DEPOT,
  expectStop,
  optimizeAndStart,
  photoFileSizes,
  pressStart,
  sign,
  takePhoto,
} from './support/driving';
import { newRoute, optimize, pasteStops } from './support/routes';

const test = base.extend({
  /** A page in a second profile. */
  other: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

const shown = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

async function download(page, ...testIds) {
  const started = page.waitForEvent('download');
  for (const testId of testIds) await shown(page, testId).click();
  const file = await started;
  const path = test.info().outputPath(file.suggestedFilename());
  await file.saveAs(path);
  return path;
}

async function pick(page, testId, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId(testId).click();
  await (await chooser).setFiles(file);
}

async function expectPrompt(page, text) {
  await expect(page.getByTestId('prompt')).toContainText(text);
  await page.getByTestId('prompt-confirm').click();
}

async function photographAndSign(page) {
  await takePhoto(page);
  await sign(page);
}

test('a route is sent to a driver, driven offline and returned with its proofs', async ({
  page: office,
  other: driver,
}) => {
  await newRoute(office, { name: 'North', start: DEPOT });
  await pasteStops(office, ['42.33, -93.31', '42.35, -93.31']);
  await optimize(office);
  const outbound = await download(office, 'share-route', 'send-route');

  await driver.route(/\/(status|matrix|legs|tiles\/.*)$/, (call) =>
    call.abort()
  );
  await driver.goto('/');
  await pick(driver, 'open-route-file', {
    name: 'North.routes',
    mimeType: 'application/octet-stream',
    buffer: readFileSync(outbound).subarray(0, 3000),
  });
  await expectPrompt(driver, 'damaged or incomplete');
  await pick(driver, 'open-route-file', outbound);
  await expect(
    driver.frameLocator('[data-testid=map]').locator('.road')
  ).toHaveAttribute('d', /L/);
  const gpx = await download(driver, 'share-route', 'export-gpx');
  expect(readFileSync(gpx, 'utf8').match(/<trkseg>/g)).toHaveLength(2);
  await pressStart(driver);
  await deliver(driver, photographAndSign);
  await deliver(driver);
  await driver.getByTestId('route-run-report').click();
  await driver.getByTestId('route-detail-stop-1').waitFor();
  const returned = await download(driver, 'share-route', 'send-route');

  await office.goto('/');
  await pick(office, 'open-route-file', returned);
  const first = office.getByTestId('route-detail-stop-1');
  await expect(first.getByTestId('proof-signature')).toBeVisible();
  expect(await photoFileSizes(office)).toEqual(await photoFileSizes(driver));

  await first.getByTestId('share-proof').click();
  const proof = office.frameLocator('#printout');
  await expect(proof.getByAltText('Photo')).toHaveAttribute('src', /^data:/);
  await expect(proof.locator('body')).toContainText('42.33');
  await expect(proof.locator('body')).not.toContainText('42.35');
});

test('200 real addresses and a delivery are backed up, and restored in a new profile', async ({
  page,
  other,
}) => {
  test.skip(!process.env.SHARED_DIR);
  test.setTimeout(240_000);
  const server = await serveBaltimore();
  try {
    await importOrders(page, { ...baltimoreDay(200), url: server.url });
    await optimizeAndStart(page);
    await deliver(page, photographAndSign);
    await expectStop(page, 2);
    await page.goto(`${server.url}/settings`);
    const backup = await download(page, 'back-up');

    await other.goto(`${server.url}/settings`);
    await pick(other, 'restore', backup);
    await expectPrompt(other, '1 route added.');
    await pick(other, 'restore', backup);
    await expectPrompt(other, '1 route already here');
    expect(await photoFileSizes(other)).toEqual(await photoFileSizes(page));
    await other.goto(server.url);
    await other.getByText('Baltimore County').click();
    await expectStop(other, 2);
    await deliver(other);
    await expectStop(other, 3);
  } finally {
    server.stop();
  }
});
