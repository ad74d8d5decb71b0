import { expect } from './app';
import { newRoute, optimize, pasteStops } from './routes';

export const DEPOT = '42.3, -93.31';

/** Starts the route on its own date, whatever today is. */
export async function pressStart(page) {
  const offer = page.getByTestId('start-keep-date');
  const card = page.getByTestId('route-run-current');
  await page.getByTestId('optimized-route-start').click();
  await expect(offer.or(card)).toBeVisible();
  if (await offer.isVisible()) await offer.click();
  await expect(card).toBeVisible();
}

/** From the editor of a route with its stops to the run view. */
export async function optimizeAndStart(page) {
  await optimize(page);
  await pressStart(page);
}

export async function startRoute(page, stops) {
  await newRoute(page, { start: DEPOT });
  await pasteStops(page, stops);
  await optimizeAndStart(page);
}

export async function expectStop(page, number) {
  await expect(page.getByTestId('route-run-number')).toHaveText(String(number));
}

export async function drawStroke(page, top = 0.5) {
  const pad = page.getByTestId('signature-pad');
  await expect(pad).toHaveAttribute('aria-busy', 'false');
  const { x, y, width, height } = (await pad.boundingBox())!;
  await page.mouse.move(x + 0.2 * width, y + top * height);
  await page.mouse.down();
  await page.mouse.move(x + 0.4 * width, y + (top - 0.2) * height, {
    steps: 4,
  });
  await page.mouse.move(x + 0.7 * width, y + top * height, { steps: 4 });
  await page.mouse.up();
}

export async function sign(page) {
  await page.getByTestId('proof-sign').click();
  await drawStroke(page);
  await page.getByTestId('signature-accept').click();
  await expect(page.getByLabel('Change the signature')).toBeVisible();
}

export async function takePhoto(page) {
  await page.getByTestId('proof-add-photo').click();
  await page.waitForFunction(
    () =>
      document.querySelector('video')?.readyState ===
      HTMLMediaElement.HAVE_ENOUGH_DATA
  );
  await page.getByTestId('camera-shoot').click();
  await expect(page.getByTestId('proof-photo').last()).toBeVisible();
}

/** Delivers the current stop, with a comment unless `prove` gives another proof. */
export async function deliver(
  page,
  prove = (on) => on.getByTestId('proof-comment').fill('At the door')
) {
  await page.getByTestId('route-run-deliver').click();
  await prove(page);
  await page.getByTestId('proof-save').click();
  await expect(page.getByTestId('proof-capture')).toBeHidden();
}

/** The size of each photo file in the browser's private file system. */
export function photoFileSizes(page) {
  return page.evaluate(async () => {
    type Folder = { values(): AsyncIterable<Folder & FileSystemFileHandle> };
    const root = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('photos', { create: true });
    const sizes = [];
    for await (const folder of (root as unknown as Folder).values()) {
      for await (const file of folder.values())
        sizes.push((await file.getFile()).size);
    }
    return sizes;
  });
}
