import { describe, expect, it, vi } from 'vitest';

import {
  addStops,
  createPlan,
  defaultStopDetails,
  editStop,
  locatedAt,
  optimizeBlocker,
  removeStop,
  setStart,
} from '../model';
import { draftPlan, optimized } from '../planningFixtures';
import { driven } from '../runningFixtures';
import { addressKey } from './corrections';
import { locateAddresses, locationFrom, placeAfterPick } from './locate';
import { farStops, repeatedOrders } from './oddStops';
import {
  applyAnswers,
  geocodePlan,
  locatePending,
  pendingStops,
  placeStop,
  stopsNeedingAttention,
} from './pendingStops';

let ids = 0;
const context = {
  now: '2027-03-02T07:00:00Z',
  newId: () => `id-${(ids += 1)}`,
};
const exact = { address: '1 Main Street', lat: 1, lon: 2, exact: true };
const guess = { ...exact, exact: false };

function planOf(stops) {
  const empty = createPlan(
    {
      name: 'Day',
      date: '2027-03-02',
      departTime: '08:00',
      vehicleProfileId: 'car',
    },
    context
  );
  return addStops(
    empty,
    stops.map((stop) => ({
      ...defaultStopDetails(),
      ...stop,
      location: stop.lat && locatedAt(stop),
    })),
    context
  ).plan;
}

function server() {
  return vi.fn(async (queries: string[]) =>
    queries.map((query) =>
      query === 'nowhere' ? [] : query === 'vague' ? [guess] : [exact]
    )
  );
}

describe('locationFrom', () => {
  it.each([
    [[exact], 'ok'],
    [[guess], 'ambiguous'],
    [[exact, exact], 'ambiguous'],
    [[], 'failed'],
  ])('accepts only a lone exact suggestion: %j', (suggestions, status) => {
    expect(locationFrom(suggestions)).toMatchObject({ status });
  });
});

describe('locateAddresses', () => {
  it('asks once about each text that it cannot answer itself', async () => {
    const geocodeBatch = server();
    const corrections = new Map([
      [
        addressKey('Höfle 3, Vaduz'),
        { lat: 47, lon: 9, address: 'Höfle 3, Vaduz' },
      ],
    ]);
    const long = 'x'.repeat(501);
    const answers = await locateAddresses(
      ['a', 'a', 'HOFLE 3 vaduz.', '10.5, 20', ' , ', long],
      { geocodeBatch, corrections }
    );
    expect(geocodeBatch.mock.calls).toEqual([[['a'], null]]);
    expect(answers.get('HOFLE 3 vaduz.')).toEqual({
      ...locatedAt({ lat: 47, lon: 9 }),
      isCorrected: true,
    });
    expect(answers.get('10.5, 20')).toEqual(locatedAt({ lat: 10.5, lon: 20 }));
    expect(answers.get(long)?.status).toBe('failed');
  });

  it('splits a list that is too long for one call', async () => {
    const geocodeBatch = server();
    const answers = await locateAddresses(
      Array.from({ length: 620 }, (_, at) => `${at} Main St`),
      { geocodeBatch }
    );
    expect(geocodeBatch.mock.calls.map(([queries]) => queries.length)).toEqual([
      500, 120,
    ]);
    expect(answers.size).toBe(620);
  });

  it('refuses an answer that does not line up with the questions', async () => {
    await expect(
      locateAddresses(['a', 'b'], { geocodeBatch: async () => [[exact]] })
    ).rejects.toThrow('1 of 2');
  });

  it('keeps different houses under different keys', () => {
    const keys = [
      '1-2 High St',
      '12 High St',
      '1/2 High St',
      '12a High St',
      '1 2 High St',
    ].map(addressKey);
    expect(new Set(keys).size).toBe(5);
  });
});

describe('a correction of an earlier release', () => {
  const pin = { lat: 47, lon: 9 };
  it.each([
    ['nowhere', pin, { point: pin, isCorrected: true }],
    ['vague', pin, { point: pin, isCorrected: true }],
    ['real', { lat: 1, lon: 2 }, locatedAt(exact)],
    ['real', pin, { status: 'ambiguous', suggestions: [exact, pin] }],
  ])(
    'for "%s" at %j never overrules a sure answer',
    async (text, old, expected) => {
      const answers = await locateAddresses([text], {
        geocodeBatch: server(),
        corrections: new Map([[text, old]]),
      });
      expect(answers.get(text)).toMatchObject(expected);
    }
  );
});

