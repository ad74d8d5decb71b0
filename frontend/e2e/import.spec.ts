import type { Page } from '@playwright/test';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support/app';

test.use({ permissions: ['clipboard-read', 'clipboard-write', 'camera'] });

function part(page: Page, id: string) {
  return page.getByTestId(`stop-import-${id}`);
}

async function openImport(page: Page) {
  await page.getByTestId('route-editor-import').click();
}

async function choose(
  page: Page,
  source: string,
  name: string,
  content: string | Buffer
) {
  const chooser = page.waitForEvent('filechooser');
  await part(page, `source-${source}`).click();
  const mimeType = source === 'file' ? 'application/octet-stream' : 'image/png';
  await (
    await chooser
  ).setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

async function enter(page: Page, source: string, text: string) {
  await part(page, `source-${source}`).click();
  await part(page, 'text').fill(text);
  await part(page, 'continue').click();
}

async function add(page: Page, label: string, confirmation: string) {
  await expect(part(page, 'add')).toHaveText(label);
  await part(page, 'add').click();
  await expect(page.getByText(confirmation, { exact: true })).toBeVisible();
  await expect(page.getByTestId('stop-import')).toHaveCount(0);
}

function addresses(count: number, street: string) {
  return Array.from({ length: count }, (_, index) => `${index + 1} ${street}`);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('routes-list-new').click();
  await openImport(page);
});

test('2. CSV import', { tag: '@acceptance' }, async ({ page }) => {
  const rows = [
    ...addresses(5, 'Oak Street'),
    '',
    ...addresses(6, 'Elm Road'),
  ].map((address, index) => `Customer ${index},${address}`);
  await choose(
    page,
    'file',
    'orders.csv',
    ['Name,Address', ...rows].join('\n')
  );
  await expect(part(page, 'field-address')).toContainText('1 Oak Street');
  await part(page, 'continue').click();
  await expect(part(page, 'count')).toHaveText('11 rows');
  await expect(part(page, 'skipped')).toHaveText('1 row skipped');
  await add(page, 'Add 11 stops', '11 stops added');
  await expect(page.getByTestId('route-editor-count')).toContainText('11');
  await expect(page.getByText('1 Oak Street', { exact: true })).toBeAttached();
});

test('3. Stop limit', { tag: '@acceptance' }, async ({ page }) => {
  await enter(page, 'paste', addresses(195, 'Oak Street').join('\n'));
  await add(page, 'Add 195 stops', '195 stops added');
  await openImport(page);
  await enter(page, 'paste', addresses(10, 'Elm Road').join('\n'));
  await expect(part(page, 'dropped')).toContainText('5 rows dropped');
  await expect(part(page, 'dropped')).toContainText('rows 6–10');
  await add(page, 'Add 5 stops', '5 stops added, 5 rows dropped');
});

test('rows past the 200th can become a second route', async ({ page }) => {
  await enter(page, 'paste', addresses(203, 'Oak Street').join('\n'));
  await part(page, 'overflow').click();
  await expect(part(page, 'add')).toHaveText('Add 203 stops');
  await part(page, 'add').click();
  await expect(
    page.getByText(/^200 stops added, 3 in ".* \(2\)"$/)
  ).toBeVisible();
});

test('dictated addresses show their status, and can be left out', async ({
  page,
}) => {
  await enter(
    page,
    'voice',
    '5 Oak Street next stop nowhere at all. Next stop ambiguous lane'
  );
  await expect(page.getByTestId(/^stop-import-status-/)).toHaveText([
    'Found',
    'Not found',
    'Needs a pick',
  ]);
  await part(page, 'row-2').click();
  await add(page, 'Add 2 stops', '2 stops added');
});

test('a forgiven typo shows what it was read as', async ({ page }) => {
  const match = {
    address: '5 Oak Street',
    lat: 1,
    lon: 1,
    exact: true,
    readAs: 'Oak Street',
  };
  await page.route('**/geocode/batch', (route) =>
    route.fulfill({ json: [[match]] })
  );
  await enter(page, 'paste', '5 Oka Street, Reno');
  await expect(part(page, 'read-as-1')).toHaveText('Read as Oak Street');
});

test('cells from the clipboard go to the mapping step, where columns and doubts are settled', async ({
  page,
}) => {
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      'Who\tAddress\tPriority\tFrom\nOrla\t5 Oak Street\t1\t03/04/2027 9:00'
    )
  );
  await part(page, 'source-paste').click();
  await part(page, 'clipboard').click();
  await part(page, 'continue').click();
  await part(page, 'field-label').click();
  await part(page, 'column-0').click();
  await part(page, 'columns-done').click();
  await part(page, 'priority-order-smallest-first').click();
  await part(page, 'date-order-day-first').click();
  await part(page, 'continue').click();
  await expect(part(page, 'row-2')).toContainText(
    /Orla.*5 Oak Street.*Apr.*09:00.*high priority/
  );
  await expect(part(page, 'warning-2')).toHaveCount(0);
});

test('a file in another code page is read again once its spelling is chosen, and its dates once they are confirmed', async ({
  page,
}) => {
  const text =
    'Van 2\nName,Address,Date,Window,Phone\nKami\xf1ski,5 Oak Street,2027-03-25,9-5,555';
  await choose(page, 'file', 'orders.csv', Buffer.from(text, 'latin1'));
  await expect(part(page, 'encoding')).toContainText('Kamiñski');
  await part(page, 'encoding').click();
  await part(page, 'encoding-windows-1250').click();
  await expect(part(page, 'field-label')).toContainText('Kamiński');
  await expect(part(page, 'other-columns')).toHaveText(
    'Kept with each stop as text: Date'
  );
  await part(page, 'window-day-column').click();
  await part(page, 'continue').click();
  await expect(part(page, 'row-3')).toContainText(
    /Kamiński.*25 Mar 09:00–17:00/
  );
  await expect(part(page, 'notice')).toContainText('"Van 2" (row 1)');
});

