import { describe, expect, it } from 'vitest';
import { draftPlan } from '../planningFixtures';
import { dailyTotals, totalsOf } from './analytics';
import { completedRoutes, findTags, tagsInUse } from './filter';
import { tallyOf } from './tally';

function finished(day, stops) {
  const plan = draftPlan({ visits: stops });
  const at = `${day}T23:30:00-05:00`;
  const events = stops.map(
    (
      { status = 'delivered', onTime = null, completedAt = at, leg = null },
      index
    ) => ({
      kind: 'attempt',
      stopId: plan.visits[index].id,
      status,
      onTime,
      completedAt,
      arrival: { at, leg },
    })
  );
  const completion = { at, finishAt: at, finalLeg: { km: 30, drive: 2700 } };
  return {
    ...plan,
    record: {
      startedAt: `${day}T21:30:00-05:00`,
      numbers: {},
      events,
      completion,
    },
  };
}
const rowOf = (plan) => ({ route: plan.route, tally: tallyOf(plan) });

const friday = rowOf(
  finished('2027-03-26', [
    { onTime: true, tags: ['Fragile'] },
    { status: 'failed', onTime: false },
    { status: 'skipped' },
  ])
);
const monday = rowOf(
  finished('2027-03-29', [
    { onTime: true, tags: ['fragile', 'cold'] },
    { onTime: true },
    {},
    {},
  ])
);

describe('analytics', () => {
  it('weighs rates by stops and hours, not by routes', () => {
    expect(totalsOf([friday, monday])).toEqual({
      routes: 2,
      delivered: 5,
      failed: 1,
      km: 60,
      drive: 5400,
      onTimeRate: 0.75,
      stopsPerHour: 1.5,
    });
  });

  it('invents no rate', () => {
    expect(totalsOf([])).toMatchObject({
      routes: 0,
      onTimeRate: null,
      stopsPerHour: null,
    });
  });

  it('puts a route on its local day and keeps idle days', () => {
    expect(
      dailyTotals([friday, monday], '2027-03-26', '2027-03-29').map(
        ({ totals }) => totals.delivered
      )
    ).toEqual([1, 0, 0, 4]);
  });
});

describe('filters', () => {
  const rows = [friday, rowOf(draftPlan()), monday];
  const passing = (filter) =>
    completedRoutes(rows, { from: null, to: null, tag: null, ...filter });

  it('take both end days and a tag in any case, latest first', () => {
    expect(
      passing({ from: '2027-03-26', to: '2027-03-29', tag: 'FRAGILE' })
    ).toEqual([monday, friday]);
    expect(passing({ to: '2027-03-28' })).toEqual([friday]);
    expect(passing({ tag: 'cold' })).toEqual([monday]);
  });

  it('find a mistyped tag', () => {
    expect(tagsInUse(rows)).toEqual(['Fragile', 'cold']);
    expect(findTags(tagsInUse(rows), 'fragle')).toEqual(['Fragile']);
  });
});