describe('placeAfterPick', () => {
  const house = { ...exact, address: '1 Main Street, Wrenford' };
  const gate = { lat: 1.001, lon: 2 };
  it.each([
    ['1 Main Street, Wrenford', gate, [], gate],
    ['1 main street', gate, [], gate],
    ['1 Main St', gate, [], gate],
    ['1 Main St', { lat: 5, lon: 2 }, [], house],
    ['1 Main St', gate, [{ ...house, ...gate }], house],
    ['2 Main Street', gate, [], house],
  ])(
    'with "%s" remembered at %j, beside %j',
    (address, pin, others, expected) => {
      const corrections = new Map([[addressKey(address), { ...pin, address }]]);
      expect(
        placeAfterPick('1 Main St', house, [house, ...others], corrections)
      ).toMatchObject({
        address: house.address,
        location: locatedAt(expected),
      });
    }
  );
});

describe('pending stops', () => {
  it('resolves them in one batch near the start, keeping the typed text', async () => {
    const geocodeBatch = server();
    const plan = setStart(
      planOf([
        { address: '1 main st, apt 4' },
        { address: 'vague' },
        { address: 'nowhere' },
      ]),
      { address: '5, 6' },
      context
    );
    const next = await geocodePlan(plan, { geocodeBatch }, context);
    expect(geocodeBatch.mock.calls).toEqual([
      [['1 main st, apt 4', 'vague', 'nowhere'], { lat: 5, lon: 6 }],
    ]);
    expect(next.visits[0]).toMatchObject({
      address: '1 main st, apt 4',
      location: locatedAt(exact),
    });
    expect(
      stopsNeedingAttention(next).map(({ location }) => location.status)
    ).toEqual(['ambiguous', 'failed']);
  });

  it('drops the answer for a stop that was edited or pinned meanwhile', async () => {
    const plan = planOf([{ address: 'a' }, { address: 'b' }]);
    const answers = await locatePending(plan, { geocodeBatch: server() });
    const [edited, pinned] = plan.visits;
    const changed = editStop(
      editStop(plan, edited.id, { address: 'c' }, context),
      pinned.id,
      { location: locatedAt({ lat: 9, lon: 9 }) },
      context
    );
    expect(applyAnswers(changed, answers, context)).toBe(changed);
    expect(pendingStops(changed).map(({ address }) => address)).toEqual(['c']);
  });
});

describe('on a running route', () => {
  async function halfDriven() {
    return driven(await optimized(draftPlan({ visits: [{}, {}] })), 1);
  }

  it('leaves alone a delivered stop whose address was never found', async () => {
    const running = await halfDriven();
    const lost = {
      ...running.visits[0],
      shipment: 'S1',
      location: { status: 'failed' },
    };
    const plan = { ...running, visits: [lost, running.visits[1]] };
    expect(stopsNeedingAttention(plan)).toEqual([]);
    expect(optimizeBlocker(plan)).toBeNull();
    expect(removeStop(plan, lost.id, context)).toBe(plan);
    expect(placeStop(plan, lost, { address: '9 Elm St' }, context)).toBe(plan);
  });

  it('keeps the last stop to handle', async () => {
    const plan = await halfDriven();
    expect(removeStop(plan, plan.visits[1].id, context)).toBe(plan);
  });
});

describe('farStops', () => {
  const town = Array.from({ length: 9 }, (_, at) => ({
    lat: 47 + at * 0.01,
    lon: 9,
  }));

  it('points out a stop far from a town round, also when it is there twice', () => {
    const far = farStops(
      planOf([...town, { lat: 48, lon: 9 }, { lat: 48, lon: 9 }])
    );
    expect(
      far.map(({ stop, km }) => [stop.location.point.lat, Math.round(km)])
    ).toEqual([
      [48, 102],
      [48, 102],
    ]);
  });

  it('is quiet about a long tour, a second town and a distant depot', () => {
    const tour = [0, 2, 5, 6, 10, 15].map((lon) => ({ lat: 47, lon }));
    expect(farStops(planOf(tour))).toEqual([]);
    expect(
      farStops(planOf([...town, { lat: 48, lon: 9 }, { lat: 48.01, lon: 9 }]))
    ).toEqual([]);
    expect(
      farStops(setStart(planOf(town), { address: '50, 9' }, context))
    ).toEqual([]);
  });
});

describe('repeatedOrders', () => {
  it('finds a repeated ID or a repeated row, and not two orders at one door', () => {
    const plan = planOf([
      { address: '1 Main St', externalId: 'A1' },
      { address: '1 Main St', externalId: 'A2' },
      { address: '1 Main Street', externalId: 'a1' },
      { address: '2 Elm Rd' },
      { address: '2 elm rd.' },
      { address: '2 Elm Rd', label: 'Upstairs' },
    ]);
    const at = (stop: object) =>
      plan.visits.findIndex((visit) => visit === stop);
    expect(
      repeatedOrders(plan).map(({ stop, original }) => [at(stop), at(original)])
    ).toEqual([
      [2, 0],
      [4, 3],
    ]);
  });
});
