import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { validateStop } from '../../model';
import { toNewStop, type Reading } from '../candidate';
import { importFile } from '../files/importFile';
import { readEntries } from '../lists/entries';
import { checklistOf } from '../lists/photoLines';
import { bookOf, bytesOf, readLines, readPasted } from '../testFiles';
import { readDictation } from '../typedText';
import { alreadyAmong } from './knownOrders';
import { namedRows } from './rowNames';
import { tallyRows } from './rowTally';

describe('every row is a stop, a named part of one, or left out with a reason', () => {
  const RUNS = { seed: 13, numRuns: 100 };
  const oneOf = (...texts: string[]) => fc.constantFrom(...texts);
  const address = oneOf(
    '',
    '5 Oak Street',
    '9 Elm Road, Reno, NV 89509',
    'Lantern Falls',
    'Apt 3',
    'TBD',
    'n/a',
    'Total'
  );
  const HEADER = ['ID', 'Name', 'Address', 'Window', 'Product', 'Weight'];
  const rows = fc
    .array(
      fc.oneof(
        {
          weight: 9,
          arbitrary: fc.tuple(
            oneOf('', '1', '2', 'NA'),
            oneOf('', 'Orla', 'Tom'),
            address,
            oneOf('', '', '8-10', 'Mon 2-4', 'soon'),
            oneOf('', 'Pan'),
            oneOf('', '2', '90000')
          ),
        },
        {
          weight: 1,
          arbitrary: fc.constantFrom(
            HEADER,
            HEADER.map(() => '')
          ),
        }
      ),
      { maxLength: 12 }
    )
    .map((others) => [
      HEADER,
      ['1', 'Ines', '5 Oak Street', '', '', ''],
      ...others,
    ]);
  const lines = fc.array(
    fc.oneof(
      address,
      oneOf(
        'Orla',
        'Reno',
        'YO10 5DD',
        'Reno, NV 89502',
        '555 010 0199',
        'before 2pm',
        'Note: Ring',
        'Tuesday deliveries',
        '1 Ash Lane, 2 Yew Lane'
      )
    ),
    { maxLength: 12 }
  );

  function expectCounted(reading: Reading, texts: string[]) {
    const { stops, skippedRows, leftOut } = reading;
    expect(tallyRows(reading).all).toBe(texts.filter(Boolean).length);
    const ownRows = new Set(
      stops.flatMap(({ row, joinedRows }) => [row, ...joinedRows])
    );
    expect(
      [...ownRows, ...skippedRows, ...leftOut.map(({ row }) => row)].sort(
        (a, b) => a - b
      )
    ).toEqual(texts.flatMap((text, index) => (text ? index + 1 : [])));
    for (const stop of stops)
      expect(validateStop(toNewStop(stop, 5))).toEqual({});
  }

  test.each([
    ['CSV', (table: string[][]) => Buffer.from(Papa.unparse(table))],
    ['XLSX', (table: string[][]) => bytesOf(bookOf({ Stops: table }))],
  ])('of %s, and recipients never merge', (_, write) =>
    fc.assert(
      fc.asyncProperty(rows, async (table) => {
        const reading = await importFile(write(table));
        expectCounted(reading, [
          '',
          ...table.slice(1).map((row) => row.join('')),
        ]);
        for (const { label, joinedRows } of reading.stops) {
          for (const row of joinedRows)
            expect(['', label]).toContain(table[row - 1][1]);
        }
      }),
      RUNS
    )
  );

  test('of pasted text', () =>
    fc.assert(
      fc.asyncProperty(lines, async (texts) =>
        expectCounted(await readPasted(...texts), texts)
      ),
      RUNS
    ));

  test('of dictation, where nothing is joined', () =>
    fc.assert(
      fc.asyncProperty(lines, async (texts) => {
        const reading = await readDictation(texts.join(' next stop '));
        expectCounted(reading, texts.filter(Boolean));
        expect(reading.stops.flatMap(({ joinedRows }) => joinedRows)).toEqual(
          []
        );
      }),
      RUNS
    ));

  test('of contacts', () =>
    fc.assert(
      fc.property(fc.array(address), (texts) =>
        expectCounted(
          readEntries(texts.map((text) => ({ address: text, label: 'Orla' }))),
          texts.map(() => 'Orla')
        )
      ),
      RUNS
    ));

  test('of a photo, whose checklist shows each line once', () =>
    fc.assert(
      fc.property(lines, fc.integer({ min: 1, max: 3 }), (all, columns) => {
        const texts = all.filter((text) => text && text !== 'n/a');
        const entries = checklistOf(
          texts.map((text, at) => ({
            text,
            left: (at % columns) * 500,
            top: Math.floor(at / columns) * 40,
            width: 300,
            height: 28,
          }))
        );
        const shown = entries.map(
          ({ label, address }) => `${label} ${address}`
        );
        const wordsOf = (each: string[]) =>
          each.join(' ').match(/\w+/g)?.sort();
        expect(wordsOf(shown)).toEqual(wordsOf(texts));
        expectCounted(readEntries(entries), shown);
      }),
      RUNS
    ));
});

