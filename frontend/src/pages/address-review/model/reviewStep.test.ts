import {
  addStops,
  createPlan,
  defaultStopDetails,
  locatedAt,
  mapStops,
  type NewStop,
  removeStop,
  setStopLocation,
} from '@route-optimizer/core/planning';
import { reviewStep, stopHeading } from './reviewStep';
import { troubleOf } from './trouble';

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

const plan = planOf([
  { geocodeStatus: 'failed', label: 'Pat', externalId: 'A1' },
  { lat: 1, lon: 1 },
  { geocodeStatus: 'ambiguous', suggestions: [guess] },
  { geocodeStatus: 'failed' },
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
    const settled = setStopLocation(plan, 'c', locatedAt(guess), now);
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
    const located = planOf([{ lat: 1, lon: 1 }]);
    expect(reviewStep(located, [])).toEqual({ kind: 'done' });
    const cutOff = mapStops(located, (stop) =>
      stop.id === 'a' ? { ...stop, roadProblem: 'cut_off' } : stop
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
      { ...ambiguous, suggestions: [exact, exact] },
      'Several places match',
      false,
    ],
    [{ ...located, roadProblem: 'off_map' as const }, 'Outside Vaduz', false],
    [
      { ...located, roadProblem: 'far_from_road' as const },
      'Far from any road',
      false,
    ],
    [
      { ...located, roadProblem: 'cut_off' as const },
      'No road for this vehicle',
      true,
    ],
    [
      { ...located, roadProblem: 'toll_only' as const },
      'Only reached by a toll road',
      true,
    ],
  ])('names the reason %#', (stop, title, vehicleMatters) => {
    expect(troubleOf(stop, 'Vaduz')).toMatchObject({ title, vehicleMatters });
  });
});
