import { expect, test } from 'vitest';
import { readLines } from './testFiles';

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
