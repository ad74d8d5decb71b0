import {
  BUILT_IN_VEHICLES,
  type Plan,
  stateOf,
  type VehicleProfile,
} from '../model';
import {
  draftPlan,
  optimized,
  type PlanSketch,
  visitsOf,
} from '../planningFixtures';
import { advance, currentStop, type RunAction } from '../running';
import { clockOf } from '../time';

interface Run {
  plan: Plan;
  at(clock: string, day?: string): Parameters<typeof advance>[2];
  /** On the current stop, unless `more` names another. */
  act(kind: RunAction['kind'], clock: string, more?: object): Run;
  idOf(number: number): string;
  /** Each stop's number and the first letter of its status: `1d 3a 2p`. */
  order(): string;
  etas(): (string | null)[];
}

/** Stops lie 5, 10 and 15 km north of the depot, at a minute a kilometre, with 10 minutes of service. */
export async function runOf(
  sketch: PlanSketch = {},
  stops: PlanSketch['visits'] = [{}, {}, {}],
  profile: Partial<VehicleProfile> = {}
): Promise<Run> {
  const vehicle = { ...BUILT_IN_VEHICLES.car, ...profile };
  const visits = stops.map((stop) => ({ serviceMin: 10, ...stop }));
  const { plan, table } = await optimized(
    draftPlan({ ...sketch, visits }),
    undefined,
    { vehicle }
  );
  const run: Run = {
    plan,
    at: (clock, day = '2027-03-02') => ({
      vehicle,
      table,
      now: `${day}T${clock.padEnd(8, ':00')}+01:00`,
    }),
    act(kind, clock, more) {
      const action = { kind, stopId: currentStop(run.plan)?.id, ...more };
      run.plan = advance(run.plan, action as RunAction, run.at(clock));
      return run;
    },
    idOf: (number) => plan.visits[number - 1].id,
    order: () =>
      visitsOf(run.plan)
        .map(({ number, status }) => number + status[0])
        .join(' '),
    etas: () =>
      run.plan.visits.map(({ id }) => {
        const state = stateOf(run.plan, id);
        const at =
          state.status === 'pending'
            ? run.plan.schedule?.calls[id]?.eta
            : state.arrival?.servedAt;
        return at ? clockOf(at) : null;
      }),
  };
  return run;
}
