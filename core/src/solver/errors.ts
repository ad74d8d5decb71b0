export type ProblemFault =
  | 'wrong_size'
  | 'too_many_stops'
  | 'missing_time'
  | 'negative_time'
  | 'huge_time'
  | 'bad_window'
  | 'bad_value'
  | 'bad_order';

/** The problem cannot be solved as given. */
export class InvalidProblemError extends Error {
  constructor(
    readonly fault: ProblemFault,
    message: string
  ) {
    super(message);
    this.name = 'InvalidProblemError';
  }
}

export type SolutionFault =
  'not_every_stop_once' | 'placement_broken' | 'door_split' | 'wrong_cost';

/** The checker refused a result. */
export class InvalidSolutionError extends Error {
  constructor(
    readonly fault: SolutionFault,
    message: string
  ) {
    super(message);
    this.name = 'InvalidSolutionError';
  }
}
