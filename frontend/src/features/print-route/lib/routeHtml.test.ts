import { BUILT_IN_VEHICLES } from '@route-optimizer/core/model';
import { advance } from '@route-optimizer/core/running';
import { METRIC } from '@route-optimizer/core/wording';
import {
  draftPlan,
  fakePorts,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { driven } from '@route-optimizer/core/runningFixtures';
import { routeHtml } from './routeHtml';

const MARKUP = '<img src=x onerror="alert(1)">';

test('a driver’s rests are printed before the stop that they delay', async () => {
  const vehicle = { ...BUILT_IN_VEHICLES.truck, hours: { kind: 'eu' } };
  const { plan } = await optimized(
    draftPlan({ visits: [north(300)] }),
    fakePorts(),
    { vehicle }
  );
  expect(routeHtml(plan, [], new Map(), METRIC)).toMatch(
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
    { ...context, now: '2027-03-04T12:40:00Z' }
  );
  expect(routeHtml(done, [], new Map(), METRIC)).toMatch(
    /<p>Thu 4 Mar 2027 · 1 stop.*<p>Start 13:00.*<p>Finish 13:40.*<td>13:40</s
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
  const plan = driven(
    await optimized(draftPlan({ name: `</title>${MARKUP}`, visits: [visit] }))
  );
  const proof = {
    stopId: plan.visits[0].id,
    recipientName: MARKUP,
    comment: MARKUP,
    signatureSvg: '<svg onload="x"/>',
    attempt: 1,
    photoUris: [],
    position: null,
  };
  const html = routeHtml(plan, [proof], new Map(), METRIC);
  expect(html).not.toMatch(/<img src=x|<svg/);
  expect(html.match(/&lt;img src=x/g)).toHaveLength(9);
});

test('gives times and distances in the user’s units, and names a lost photo', async () => {
  const plan = driven(await optimized(draftPlan({ visits: [{}] })));
  const html = routeHtml(
    plan,
    [{ stopId: plan.visits[0].id, attempt: 1, photoUris: ['lost.jpg'] }],
    new Map(),
    { ...METRIC, units: 'mi' }
  );
  expect(html).toMatch(/<td>08:05<\/td>\s*<td>3.1 mi<\/td>/);
  expect(html).toContain('A photo could not be read.');
});

test('a sheet to drive by has the phone number and the gate code', async () => {
  const extras = [{ name: 'Gate code', value: '0882' }];
  const { plan } = await optimized(
    draftPlan({ visits: [{ phone: '555-0102', extras }] })
  );
  expect(routeHtml(plan, [], new Map(), METRIC)).toContain(
    '<p>555-0102 · Gate code: 0882</p>'
  );
});
