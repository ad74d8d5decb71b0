import { readEntries } from '@route-optimizer/core/importing';
import {
  addStops,
  createPlan,
  defaultStopDetails,
  locatedAt,
  setStart,
} from '@route-optimizer/core/model';
import { applyImport, tickKey } from './selection';

let ids = 0;
const context = { now: '2027-03-01T10:00:00Z', newId: () => `id-${ids++}` };

function planWith(count: number) {
  const plan = createPlan(
    {
      name: 'Tuesday',
      date: '2027-03-02',
      departTime: '08:00',
      vehicleProfileId: 'car',
    },
    context
  );
  return addStops(
    plan,
    Array.from({ length: count }, () => ({
      ...defaultStopDetails(),
      address: '1, 1',
    })),
    context
  ).plan;
}

const reading = readEntries(
  Array.from({ length: 10 }, (_, index) => ({
    address: `${index + 1} Oak Street`,
    label: '',
  }))
);
const choice = {
  source: 'paste' as const,
  reading,
  unticked: new Set<string>(),
  keepsOverflow: false,
  defaultServiceMin: 7,
  locations: new Map(),
};

test('a row that is left out makes room for the next, and what was found is kept', () => {
  const locations = new Map([['1 Oak Street', locatedAt({ lat: 2, lon: 3 })]]);
  const { plans, batches, added, dropped } = applyImport(
    planWith(198),
    { ...choice, unticked: new Set([tickKey(reading.stops[1])]), locations },
    context
  );
  expect(plans.map(({ visits }) => visits.slice(198))).toMatchObject([
    [
      {
        address: '1 Oak Street',
        location: { point: { lat: 2 } },
        serviceMin: 7,
      },
      { address: '3 Oak Street', location: { status: 'pending' } },
    ],
  ]);
  expect({ added, dropped }).toEqual({ added: 2, dropped: 7 });
  expect(batches).toMatchObject([
    { source: 'paste', rowCount: 10, acceptedCount: 2 },
  ]);
});

test('rows past the limit become a second route', () => {
  const { plans, batches, dropped } = applyImport(
    planWith(195),
    { ...choice, keepsOverflow: true },
    context
  );
  expect(plans.map(({ route, visits }) => [route.name, visits.length])).toEqual(
    [
      ['Tuesday', 200],
      ['Tuesday (2)', 5],
    ]
  );
  expect(batches.map(({ routeId }) => routeId)).toEqual(
    plans.map(({ route }) => route.id)
  );
  expect(dropped).toBe(0);
});

test('the depot becomes the start only of a route that has none', () => {
  const withDepot = {
    ...choice,
    reading: {
      ...reading,
      start: { ...reading.stops[0], address: '1 Yard Road' },
    },
  };
  expect(
    applyImport(planWith(0), withDepot, context).plans[0].start
  ).toMatchObject({ address: '1 Yard Road', location: { status: 'pending' } });
  const started = setStart(planWith(0), { address: 'Home' }, context);
  expect(applyImport(started, withDepot, context).plans[0].start.address).toBe(
    'Home'
  );
});
