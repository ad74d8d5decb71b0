import { expect, test } from 'vitest';
import { readPastedText } from './lists';
import { readLines } from './testFiles';

const ADDRESSES = ['5 Oak Street', '9 Elm Road', 'Lantern Falls Viewpoint'];

async function readBothWays(first: string) {
  const { stops } = await readLines(first, ...ADDRESSES);
  const pasted = await readPastedText([first, ...ADDRESSES].join('\n'));
  return [stops, pasted.kind === 'list' ? pasted.entries : []].map((entries) =>
    entries.map(({ address }) => address)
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
