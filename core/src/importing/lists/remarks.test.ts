import { expect, test } from 'vitest';
import { readPastedText } from '../typedText';
import { readLines } from '../testFiles';

const ADDRESSES = ['5 Oak Street', '9 Elm Road', 'Lantern Falls Viewpoint'];

async function readBothWays(first: string) {
  const { stops } = await readLines(first, ...ADDRESSES);
  const pasted = await readPastedText([first, ...ADDRESSES].join('\n'));
  return [stops, pasted.kind === 'list' ? pasted.reading.stops : []].map(
    (entries) => entries.map(({ address }) => address)
  );
}

test.each([
  'Tuesday deliveries',
  'Deliveries for 2 March 2027',
  'Stops 02/03/2027',
  'Route Monday',
  'Van 2 route',
  'Delivery list - north',
  'Lieferliste Dienstag',
  'Tuesday',
  '2 March 2027',
  '02.03.2027',
  'Van 2 - afternoon',
  'Corvid Foods Ltd\nNorth side\n',
])('the title "%s" is no stop', async (title) => {
  expect(await readBothWays(title)).toEqual([ADDRESSES, ADDRESSES]);
});

test.each([
  'Route 66 Museum',
  'Ruby Tuesday',
  'Tour Eiffel',
  'MIT List Visual Arts Center',
  '12 Old Coach Route',
  '4 Route de Lyon',
])('the place "%s" is one', async (place) => {
  const all = [place, ...ADDRESSES];
  expect(await readBothWays(place)).toEqual([all, all]);
});

test('a first line that may be either is kept with a warning, and what is left out is named', async () => {
  expect(
    await readLines(
      'North side',
      '5 Oak Street',
      'Afternoon',
      '9 Elm Road',
      'Total: 2'
    )
  ).toMatchObject({
    stops: [{ row: 1 }, { row: 2 }, { row: 4 }],
    warnings: [{ row: 1, code: 'maybe_no_stop' }],
    notices: [
      'Left out as a title, total or footer: "Afternoon" (row 3), "Total: 2" (row 5).',
    ],
  });
});
