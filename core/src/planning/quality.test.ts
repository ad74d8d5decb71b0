import { describe, expect, it } from 'vitest';

import {
  between,
  BUILT_IN_VEHICLES,
  DEFAULT_WORKDAY,
  lateVisits,
  routeTotalsOf,
} from '../model';
import {
  BERLIN,
  draftPlan,
  fakePorts,
  jobFor,
  north,
  optimized,
  testContext,
} from '../planningFixtures';
import { nodesInOrder, tripOf } from '../schedule';
import { createRandom, shuffle } from '../solver';
import { clockAfter, HOUR, MINUTE, timeOf } from '../time';
import { sharePlan } from './share';

/** Rush hours, and a price on leaving or arriving against the direction of the drive. */
const town = () =>
  fakePorts({
    traffic: 'typical',
    hourlyFactors: [1.9, 1.6, 1.2, 1.1, 1.1, 1.2, 1.3, 1.5, 1.9, 1.8, 1.3, 1],
    turning({ from, to, fromApproach, toApproach }) {
      const heading = to.lat > from.lat ? 1 : 0;
      return 0.7 * ((fromApproach ^ heading) + (toApproach ^ heading));
    },
  });

const van = { ...BUILT_IN_VEHICLES.van, hours: DEFAULT_WORKDAY };
const vanOf = (weightKg) => ({
  ...van,
  capacity: { ...van.capacity, weightKg },
  reloadMin: 15,
});
const slot = (from, hours) =>
  between(clockAfter(from * HOUR), clockAfter((from + hours) * HOUR));
const shopHours = {
  ...slot(8, 2),
  windows: [...slot(8, 2).windows, ...slot(13, 5).windows],
};

function orders(count, detailsOf) {
  const random = createRandom(count);
  return Array.from({ length: count }, (_, index) => ({
    lat: BERLIN.lat + 0.08 * (random() - 0.5),
    lon: BERLIN.lon + 0.12 * (random() - 0.5),
    serviceMin: 2,
    ...detailsOf(index),
  }));
}

/** The minutes of driving that the rows give in three orders. No stop may be late. */
async function drivesOf(visits, vehicle) {
  const drives = [];
  let table = null;
  for (const seed of [1, 2, 3]) {
    shuffle(visits, createRandom(seed));
    const draft = draftPlan({
      returnToStart: true,
      goal: 'drive-less',
      visits,
    });
    const found = await optimized(draft, town(), {
      vehicle,
      table,
      searchWork: 3000,
    });
    ({ table } = found);
    expect(lateVisits(found.plan)).toEqual([]);
    drives.push(routeTotalsOf(found.plan).drive / MINUTE);
  }
  return drives;
}

describe('with hourly traffic, turns and a lunch break', () => {
  it('a day with windows comes within 2% of the best known, in any order of its rows', async () => {
    const visits = orders(100, (index) =>
      index % 6 === 0 ? { hours: slot(8 + (index % 5), 3) } : {}
    );
    expect(Math.max(...(await drivesOf(visits, van)))).toBeLessThan(
      1.02 * 106.5
    );
  });

  it('so does one with collections, reloads and shops that close at midday', async () => {
    const visits = orders(90, (index) => ({
      load: { weightKg: 1 + (index % 17), volumeM3: 0, parcels: 0 },
      task: index % 11 === 0 ? 'collection' : 'delivery',
      ...(index % 8 === 0 && { hours: shopHours }),
    }));
    expect(Math.max(...(await drivesOf(visits, vanOf(450))))).toBeLessThan(
      1.02 * 106.3
    );
  });

  it('a wait is not filled with a reload that no load needs', async () => {
    const visits = orders(12, (index) => ({
      ...north(0.1 * (index + 1)),
      load: { weightKg: 10, volumeM3: 0, parcels: 0 },
      hours: slot(9 + 2 * (index % 4), 1),
    }));
    const vehicle = vanOf(100);
    const { plan } = await optimized(draftPlan({ visits }), town(), {
      vehicle,
    });
    const nodes = nodesInOrder(tripOf(plan, vehicle));
    expect(nodes).toHaveLength(visits.length + 1);
  });

  it('even days in three slots end within a quarter of an hour of each other', async () => {
    const visits = orders(120, (index) => ({
      serviceMin: 6,
      hours: slot(8 + 3 * (index % 3), 3),
    }));
    const draft = draftPlan({ returnToStart: true, visits });
    const { routes } = await sharePlan(
      {
        ...jobFor(draft, { vehicle: van, searchWork: 1000 }),
        vehicles: [van, van, van],
        goal: 'even-days',
        newId: testContext('van').newId,
      },
      town()
    );
    const ends = routes.map(({ plan }) => timeOf(routeTotalsOf(plan).finishAt));
    expect(routes.flatMap(({ plan }) => lateVisits(plan))).toEqual([]);
    expect(Math.max(...ends) - Math.min(...ends)).toBeLessThan(15 * MINUTE);
  });
});