test('a photo of a label becomes one address that can be edited, also after a lost connection', async ({
  page,
  context,
}) => {
  const paper = await context.newPage();
  await paper.setContent(
    '<p style="font: 24px/1.3 sans-serif; padding: 20px">Orla Penwick<br>14 Heron Road<br>Salem, OR 97301<br><br><br>Handle with care</p>'
  );
  const photo = await paper.locator('p').screenshot();
  await paper.close();

  await page.route('**/recognize', (route) => route.abort(), { times: 1 });
  await choose(page, 'library', 'label.png', photo);
  await expect(part(page, 'failure')).toContainText('Needs connection');
  await part(page, 'retry').click();
  await expect(part(page, 'line-0')).toHaveValue(
    '14 Heron Road, Salem, OR 97301',
    { timeout: 15_000 }
  );
  await expect(part(page, 'line-tick-1')).not.toBeChecked();
  await part(page, 'line-0').fill('16 Heron Road, Salem, OR 97301');
  await part(page, 'continue').click();
  await expect(part(page, 'row-1')).toContainText('Orla Penwick16 Heron Road');
  await page.goBack();
  await expect(part(page, 'line-0')).toHaveValue(/^16 Heron/);
  await expect(part(page, 'line-tick-1')).not.toBeChecked();
  await part(page, 'continue').click();
  await add(page, 'Add 1 stop', '1 stop added');
});

test('a changed mapping and the ticks outlast steps back, the counts add up, and a second import is pointed out', async ({
  page,
}) => {
  const file = Buffer.from(
    [
      'Order,Who,Address,Type,Weight,Hours',
      'A100,Zoë,5 Oak Street,Pickup,22,Mon-Fri 10-4',
      'A100,,,,,',
      'A101,Tom,9 Elm Road,Delivery,-3,',
      'A102,Ines,,,,',
      'Total,,,,19,',
    ].join('\n'),
    'latin1'
  );
  const back = page.getByTestId('stop-import').getByTestId('back');
  await choose(page, 'file', 'orders.csv', file);
  await part(page, 'field-label').click();
  await part(page, 'column-1').click();
  await part(page, 'columns-done').click();
  await part(page, 'encoding').click();
  await part(page, 'encoding-windows-1250').click();
  await back.click();
  await page.getByRole('button', { name: 'Keep', exact: true }).click();
  await part(page, 'continue').click();
  await expect(part(page, 'tally')).toHaveText(
    'Of 5 rows: 2 listed below, 1 joined to another, 1 without an address, 1 left out.'
  );
  await expect(part(page, 'row-2')).toContainText(
    /Zoë.*Collection.*Mon.*with row 3/
  );
  await expect(part(page, 'warning-4')).toContainText('"-3"');
  await part(page, 'row-4').click();
  await back.click();
  await part(page, 'continue').click();
  await add(page, 'Add 1 stop', '1 stop added');

  await openImport(page);
  await choose(page, 'file', 'orders.csv', file);
  await part(page, 'continue').click();
  await expect(part(page, 'repeated')).toContainText('1 stop already');
  await part(page, 'leave-out').click();
  await expect(part(page, 'row-2')).not.toBeChecked();
});

test('a wrong file names its cause, and a large one shows progress and can be cancelled', async ({
  page,
}) => {
  await choose(page, 'file', 'orders.csv', '%PDF-1.7');
  await expect(part(page, 'failure')).toContainText('This is a PDF');
  await choose(
    page,
    'file',
    'orders.csv',
    ['Address', ...addresses(270_000, 'Oak Street')].join('\n')
  );
  await part(page, 'continue').click();
  await expect(part(page, 'progress')).toBeVisible();
  await part(page, 'cancel').click();
  await expect(part(page, 'field-address')).toBeVisible();
});

test('reads every sample order file', async ({ page }) => {
  const folder = join(process.env.SHARED_DIR ?? '', 'imports');
  test.skip(!process.env.SHARED_DIR || !existsSync(folder));
  // Tall enough for the list to draw every row.
  await page.setViewportSize({ width: 390, height: 2000 });
  for (const name of readdirSync(folder).filter((each) =>
    /\.(csv|xlsx)$/.test(each)
  )) {
    const expected = JSON.parse(
      readFileSync(join(folder, name.replace(/\w+$/, 'expected.json')), 'utf8')
    );
    await choose(page, 'file', name, readFileSync(join(folder, name)));
    await part(page, 'continue').click();
    await expect(part(page, 'add'), name).toHaveText(
      `Add ${expected.stops.length} stops`
    );
    await expect(part(page, 'skipped')).toHaveText(
      expected.skipped ? [new RegExp(`^${expected.skipped} rows? skipped`)] : []
    );
    await expect(page.getByTestId(/^stop-import-warning-/)).toHaveCount(
      expected.warnings.length
    );
    for (const { row, label, addressParts } of expected.stops) {
      await expect(part(page, `row-${row}`)).toContainText(
        new RegExp(
          [label, ...addressParts]
            .map((text) => text.replace(/\W/g, '\\$&'))
            .join('.*')
        )
      );
    }
    await page.getByTestId('stop-import').getByTestId('back').click();
    await page.getByTestId('stop-import').getByTestId('back').click();
  }
});