test.each([
  ['Address,Visited', '5 Oak Street,No', '5 Oak Street,No'],
  ['ID,Address', 'NA,5 Oak Street', 'NA,5 Oak Street'],
  ['Driver,Stop #,Address', 'A,1,5 Oak Street', 'B,1,5 Oak Street'],
  ['Order,Name,Address', '7,Orla,5 Oak Street', '7,Tom,5 Oak Street'],
  ['Order,Type,Address', '7,Pickup,5 Oak Street', '7,Delivery,5 Oak Street'],
])('%s makes two stops at one door', async (...lines) => {
  expect((await readLines(...lines)).stops).toHaveLength(2);
});

test.each([
  ['Weight', '3', 5],
  ['Total weight', '2', 2],
])(
  'the items of an order keep their columns and their %s',
  async (header, second, weightKg) => {
    const { stops } = await readLines(
      `Order,Address,Product,${header}`,
      '7,5 Oak Street,Pan,2',
      `7,,Lid,${second}`
    );
    expect(stops).toMatchObject([
      {
        joinedRows: [3],
        load: { weightKg },
        extras: [{ name: 'Product', value: 'Pan; Lid' }],
      },
    ]);
  }
);

test('a second depot is no delivery', async () => {
  expect(
    await readLines(
      'Address,Depot',
      '1 Yard Road,1',
      '5 Oak Street,',
      '2 Dock Road,1'
    )
  ).toMatchObject({
    start: { address: '1 Yard Road' },
    stops: [{ row: 3 }],
    warnings: [{ row: 4, code: 'second_depot' }],
  });
});

test('twenty second parcels at known doors are one notice', async () => {
  const rows = Array.from(
    { length: 40 },
    (_, index) => `P${index},${1 + (index % 20)} Oak Street`
  );
  expect(await readLines('ID,Address', ...rows)).toMatchObject({
    warnings: [],
    notices: ['20 stops have the same address as an earlier one (rows 22–41).'],
  });
});

test('keeps the phone number and the other columns', async () => {
  const { stops } = await readLines(
    'Name,Company,Address,Phone,Mobile,Gate code',
    'Orla,Corvid,5 Oak Street,555 0100,555 0199,0882'
  );
  expect(stops[0]).toMatchObject({
    phone: '555 0100',
    extras: [
      { name: 'Company', value: 'Corvid' },
      { name: 'Mobile', value: '555 0199' },
      { name: 'Gate code', value: '0882' },
    ],
  });
});

describe('pairs', () => {
  test('share a shipment key', async () => {
    const { stops } = await readLines(
      'Shipment,Type,Address',
      'S1,Pick-up,5 Oak Street',
      'S1,Drop off,9 Elm Road'
    );
    expect(stops).toMatchObject([
      { task: 'collection', shipment: 'S1' },
      { task: 'delivery', shipment: 'S1' },
    ]);
  });

  test("are not made of a carrier's shipment numbers", async () => {
    const { stops } = await readLines(
      'Shipment ID,Type,Address',
      'S1,Pickup,5 Oak Street',
      'S2,Delivery,9 Elm Road'
    );
    expect(stops).toMatchObject([
      { externalId: 'S1', shipment: '' },
      { externalId: 'S2', shipment: '' },
    ]);
  });

  test('name a missing half or a negative weight, and keep the stop', async () => {
    expect(
      await readLines(
        'Pair,Type,Address,Weight kg',
        'S1,Pickup,5 Oak Street,4',
        ',Delivery,9 Elm Road,-3'
      )
    ).toMatchObject({
      stops: [{ shipment: 'S1' }, { load: { weightKg: 0 } }],
      warnings: [
        { row: 2, message: expect.stringContaining('S1 has no delivery') },
        { row: 3, message: expect.stringContaining('"-3"') },
      ],
    });
  });

  test('may stand in one row', async () => {
    expect(
      await readLines(
        'Ref,Pickup address,Pickup window,Delivery address,Delivery window,Weight kg',
        'J1,1 Yard Road,8-10,5 Oak Street,13-15,40',
        'J2,2 Dock Road,,,,7'
      )
    ).toMatchObject({
      stops: [
        {
          address: '1 Yard Road',
          task: 'collection',
          shipment: 'J1, row 2',
          windows: '08:00-10:00',
        },
        {
          address: '5 Oak Street',
          task: 'delivery',
          shipment: 'J1, row 2',
          windows: '13:00-15:00',
          extras: [],
        },
        {
          address: '2 Dock Road',
          task: 'collection',
          shipment: '',
          load: { weightKg: 7 },
        },
      ],
      warnings: [],
    });
  });
});

test('finds the orders that a route already holds', async () => {
  const held = await readLines(
    'ID,Name,Address',
    'A1001,,5 Oak Street',
    '2,Tom,9 Elm Road',
    ',Ines,3 Ash Lane'
  );
  const { stops } = await readLines(
    'ID,Name,Address',
    'A1001,,5 Oka Street',
    '2,Bo,1 Yew Lane',
    ',Ines,3 Ash Lane',
    'A1002,,5 Oak Street'
  );
  expect(alreadyAmong(held.stops, stops).map(({ row }) => row)).toEqual([2, 4]);
});

test('rows are named in ranges', () => {
  expect([namedRows([7]), namedRows([3, 7, 8, 9])]).toEqual([
    'row 7',
    'rows 3, 7–9',
  ]);
});
