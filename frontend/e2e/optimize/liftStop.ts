import type { Locator, Page } from '@playwright/test';
import { waitForRaisedSheet } from './sheet';

const START_PX = 6;

function handleOf(page: Page, position: number): Locator {
  const number = page
    .getByTestId('stop-number')
    .getByText(String(position), { exact: true });
  return page
    .getByTestId(/^optimized-route-stop-/)
    .filter({ has: number })
    .getByTestId('stop-handle');
}

/** Takes a stop by its handle and holds it over another. Lifting the mouse button drops it. */
export async function liftStop(
  page: Page,
  from: number,
  to: number,
  steps = 12
): Promise<void> {
  await waitForRaisedSheet(page);
  await handleOf(page, from).hover();
  const [source, target] = [
    (await handleOf(page, from).boundingBox())!,
    (await handleOf(page, to).boundingBox())!,
  ];
  await page.mouse.down();
  await page.getByTestId('stop-lifted').waitFor();
  const x = source.x + source.width / 2;
  // The move that starts the drag does not count towards it.
  await page.mouse.move(x, source.y + source.height / 2 - START_PX);
  await page.mouse.move(x, target.y + target.height / 2, { steps });
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestAnimationFrame(resolve))
      )
  );
}
