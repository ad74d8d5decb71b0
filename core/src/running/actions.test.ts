import { describe, expect, it } from 'vitest';
import {
  addStops,
  between,
  defaultStopDetails,
  editStop,
  locatedAt,
  routeTotalsOf,
  statusOf,
} from '../model';
import { runOf } from '../runningFixtures';
import { canUndo, undo, undoStepOf } from './undo';
import { north, testContext, visitsOf } from '../planningFixtures';

describe('ETAs', () => {
  it('follow the real start, the arrival and the completion', async () => {
    const run = await runOf();
    expect(run.act('start', '09:00').etas()).toEqual([
      '09:05',
      '09:20',
      '09:35',
    ]);
    expect(run.act('arrive', '09:12').etas()).toEqual([
      '09:12',
      '09:27',
      '09:42',
    ]);
    expect(run.act('deliver', '09:14').etas()).toEqual([
      '09:12',
      '09:19',
      '09:34',
    ]);
    expect(visitsOf(run.plan)[0]).toMatchObject({
      arrival: { at: '2027-03-02T09:12:00+01:00' },
      completedAt: '2027-03-02T09:14:00+01:00',
    });
  });

  it('drive past a skipped stop', async () => {
    const run = (await runOf()).act('start', '09:00').act('skip', '09:00');
    expect(run.etas()).toEqual([null, '09:10', '09:25']);
    expect(visitsOf(run.plan)[1].leg.km).toBeCloseTo(10);
  });

  it('wait for the window of a stop reached early', async () => {
    const run = await runOf({}, [
      { hours: between('10:00', null), placement: 'first' },
      {},
    ]);
    expect(run.act('start', '09:00').act('arrive', '09:05').etas()).toEqual([
      '10:00',
      '10:15',
    ]);
  });
});

describe('doing a stop next', () => {
  it('changes the order and keeps the numbers', async () => {
    const run = (await runOf()).act('start', '09:00');
    run.act('do-next', '09:00', { stopId: run.plan.visits[2].id });
    expect(visitsOf(run.plan).map(({ number }) => number)).toEqual([3, 1, 2]);
    expect(run.etas()).toEqual(['09:15', '09:35', '09:50']);
  });

  it('waits for the stop that the driver stands at', async () => {
    const run = (await runOf()).act('start', '09:00').act('arrive', '09:05');
    run.act('do-next', '09:06', { stopId: run.plan.visits[2].id });
    expect(visitsOf(run.plan).map(({ number }) => number)).toEqual([1, 3, 2]);
  });
});

describe('a window of 09:00 to 09:30', () => {
  it.each([
    ['09:10', '09:40', true],
    ['09:30:59', '09:45', true],
    ['09:31', '09:32', false],
    ['08:50', '09:00', true],
    ['08:50', '08:55', false],
  ])(
    'reached at %s and left at %s is on time: %s',
    async (arrival, leaving, onTime) => {
      const run = await runOf({}, [{ hours: between('09:00', '09:30') }]);
      run.act('start', '08:00').act('arrive', arrival).act('deliver', leaving);
      expect(visitsOf(run.plan)[0].onTime).toBe(onTime);
    }
  );
});

describe('completion', () => {
  it('waits for the last stop, then counts the legs driven and the way back', async () => {
    const run = await runOf({ returnToStart: true }, [
      { placement: 'first' },
      {},
      { placement: 'last' },
    ]);
    run
      .act('start', '09:00')
      .act('deliver', '09:05')
      .act('fail', '09:20', { reason: ' Closed ' });
    expect(statusOf(run.plan)).toBe('active');
    const { plan } = run.act('skip', '09:21');
    expect(plan.record.completion.isEarly).toBe(false);
    expect(routeTotalsOf(plan)).toMatchObject({
      finishAt: '2027-03-02T09:31:00+01:00',
      service: 1200,
      km: expect.closeTo(20),
    });
    expect(visitsOf(plan)[1].reason).toBe('Closed');
  });

  it('leaves out the way back after Finish early', async () => {
    const run = await runOf({ returnToStart: true }, [
      { placement: 'first' },
      {},
      {},
    ]);
    const plan = run
      .act('start', '09:00')
      .act('deliver', '09:05')
      .act('finish-early', '09:06').plan;
    expect(visitsOf(plan).map((stop) => stop.status)).toEqual([
      'delivered',
      'skipped',
      'skipped',
    ]);
    expect(plan.record.completion).toMatchObject({
      isEarly: true,
      finalLeg: null,
      finishAt: '2027-03-02T09:06:00+01:00',
    });
    expect(routeTotalsOf(plan).km).toBeCloseTo(5);
  });
});

it('refuses a second tap, a blank reason and skipping after arrival', async () => {
  const run = (await runOf()).act('start', '09:00');
  const first = run.plan.visits[0].id;
  const { plan } = run.act('deliver', '09:05').act('arrive', '09:10');
  expect(
    run
      .act('deliver', '09:11', { stopId: first })
      .act('fail', '09:11', { reason: ' ' })
      .act('skip', '09:11')
      .act('start', '09:11').plan
  ).toBe(plan);
});

it('goes on timing the others after a stop that was added offline', async () => {
  const run = (await runOf()).act('start', '09:00');
  run.plan = addStops(
    run.plan,
    [
      {
        ...defaultStopDetails(),
        address: 'New',
        location: locatedAt(north(2)),
      },
    ],
    testContext('new')
  ).plan;
  run.act('do-next', '09:00', { stopId: 'new-1' }).act('deliver', '09:02');
  expect(run.etas()).toEqual(['09:02', '09:07', '09:22', '09:37']);
});

it('does not undo past a later edit', async () => {
  const run = (await runOf()).act('start', '09:00');
  const step = undoStepOf(
    run.plan,
    { kind: 'skip', stopId: '' },
    run.act('skip', '09:01').plan
  );
  const edited = editStop(
    run.plan,
    run.plan.visits[1].id,
    { ...run.plan.visits[1], note: 'Gate 4' },
    { now: '2027-03-02T08:02:00Z' }
  );
  expect(canUndo(edited, step)).toBe(false);
  expect(undo(edited, step, {})).toBe(edited);
});
