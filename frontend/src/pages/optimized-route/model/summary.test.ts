import { between, BUILT_IN_VEHICLES } from '@route-optimizer/core/model';
import { METRIC } from '@route-optimizer/core/wording';
import {
  draftPlan,
  fakePorts,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { describeChange, summaryOf } from './summary';

async function summarize(visits, roads = {}) {
  const { plan } = await optimized(draftPlan({ visits }), fakePorts(roads));
  return summaryOf(plan, BUILT_IN_VEHICLES.car, METRIC);
}

test('gives the totals, the saving and the conditions used', async () => {
  const snow = {
    traffic: 'typical',
    weatherFactor: 1.25,
    weather: { kind: 'snow', hours: 8 },
  };
  const summary = await summarize(
    [{ ...north(40), serviceMin: 10 }, north(20)],
    snow
  );
  expect(summary.figures.map(({ value }) => value)).toEqual([
    '40.0 km',
    '50 min',
    '10 min',
    '09:00',
  ]);
  expect(summary).toMatchObject({
    subtitle: '2 stops · Tue 2 Mar · Car',
    savings: {
      text: 'Saves 20.0 km and 25 min on the order entered',
      isGain: true,
    },
    conditions: 'Typical traffic · Snow, +25%',
    punctuality: null,
    advice: [],
  });
});

test('admits a longer drive that a window forces', async () => {
  const summary = await summarize([
    { ...north(10), serviceMin: 60 },
    { ...north(30), hours: between(null, '08:35') },
  ]);
  expect(summary.savings).toEqual({
    text: '20.0 km and 20 min more than the order entered',
    isGain: false,
  });
  expect(summary.punctuality.label).toBe('All on time');
});

test('warns of a stop that no order reaches in time', async () => {
  const summary = await summarize([
    { ...north(45), hours: between(null, '08:30') },
  ]);
  expect(summary.punctuality.label).toBe('1 late');
  expect(summary.advice).toMatchObject([
    {
      title: '1 stop late, by 15 min',
      message: expect.stringContaining('even going first'),
    },
  ]);
});

test('offers a later departure, opening hours and rests', async () => {
  const waiting = await summarize([
    { ...north(10), hours: between('10:00', null) },
  ]);
  expect(waiting.advice).toMatchObject([
    { kind: 'leave-later', actionLabel: 'Leave at 09:50' },
  ]);
  const long = await summarize([
    { ...north(1200), hours: between(null, '17:00') },
  ]);
  expect(long.advice.map(({ kind }) => kind)).toEqual([
    'opening-hours',
    'late',
    'rests',
  ]);
});

test.each([
  [
    { km: 2.44, drive: 360, finish: 360, lateStops: 1 },
    '+2.4 km · +6 min driving · 1 more stop late',
  ],
  [
    { km: -1, drive: -120, finish: 1800, lateStops: -2 },
    '−1.0 km · −2 min driving · finish 30 min later · 2 fewer stops late',
  ],
  [
    { km: 3, drive: 240, finish: 0, lateStops: 0 },
    '+3.0 km · +4 min driving · same finish',
  ],
  [
    { km: 0.01, drive: 6, finish: 6, lateStops: 0 },
    'No change in distance or time',
  ],
])('words the cost of a move: %j', (change, words) => {
  expect(describeChange(change, 'km')).toBe(words);
});

test.each([
  [[0], 'The start is 660 ft from the road'],
  [[1], '1 stop is 980 ft from the road'],
  [[1, 2], '2 stops are up to 1,310 ft from the road'],
])(
  'tells of the points %j being far from their road',
  async (indexes, title) => {
    const roadGaps = indexes.map((index) => ({
      index,
      metres: 200 + 100 * index,
    }));
    const { plan } = await optimized(
      draftPlan({ visits: [north(1), north(2)] }),
      fakePorts({ roadGaps })
    );
    expect(
      summaryOf(plan, BUILT_IN_VEHICLES.car, { ...METRIC, units: 'mi' }).advice
    ).toMatchObject([{ kind: 'road-gaps', title }]);
  }
);

test('tells of a stop that is due while its road is closed', async () => {
  const draft = draftPlan({
    visits: [north(1), { ...north(2), hours: between('08:00', '10:00') }],
  });
  const [from, until] = ['00:00', '19:00'].map(
    (time) => `${draft.route.date}T${time}`
  );
  const { plan } = await optimized(
    draft,
    fakePorts({ closures: [{ index: 2, from, until }] })
  );
  expect(summaryOf(plan, BUILT_IN_VEHICLES.car, METRIC).advice).toMatchObject([
    {
      title: '1 stop is behind a closed road',
      message: expect.stringContaining('until 19:00'),
    },
  ]);
});
