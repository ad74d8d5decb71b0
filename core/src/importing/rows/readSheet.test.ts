import { expect, test } from 'vitest';
import { readLines } from '../testFiles';

async function addressesOf(...lines: string[]) {
  return (await readLines(...lines)).stops.map(({ address }) => address);
}

test('places whose names begin like a footer are stops', async () => {
  const places = [
    '5 Oak Street',
    'Page 1 Books',
    'Created Coffee',
    'End of the Road Cafe',
  ];
  const footers = [
    'Page 1 of 2',
    'Created by dispatch',
    'Printed 2 March 2027',
    'End of report',
  ];
  expect(await addressesOf(...places, ...footers)).toEqual(places);
});

test('a named place after an empty row is a stop, and a footer is not', async () => {
  expect(
    await addressesOf(
      'Name,Address,Notes',
      'Orla,5 Oak Street,',
      '',
      ',Lantern Falls Viewpoint,',
      '',
      'Drive safely,,'
    )
  ).toEqual(['5 Oak Street', 'Lantern Falls Viewpoint']);
});

test('a named place in the first column is kept with a warning, and a sentence is named as a footer', async () => {
  expect(
    await readLines(
      'Address,Name,Notes',
      '5 Oak Street,Orla,',
      '',
      'Lantern Falls Viewpoint,,',
      '',
      'Thank you for driving safely,,'
    )
  ).toMatchObject({
    stops: [{ row: 2 }, { row: 4, address: 'Lantern Falls Viewpoint' }],
    warnings: [{ row: 4, code: 'maybe_no_stop' }],
    notices: [
      expect.stringContaining('"Thank you for driving safely" (row 6)'),
    ],
  });
});

test('a second table is read by its own headers', async () => {
  expect(
    await addressesOf(
      'Name,Address',
      'Orla,5 Oak Street',
      '',
      'Address,Name',
      '9 Elm Road,Tom'
    )
  ).toEqual(['5 Oak Street', '9 Elm Road']);
});

test.each([
  ['Name,Address,Name,Address', 'Orla,5 Oak Street,Tom,9 Elm Road'],
  [
    'Venue Street,Venue City,Office Street,Office City',
    '5 Oak Street,Reno,9 Elm Road,Boise',
  ],
])('a second address beside the first gets a warning: %s', async (...lines) => {
  expect(await readLines(...lines)).toMatchObject({
    stops: [{ address: expect.stringMatching(/^5 Oak Street(, Reno)?$/) }],
    warnings: [{ row: 1, code: 'unread_column' }],
  });
});

test('values that end like a header do not make one', async () => {
  expect(
    await addressesOf(
      'Orla;Oak Street;5;Kansas City;Y',
      'Tom;Elm Road;9;Carson City;N'
    )
  ).toHaveLength(2);
});

test.each([
  '01:00-03:00',
  '1-3am',
  '4 a.m. to 6 a.m.',
  'ab 5 Uhr',
  '1-3pm',
  '5-14',
  '6-9',
])(
  'the window %s leaves no doubt about the half of the day',
  async (window) => {
    const { warnings } = await readLines(
      'Address,Window',
      `5 Oak Street,${window}`
    );
    expect(warnings).toEqual([]);
  }
);
