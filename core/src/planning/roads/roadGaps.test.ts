import { expect, test } from 'vitest';
import {
  draftPlan,
  fakePorts,
  north,
  optimized,
  testContext,
} from '../../planningFixtures';
import {
  describeRoadGap,
  locatedAt,
  packRoadTable,
  roadGapsOf,
  setStopLocation,
  unpackRoadTable,
} from '..';

const roadGaps = [
  { index: 0, metres: 120 },
  { index: 2, metres: 640 },
];
const draft = draftPlan({ visits: [north(1), north(2), north(3)] });

test('stops far from their road are named, farthest first, also from a stored table', async () => {
  const { plan, table } = await optimized(draft, fakePorts({ roadGaps }));
  expect([...roadGapsOf(plan, unpackRoadTable(packRoadTable(table)))]).toEqual([
    [draft.visits[1].id, 640],
    [draft.start.id, 120],
  ]);
});

test('a moved pin loses its gap, and the others keep theirs', async () => {
  const first = await optimized(draft, fakePorts({ roadGaps }));
  const moved = setStopLocation(
    first.plan,
    draft.visits[1].id,
    locatedAt(north(2.5)),
    testContext('new')
  );
  const { plan, table } = await optimized(moved, fakePorts(), {
    table: first.table,
  });
  expect([...roadGapsOf(plan, table)]).toEqual([[draft.start.id, 120]]);
  expect(Object.keys(table.roadGaps!)).toHaveLength(1);
});

test('a gap is told in tens of metres or feet', () => {
  expect(describeRoadGap(657, 'km')).toBe('660 m from the road');
  expect(describeRoadGap(657, 'mi')).toBe('2,160 ft from the road');
});
