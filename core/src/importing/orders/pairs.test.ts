import { describe, expect, test } from 'vitest';
import { readLines, readPasted } from '../testFiles';

test.each([
  [
    'From Address|From Zip|To Address|To Zip',
    '1 Mill Lane|21204|5 Oak Street|21208',
    '9 Elm Road|21204|7 Ash Street|21208',
  ],
  ['Origin|Destination', '1 Mill Lane|5 Oak Street', '9 Elm Road|7 Ash Street'],
  [
    'Auftrag|Von|Nach',
    '1|1 Mill Lane|5 Oak Street',
    '2|9 Elm Road|7 Ash Street',
  ],
  [
    'From Address|To Address',
    '1 Mill Lane|5 Oak Street',
    'Clock Museum|Zoo',
    '39.4, -76.6|Zoo Café',
  ],
  ['Laadadres|Losadres', '1 Mill Lane|5 Oak Street'],
  [
    'Collection Address|Drop Address',
    '1 Mill Lane|5 Oak Street',
    '|7 Ash Street',
  ],
  ['Job|Type|Address', 'J1|Pickup|1 Mill Lane', 'J1|Delivery|5 Oak Street'],
  [
    'Order|Type|Address|Related Order',
    'P1|Pickup|1 Mill Lane|D1',
    'D1|Delivery|5 Oak Street|P1',
  ],
  [
    'Order|Type|Address|Related Order',
    'P1|Pickup|1 Mill Lane|',
    'D1|Delivery|5 Oak Street|P1',
  ],
  ['Pickup: 1 Mill Lane', 'Dropoff: 5 Oak Street'],
  ['Collect from 1 Mill Lane and deliver to 5 Oak Street'],
])('finds the pair in %s', async (...lines) => {
  const { stops, warnings } = await readLines(...lines);
  expect(stops[0].shipment).not.toBe('');
  expect(stops.slice(0, 2)).toMatchObject([
    { address: expect.stringContaining('1 Mill Lane'), task: 'collection' },
    {
      address: expect.stringContaining('5 Oak Street'),
      task: 'delivery',
      shipment: stops[0].shipment,
    },
  ]);
  expect(warnings).toEqual([]);
});

test.each([
  [
    'one sender',
    'From Address|To Address',
    '1 Mill Lane|5 Oak Street',
    '1 Mill Lane|7 Ash Street',
  ],
  [
    "a carrier's senders",
    'Shipper Address|Address',
    '1 Mill Lane|5 Oak Street',
    '9 Elm Road|7 Ash Street',
  ],
  [
    "a trip's legs",
    'Leg|From|To',
    '1|1 Mill Lane|5 Oak Street',
    '2|5 Oak Street|7 Ash Street',
  ],
  [
    'an exchange at one door',
    'Job|Type|Address',
    'J1|Pickup|5 Oak Street',
    'J1|Delivery|5 Oak Street',
  ],
])('makes no pairs of %s', async (_, ...lines) => {
  expect((await readLines(...lines)).stops).toMatchObject([
    { address: '5 Oak Street', shipment: '' },
    { shipment: '' },
  ]);
});

test('names the one pickup address of all rows', async () => {
  expect(
    await readLines(
      'Pickup Address|Address',
      '1 Mill Lane|5 Oak Street',
      '1 Mill Lane|7 Ash Street'
    )
  ).toMatchObject({
    stops: { length: 2 },
    warnings: [{ message: expect.stringContaining('1 Mill Lane') }],
  });
});

test.each([
  ['5 Elm Road (pickup)', '5 Elm Road', 'collection'],
  ['PU 5 Elm Road', '5 Elm Road', 'collection'],
  ['Enlèvement: 3 rue Neuve', '3 rue Neuve', 'collection'],
  ['Collection Road 5', 'Collection Road 5', 'delivery'],
  ['Drop Inn, 4 High Street', 'Drop Inn, 4 High Street', 'delivery'],
])('reads the task of %s', async (line, address, task) => {
  expect((await readPasted(line)).stops).toMatchObject([{ address, task }]);
});

describe('shipments', () => {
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
