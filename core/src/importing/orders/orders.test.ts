import { expect, test } from 'vitest';
import { readLines } from '../testFiles';
import { alreadyAmong } from './knownOrders';
import { namedRows } from './rowNames';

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
