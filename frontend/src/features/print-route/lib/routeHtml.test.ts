import { BUILT_IN_VEHICLES } from '@route-optimizer/core/planning';
import {
  draftPlan,
  fakePorts,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { advance } from '@route-optimizer/core/running';
import { routeHtml } from './routeHtml';

jest.mock('@/entities/proof', () =>
  jest.requireActual('@/entities/proof/model/outcome')
);

const MARKUP = '<img src=x onerror="alert(1)">';

test('a driver’s rests are printed before the stop that they delay', async () => {
  const vehicle = { ...BUILT_IN_VEHICLES.truck, hours: { kind: 'eu' } };
  const { plan } = await optimized(
    draftPlan({ visits: [north(300)] }),
    fakePorts(),
    { vehicle }
  );
  expect(routeHtml(plan, [], 'km')).toMatch(
    /Break 12:30–13:15 · 45 min.*Stop 1/s
  );
});

test('a completed route is dated by the day and the year that it was driven', async () => {
  const { plan, table } = await optimized(draftPlan({ visits: [{}] }));
  const context = {
    vehicle: BUILT_IN_VEHICLES.car,
    table,
    now: '2027-03-04T12:00:00Z',
  };
  const started = advance(plan, { kind: 'start' }, context);
  const done = advance(
    started,
    { kind: 'deliver', stopId: plan.visits[0].id },
    context
  );
  expect(routeHtml(done, [], 'km')).toMatch(
    /<p>Thu 4 Mar 2027 · 1 stop.*<p>Start \d\d:\d\d/s
  );
});

test('users’ text stays text', async () => {
  const visit = {
    address: MARKUP,
    label: MARKUP,
    externalId: MARKUP,
    note: MARKUP,
    tags: [MARKUP],
  };
  const { plan } = await optimized(
    draftPlan({ name: `</title>${MARKUP}`, visits: [visit] })
  );
  const proof = {
    stopId: plan.visits[0].id,
    recipientName: MARKUP,
    comment: MARKUP,
    signatureSvg: '<svg onload="x"/>',
    photos: [],
    lat: null,
    lon: null,
  };
  const html = routeHtml(plan, [proof], 'km');
  expect(html).not.toMatch(/<img src=x|<svg/);
  expect(html.match(/&lt;img src=x/g)).toHaveLength(9);
});

test('gives ETAs and distances in the user’s units, and names a lost photo', async () => {
  const { plan } = await optimized(draftPlan({ visits: [{}] }));
  const html = routeHtml(
    plan,
    [{ stopId: plan.visits[0].id, photos: [null], lat: null, lon: null }],
    'mi'
  );
  expect(html).toMatch(/<td>08:05<\/td>\s*<td>3.1 mi<\/td>/);
  expect(html).toContain('A photo could not be read.');
});
