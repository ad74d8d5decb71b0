import { BUILT_IN_VEHICLES } from '@route-optimizer/core/planning';
import {
  draftPlan,
  fakePorts,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { itineraryOf } from './itinerary';

test('words each drive, wait and late arrival', async () => {
  const { plan } = await optimized(
    draftPlan({
      returnToStart: true,
      visits: [
        {
          ...north(10),
          label: 'Bakery',
          externalId: 'A-1',
          windowEnd: '08:04',
          placement: 'first',
        },
        { ...north(20), windowStart: '09:00', serviceMin: 5 },
        { ...north(20), serviceMin: 3, placement: 'last' },
      ],
    })
  );
  const { start, stops, finish } = itineraryOf(plan, 'km');
  expect(start).toEqual({ name: 'Leave Depot', clock: '08:00', note: '' });
  expect(
    stops.map((row) => [
      row.position,
      row.name,
      row.detail,
      row.drive,
      row.clock,
      row.badges.map(({ label }) => label),
    ])
  ).toEqual([
    [
      1,
      'Bakery',
      'by 08:04 · A-1 · Stop 1',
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
    clock: '09:28',
  });
  expect(itineraryOf(plan, 'mi').stops[0].drive).toBe('6.2 mi · 10 min');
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
    firstDay,
    stops: [row],
  } = itineraryOf(plan, 'km');
  expect(firstDay).toBe('Mon 1 Mar');
  expect(row.interludes.map(({ text }) => text)).toEqual([
    'Break 10:30–11:15 · 45 min',
    'Night’s rest 15:45–02:45 · 11 h',
    'Tue 2 Mar',
  ]);
  expect(row).toMatchObject({ clock: '05:45', note: 'Tue 2 Mar' });
});

test('says "about" from the first leg that is not routed yet', async () => {
  const { plan } = await optimized(draftPlan({ visits: [{}, {}, {}] }));
  const visits = plan.visits.map((stop, index) => ({
    ...stop,
    leg: { ...stop.leg, estimated: index === 1 },
  }));
  const { stops, finish } = itineraryOf({ ...plan, visits }, 'km');
  expect(stops.map(({ drive }) => drive)).toEqual([
    '5.0 km · 5 min',
    'about 5.0 km · 5 min',
    '5.0 km · 5 min',
  ]);
  expect([...stops, finish].map(({ note }) => note)).toEqual([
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
  expect(itineraryOf(plan, 'km').stops[0]).toMatchObject({ name, detail });
});
