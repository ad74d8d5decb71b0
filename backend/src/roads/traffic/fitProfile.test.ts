import { randomLcg, randomLogNormal } from 'd3-random';
import { expect, it } from 'vitest';
import { calibrate } from './fitProfile';
import { ESTIMATED_PROFILE, factorFor } from './typicalTraffic';

/** Weekday trips in a region whose towns are 30% slower than we take them to be, and 80% at noon. */
function tripsOfSlowTowns(count: number) {
  const random = randomLcg(0.4);
  const noise = randomLogNormal.source(random)(0, 0.2);
  return Array.from({ length: count }, () => {
    const [weekday, hour] = [
      1 + Math.floor(5 * random()),
      8 + Math.floor(8 * random()),
    ];
    const urban =
      ESTIMATED_PROFILE.urban[weekday][hour] * (hour === 12 ? 1.8 : 1.3);
    const urbanShare = random() < 0.7 ? 0.95 : 0.05;
    const driving =
      10 *
      factorFor(
        { urban, rural: ESTIMATED_PROFILE.rural[weekday][hour] },
        urbanShare
      );
    const lunch = random() < 0.03 ? 45 : 0;
    return {
      weekday,
      hour,
      urbanShare,
      emptyRoadMinutes: 10,
      realMinutes: driving * noise() + lunch,
    };
  });
}

it('finds slower towns and a slow hour through noise and lunches, and leaves the country alone', () => {
  const { profile, before, after } = calibrate(
    ESTIMATED_PROFILE,
    tripsOfSlowTowns(1500)
  );
  for (const [kind, weekday, hour, truth] of [
    ['urban', 2, 9, 1.3],
    ['urban', 2, 12, 1.8],
    ['urban', 6, 20, 1.35],
    ['rural', 2, 9, 1],
  ] as const) {
    const found =
      profile[kind][weekday][hour] / ESTIMATED_PROFILE[kind][weekday][hour];
    expect(Math.abs(found / truth - 1)).toBeLessThan(0.08);
  }
  expect(after.error).toBeLessThan(0.85 * before.error);
});

it('stays within what a profile may hold', () => {
  const inSeconds = tripsOfSlowTowns(50).map((trip) => ({
    ...trip,
    realMinutes: 60 * trip.realMinutes,
  }));
  expect(
    Math.max(...calibrate(ESTIMATED_PROFILE, inSeconds).profile.urban.flat())
  ).toBe(5);
});
