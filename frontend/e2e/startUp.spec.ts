import { expect, test } from './support/app';
import { newRoute } from './support/routes';

test('the browser is asked to keep the stored routes', async ({ page }) => {
  await page.addInitScript(
    'navigator.storage.persist = async () => (window.isPersistent = true)'
  );
  await newRoute(page);
  expect(await page.evaluate('window.isPersistent')).toBe(true);
});

// A reload can leave SQLite's pool with fewer files than it needs, and the old page's worker still holding them.
for (const heldMs of [0, 4000])
  test(`a first start that was cut short is taken up, with a file held for ${heldMs} ms`, async ({
    page,
    context,
  }) => {
    const earlier = await context.newPage();
    await earlier.goto('/status');
    await earlier.evaluate(
      (script) =>
        new Promise((resolve) => {
          new Worker(URL.createObjectURL(new Blob([script]))).onmessage = ({
            data,
          }) => resolve(data);
        }),
      `(async () => {
        const root = await navigator.storage.getDirectory();
        const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
        const file = await pool.getFileHandle('first', { create: true });
        const handle = await file.createSyncAccessHandle();
        setTimeout(() => handle.close(), ${heldMs});
        postMessage('held');
      })()`
    );
    await newRoute(page, { name: 'Monday' });
    await expect(page.getByTestId('route-editor-name')).toHaveValue('Monday');
  });
