import { expect, test } from 'vitest';
import { draftPlan, fakePorts, north, optimized } from '../../planningFixtures';
import { closedRoadsOf, packRoadTable, unpackRoadTable } from '..';

test('only a stop that is due while its road is closed is named, also from a stored table', async () => {
  const draft = draftPlan({ visits: [north(1), north(2), north(3)] });
  const { date } = draft.route;
  const closures = [
    { index: 1, from: `${date}T00:00`, until: `${date}T06:00` },
    { index: 1, from: `${date}T22:00` },
    { index: 2, from: `${date}T06:00`, until: `${date}T19:00` },
    { index: 3, from: `${date}T00:00` },
  ];
  const { plan, table } = await optimized(draft, fakePorts({ closures }));
  expect([
    ...closedRoadsOf(plan, unpackRoadTable(packRoadTable(table))),
  ]).toEqual([
    [draft.visits[1].id, 'Road closed until 19:00'],
    [draft.visits[2].id, 'Road closed'],
  ]);
});
