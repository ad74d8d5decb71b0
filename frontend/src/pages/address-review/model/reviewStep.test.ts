import {
  addStops,
  createPlan,
  defaultStopDetails,
  editStop,
  locatedAt,
  mapStops,
  type NewStop,
  removeStop,
} from '@route-optimizer/core/model';
import { troubleOf } from '@/features/geocode-stops';
import { reviewStep, stopHeading } from './reviewStep';

const now = { now: '2027-03-02T07:00:00Z' };
const guess = { address: 'Elm Court', lat: 1, lon: 1, exact: false };

function planOf(stops: Partial<NewStop>[]) {
  const ids = ['route', 'start', 'a', 'b', 'c', 'd'];
  const context = { ...now, newId: () => ids.shift()! };
  const empty = createPlan(
    {
      name: 'Day',
      date: '2027-03-02',
      departTime: '08:00',
      vehicleProfileId: 'car',
    },
    context
  );
  return addStops(
    empty,
    stops.map((stop) => ({
      ...defaultStopDetails(),
      address: 'Somewhere',
      ...stop,
    })),
    context
  ).plan;
}

function barred(stop, reason) {
  return { ...stop, location: { ...stop.location, roadProblem: { reason } } };
}

const plan = planOf([
  { location: { status: 'failed' }, label: 'Pat', externalId: 'A1' },
  { location: locatedAt(guess) },
  { location: { status: 'ambiguous', suggestions: [guess] } },
  { location: { status: 'failed' } },
]);

describe('reviewStep', () => {
  it('begins with the first troubled stop, or the one asked for, and wraps round', () => {
    expect(reviewStep(plan, [])).toMatchObject({
      stop: { id: 'a' },
      left: 3,
      nextId: 'c',
    });
    expect(reviewStep(plan, ['d'])).toMatchObject({
      stop: { id: 'd' },
      left: 3,
      nextId: 'a',
    });
    expect(stopHeading(plan, plan.visits[0])).toBe('Stop 1 · Pat · A1');
  });

  it('moves on, not back to a skipped stop, when one is settled or removed', () => {
    const settled = editStop(plan, 'c', { location: locatedAt(guess) }, now);
    expect(reviewStep(settled, ['c', 'd'])).toMatchObject({
      stop: { id: 'd' },
      left: 2,
    });
    expect(reviewStep(removeStop(plan, 'c', now), ['c', 'd'])).toMatchObject({
      stop: { id: 'd' },
    });
  });

  it('is not done while an address is pending or a road problem remains', () => {
    expect(reviewStep(planOf([{}]), [])).toMatchObject({
      stop: { id: 'a' },
      nextId: null,
    });
    const located = planOf([{ location: locatedAt(guess) }]);
    expect(reviewStep(located, [])).toEqual({ kind: 'done' });
    const cutOff = mapStops(located, (stop) =>
      stop.id === 'a' ? barred(stop, 'cut_off') : stop
    );
    expect(reviewStep(cutOff, [])).toMatchObject({ stop: { id: 'a' } });
  });
});

describe('troubleOf', () => {
  const [failed, located, ambiguous] = plan.visits;
  const exact = { ...guess, exact: true };

  it.each([
    [failed, 'Not found in Vaduz', false],
    [ambiguous, 'No exact match in Vaduz', false],
    [
      {
        ...ambiguous,
        location: { status: 'ambiguous', suggestions: [exact, exact] },
      },
      'Several places match',
      false,
    ],
    [barred(located, 'off_map'), 'Outside Vaduz', false],
    [barred(located, 'far_from_road'), 'Far from any road', false],
    [barred(located, 'cut_off'), 'No road for this vehicle', true],
    [barred(located, 'toll_only'), 'Only reached by a toll road', true],
  ])('names the reason %#', (stop, title, vehicleMatters) => {
    expect(troubleOf(stop, 'Vaduz', 'km')).toMatchObject({
      title,
      vehicleMatters,
    });
  });
});
