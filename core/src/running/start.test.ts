import { expect, it } from 'vitest';
import {
  addStops,
  between,
  defaultStopDetails,
  lateVisits,
  stateOf,
  statusOf,
} from '../model';
import { testContext } from '../planningFixtures';
import { runOf } from '../runningFixtures';
import { advance } from './actions';
import { dateToMoveTo, putBack } from './start';
import { undo, undoStepOf } from './undo';

const MORNING = between('08:00', '12:00');

it.each([
  ['08:00', '2027-03-02', '19:00', null],
  ['08:00', '2027-03-03', '07:00', '2027-03-03'],
  ['08:00', '2027-03-01', '07:00', '2027-03-01'],
  ['23:30', '2027-03-03', '00:20', null],
  ['23:30', '2027-03-04', '00:20', '2027-03-03'],
  ['00:10', '2027-03-02', '23:55', '2027-03-03'],
])(
  'a route of 2 March at %s, started on %s at %s, may move to %s',
  async (departTime, day, clock, expected) => {
    const run = await runOf({ departTime }, [{ hours: MORNING }]);
    expect(dateToMoveTo(run.plan, run.at(clock, day).now)).toBe(expected);
  }
);

it('moves yesterday’s windows to today, and leaves today’s', async () => {
  const run = await runOf(
    {},
    [null, '2027-03-02', '2027-03-03'].map((date) => ({
      hours: { ...MORNING, date },
    }))
  );
  const date = '2027-03-03';
  const plan = advance(
    run.plan,
    { kind: 'start', date },
    run.at('08:00', date)
  );
  expect(lateVisits(plan)).toEqual([]);
  expect(plan.record.promised.finishAt).toBe('2027-03-03T08:45:00+01:00');
});

it('puts a route back as it was planned, until something is done', async () => {
  const run = await runOf();
  const { schedule } = run.plan;
  expect(
    putBack(run.act('start', '09:00').plan, run.at('09:01'))
  ).toMatchObject({ schedule, record: null });
  expect(
    statusOf(putBack(run.act('skip', '09:02').plan, run.at('09:03')))
  ).toBe('active');
});

it('times a stop without coordinates in the route’s zone', async () => {
  const run = (await runOf()).act('start', '08:00');
  const stop = { ...defaultStopDetails(), address: 'Nowhere' };
  run.plan = addStops(run.plan, [stop], testContext('new')).plan;
  run.act('do-next', '08:30', { stopId: 'new-1' });
  const now = '2027-03-02T08:00:00.000Z';
  const plan = advance(
    run.plan,
    { kind: 'deliver', stopId: 'new-1' },
    { ...run.at('09:00'), now }
  );
  expect(stateOf(plan, 'new-1').completedAt).toBe('2027-03-02T09:00:00+01:00');
});

it('counts ETAs from the moment of an Undo', async () => {
  const run = (await runOf()).act('start', '09:00');
  const step = undoStepOf(
    run.plan,
    { kind: 'skip' },
    run.act('skip', '09:01').plan
  );
  run.plan = undo(run.plan, step, run.at('09:30'));
  expect(run.etas()).toEqual(['09:35', '09:50', '10:05']);
});
