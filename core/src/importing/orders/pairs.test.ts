import { expect, test } from 'vitest';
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
