import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { readCommand } from './readCommand';

const folder = mkdtempSync(join(tmpdir(), 'read-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function read(...args: string[]) {
  let output = '';
  await readCommand()
    .exitOverride()
    .configureOutput({
      writeOut: (text) => (output += text),
      writeErr: () => undefined,
    })
    .parseAsync(args, { from: 'user' });
  return JSON.parse(output);
}

function saved(name: string, text: string | Buffer) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

test('prints the stops, the depot, the skipped count and the warnings', async () => {
  const file = saved(
    'orders.csv',
    'ID,Address,From,To,Depot\n,1 Yard Road,,,yes\n007,5 Oak Street,2027-03-02 09:00,soon,\n008,,,,\n'
  );
  expect(await read(file)).toEqual({
    stops: [
      {
        row: 3,
        address: '5 Oak Street',
        label: '',
        externalId: '007',
        windowStart: '09:00',
        windowEnd: null,
        serviceMin: null,
        priority: 'normal',
        tags: [],
        note: '',
        lat: null,
        lon: null,
        windowDate: '2027-03-02',
      },
    ],
    start: '1 Yard Road',
    skipped: 1,
    skippedRows: [4],
    warnings: [
      { row: 3, message: '"soon" is not a time, so the window has no end.' },
    ],
  });
});

test('says how it read a file that is not Unicode, and takes another encoding', async () => {
  const file = saved(
    'polish.csv',
    Buffer.from('Name,Address,Gate\nKami\xf1ski,5 Oak Street,555', 'latin1')
  );
  expect((await read(file)).notices).toEqual([
    expect.stringContaining('read as Western European: Kamiñski.'),
    'Kept with each stop, and not used for planning: Gate.',
  ]);
  expect(await read(file, '--encoding', 'windows-1250')).toMatchObject({
    stops: [{ label: 'Kamiński' }],
    notices: ['Kept with each stop, and not used for planning: Gate.'],
  });
});

test('exits 1 with the cause', async () => {
  const large = saved('large.csv', '');
  truncateSync(large, 6 * 1024 * 1024);
  for (const [path, cause] of [
    [join(folder, 'absent.csv'), 'there is no such file'],
    [folder, 'it is a folder'],
    [large, 'This file is 6.0 MB, and the limit is 5 MB'],
  ]) {
    await expect(read(path)).rejects.toMatchObject({
      exitCode: 1,
      message: expect.stringContaining(cause),
    });
  }
});

const samples =
  process.env.SHARED_DIR && join(process.env.SHARED_DIR, 'imports');

describe.skipIf(!samples)('sample order files', () => {
  test.each(
    samples
      ? readdirSync(samples).filter((name) => /\.(csv|xlsx)$/.test(name))
      : []
  )('%s', async (name) => {
    const expected = JSON.parse(
      readFileSync(
        join(samples!, name.replace(/\w+$/, 'expected.json')),
        'utf8'
      )
    );
    const result = await read(join(samples!, name));
    expect(result.stops).toMatchObject(
      expected.stops.map(
        ({ addressParts, ...fields }: { addressParts: string[] }) => ({
          ...fields,
          address: expect.stringMatching(
            addressParts.map((part) => part.replace(/\W/g, '\\$&')).join('.*')
          ),
        })
      )
    );
    expect(result.start).toBe(expected.start);
    expect(result.skipped).toBe(expected.skipped);
    const rowOf = ({ row }: { row: number }) => row;
    expect(result.warnings.map(rowOf)).toEqual(expected.warnings.map(rowOf));
  });
});
