import { expect, test } from 'vitest';
import { between, BUILT_IN_VEHICLES } from '../model';
import { describeLoads, METRIC } from './format';
import { itineraryOf } from './itinerary';
import { draftPlan, fakePorts, north, optimized } from '../planningFixtures';

test('words each drive, wait and late arrival', async () => {
  const { plan } = await optimized(
    draftPlan({
      returnToStart: true,
      visits: [
        {
          ...north(10),
          label: 'Bakery',
          externalId: 'A-1',
          hours: between(null, '08:04'),
          placement: 'first',
        },
        { ...north(20), hours: between('09:00', null), serviceMin: 5 },
        { ...north(20), serviceMin: 3, placement: 'last' },
      ],
    })
  );
  const { start, stops, finish } = itineraryOf(plan, METRIC);
  expect(start).toMatchObject({ name: 'Leave Depot', time: { text: '08:00' } });
  expect(
    stops.map((row) => [
      row.number,
      row.name,
      row.detail,
      row.drive,
      row.time.text,
      row.badges.map(({ label }) => label),
    ])
  ).toEqual([
    [
      1,
      'Bakery',
      'Stop 1 · by 08:04 · A-1',
      '10.0 km · 10 min',
      '08:10',
      ['6 min late, even if first', 'Go first'],
    ],
    [2, 'Stop 2', 'from 09:00', '10.0 km · 10 min', '09:00', ['Wait 40 min']],
    [3, 'Stop 3', '3 min at the stop', null, '09:05', ['Go last']],
  ]);
  expect(finish).toMatchObject({
    name: 'Back at Depot',
    drive: '20.0 km · 20 min',
    time: { text: '09:28' },
  });
  expect(itineraryOf(plan, { ...METRIC, units: 'mi' }).stops[0].drive).toBe(
    '6.2 mi · 10 min'
  );
});

test('lists a truck’s break, night and second day on a 12-hour leg', async () => {
  const vehicle = { ...BUILT_IN_VEHICLES.truck, hours: { kind: 'eu' } };
  const { plan } = await optimized(
    draftPlan({
      date: '2027-03-01',
      departTime: '06:00',
      visits: [north(720)],
    }),
    fakePorts(),
    { vehicle }
  );
  const {
    start,
    stops: [row],
  } = itineraryOf(plan, METRIC);
  expect(start.interludes[0].text).toBe('Mon 1 Mar');
  expect(row.interludes.map(({ text }) => text)).toEqual([
    'Break 10:30–11:15 · 45 min',
    'Night’s rest 15:45–02:45 · 11 h',
    'Tue 2 Mar',
  ]);
  expect(row.time).toMatchObject({ clock: '05:45', note: 'Tue 2 Mar' });
});

test('says "about" from the first leg that is not routed yet', async () => {
  const { plan } = await optimized(draftPlan({ visits: [{}, {}, {}] }));
  plan.schedule.calls[plan.visits[1].id].leg.estimated = true;
  const { stops, finish } = itineraryOf(plan, METRIC);
  expect(stops.map(({ drive }) => drive)).toEqual([
    '5.0 km · 5 min',
    'about 5.0 km · 5 min',
    '5.0 km · 5 min',
  ]);
  expect([...stops, finish].map(({ time }) => time.note)).toEqual([
    '',
    'about',
    'about',
    'about',
  ]);
});

test.each([
  [
    '8 Thistel Dell Court, Owings Mills, MD',
    '8 Thistel Dell Court',
    'Owings Mills, MD',
  ],
  ['Flat 2, 10 High Street, Leeds', 'Flat 2, 10 High Street', 'Leeds'],
  ['52.5200001, 13.4050001', '52.5200001, 13.4050001', '0 min at the stop'],
])('names %s by its street', async (address, name, detail) => {
  const { plan } = await optimized(draftPlan({ visits: [{ address }] }));
  expect(itineraryOf(plan, METRIC).stops[0]).toMatchObject({ name, detail });
});

test('the loads say how many trips they take', async () => {
  const load = { weightKg: 60, volumeM3: 0, parcels: 0 };
  const capacity = { weightKg: 100, volumeM3: null, parcels: null };
  const { plan } = await optimized(
    draftPlan({ visits: [{ load }, { load }] }),
    fakePorts(),
    { vehicle: { ...BUILT_IN_VEHICLES.van, capacity, reloadMin: 20 } }
  );
  expect(describeLoads(plan.schedule, 'km')).toEqual([
    'Load at departure: 60 kg',
    'Highest load: 60 kg',
    '2 trips, with 1 reload at the start',
  ]);
});
