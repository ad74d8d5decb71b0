import type { Problem, Solution, Timetable } from './problem';
import type { Random } from './random';
import type { Tour } from './tour/tour';

/** Work that may pause at each `yield`, which come about a millisecond apart at most. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** What every stage of one search shares. */
export interface Context {
  problem: Problem;
  /** The true clock. */
  timetable: Timetable;
  /** The tour being worked on, which also counts the work. */
  tour: Tour;
  random: Random;
  best: Solution;
  /** Prices an order of the problem's nodes on the true clock, and keeps it if it is the best yet. */
  offer(order: number[]): void;
  /** The share that is spent of the budget, or of what a problem of this size needs if that is less. */
  spent: number;
  isOutOfTime: boolean;
}
