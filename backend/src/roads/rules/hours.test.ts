import { afterEach, expect, it, vi } from 'vitest';
import { drivesOnRight, instantOfClock, spansOf } from '.';

const LONDON = { lat: 51.5, lon: -0.12 };
const PARIS = { lat: 48.86, lon: 2.35 };

function spans(
  hours: string,
  place: typeof PARIS,
  from: string,
  until: string
) {
  return spansOf(hours, place, {
    from: Date.parse(`2027-${from}`),
    until: Date.parse(`2027-${until}`),
  }).map((span) =>
    [span.from, span.until]
      .map((ms) => new Date(ms).toISOString().slice(5, 16))
      .join(' ')
  );
}

afterEach(() => {
  vi.unstubAllEnvs();
});

it('joins a night across midnight', () => {
  expect(spans('Fr 22:00-06:00', PARIS, '03-01', '03-08')).toEqual([
    '03-05T22:00 03-06T06:00',
  ]);
});

it('takes the holidays of the country, and their eves', () => {
  expect(spans('PH', LONDON, '07-10', '07-20')).toEqual([]);
  expect(
    spans('PH -1 day 22:00-24:00; PH 00:00-22:00', PARIS, '07-10', '07-24')
  ).toEqual(['07-13T22:00 07-14T22:00']);
});

it('goes by the clock and the sun of the place, wherever the server is', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(spans('09:00-sunset', PARIS, '06-21', '06-22')).toEqual([
    expect.stringMatching(/^06-21T09:00 06-21T(21:5|22:0)/),
  ]);
});

it('finds the instant of a clock time on the day that the clocks change', () => {
  expect(instantOfClock(PARIS, Date.parse('2027-03-28T01:30Z'))).toBe(
    Date.parse('2027-03-28T01:30+01:00')
  );
  expect(instantOfClock(PARIS, Date.parse('2027-03-28T03:00Z'))).toBe(
    Date.parse('2027-03-28T03:00+02:00')
  );
});

it('knows the side of the road', () => {
  expect([LONDON, PARIS].map(drivesOnRight)).toEqual([false, true]);
});
