import type { Rest } from '../model';

/** The first slot of a timetable's state that a duty rule may use. */
export const FIRST_DUTY_SLOT = 3;

/** When a driver must rest. Times are seconds from the origin, and all memory is in `state`. */
export interface DutyRule {
  stateSize: number;
  start(state: Float64Array): void;
  /** How long the driver may drive from `time`, on a leg that leaves `node`. */
  allowance(state: Float64Array, time: number, node: number): number;
  /** When the rest ends that is due once the allowance is used up. */
  restEnd(state: Float64Array, time: number, node: number): number;
  /** The first time from `wanted` at which a driver who came at `arrival` may serve `node`. */
  serviceStart(
    state: Float64Array,
    arrival: number,
    wanted: number,
    node: number
  ): number;
  drive(state: Float64Array, seconds: number): void;
  /** Records a rest or a wait, and the work that follows it without a move. */
  stand(
    state: Float64Array,
    from: number,
    until: number,
    work: number,
    node: number
  ): void;
  restKind(from: number, until: number, node: number): Rest['kind'];
}
