import type {
  Failure,
  Plan,
  VehicleProfile,
} from '@route-optimizer/core/model';
import type { FleetGoal } from '@route-optimizer/core/planning';
import type { Origin, RoadData } from '@route-optimizer/core/schedule';
import type { Progress } from '@route-optimizer/core/travel';
import { create } from 'zustand';

export type PlanRequest = {
  /** For an active route: only its pending stops are planned, from where this says. */
  origin?: (plan: Plan) => Origin;
  /** An edit that is kept only if the route can be planned with it. */
  edit?: (plan: Plan) => Plan;
  /** Gives what to store: the plan found, or another on the same roads. */
  choose?: (before: Plan, found: Plan, roads: RoadData) => Promise<Plan>;
} & (
  | { kind: 'insert'; stopIds: string[] }
  | { kind: 'share'; vehicles: VehicleProfile[]; goal: FleetGoal }
  | { kind: 'optimize' | 'retime' | 'split' }
);

/** `outdated`: the route changed while it was being planned, so the result was dropped. */
export type Setback =
  Exclude<Failure, { kind: 'cancelled' }> | { kind: 'outdated' };

export type OptimizerState =
  | { kind: 'idle' }
  | { kind: 'working'; cancel: () => void }
  /** `basis` is the route as it was when it failed. */
  | { kind: 'failed'; setback: Setback; request: PlanRequest; basis: Plan };

export const IDLE: OptimizerState = { kind: 'idle' };

/** By route, so that work begun on one screen shows on the next. */
export const useOptimizerStates = create<
  Record<string, OptimizerState | undefined>
>(() => ({}));

export function useOptimizerState(routeId: string): OptimizerState {
  return useOptimizerStates((byRoute) => byRoute[routeId]) ?? IDLE;
}

/** Hears each failure to plan a route, until the returned function is called. */
export function onSetback(
  routeId: string,
  listener: (failure: Extract<OptimizerState, { kind: 'failed' }>) => void
): () => void {
  return useOptimizerStates.subscribe(({ [routeId]: state }, before) => {
    if (state?.kind === 'failed' && state !== before[routeId]) listener(state);
  });
}

/** Apart from the state, so that its many changes redraw only the bar. */
export const useOptimizerProgress = create<
  Record<string, Progress | undefined>
>(() => ({}));

const PROGRESS_STEPS = 25;

export function reportProgress(
  routeId: string,
  { step, fraction }: Progress
): void {
  const next = {
    step,
    fraction: Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS,
  };
  const shown = useOptimizerProgress.getState()[routeId];
  if (shown?.step !== next.step || shown.fraction !== next.fraction)
    useOptimizerProgress.setState({ [routeId]: next });
}
