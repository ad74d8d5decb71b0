import type { RoadProblem } from './location';
import type { OptimizeBlocker } from './readiness';

export interface StopProblem {
  /** Null for the driver's own position. */
  stopId: string | null;
  problem: RoadProblem;
}

/** Why a route could not be planned. None of these changes it. */
export type Failure =
  | { kind: 'blocked'; blocker: OptimizeBlocker }
  | { kind: 'cancelled' }
  | { kind: 'no-connection'; cause: string }
  /** The server answered, with a refusal or a fault of its own. */
  | { kind: 'server-error'; cause: string }
  | { kind: 'road-problems'; problems: StopProblem[] }
  /** Each stop has roads, but none leads there from the rest of the route. */
  | { kind: 'no-road'; stopIds: string[] }
  /** With `atLeast`, straight lines proved it and `km` is their length. */
  | { kind: 'too-long'; km: number; atLeast: boolean }
  /** A few stops are so far from all the others that their places are probably wrong. */
  | { kind: 'far-stops'; km: number; stopIds: string[] }
  /** One drive is over the limit, so no split helps. */
  | { kind: 'leg-too-long'; km: number; stopId: string }
  /** `too-big` loads fit in no vehicle even alone, and the others only not with the rest. */
  | { kind: 'too-big' | 'no-room'; stopIds: string[] }
  /** Of an order chosen by hand. */
  | { kind: 'overload' | 'not-collected' | 'not-aboard'; stopIds: string[] };

/** Carries a failure out of the steps of planning, whose entry points return it as a value. */
export class Refusal extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

export function failureOf(error: unknown): Failure {
  if (error instanceof Refusal) return error.failure;
  throw error;
}
