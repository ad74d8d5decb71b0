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
  | 'wrong_routes'
  | 'stop_repeated'
  | 'stop_lost'
  | 'placement_broken'
  | 'door_split'
  | 'pair_broken'
  | 'over_capacity'
  | 'reload_not_allowed'
  | 'goods_not_aboard'
  | 'wrong_cost';

/** The checker refused a result, because of these nodes. */
export class InvalidSolutionError extends Error {
  constructor(
    readonly fault: SolutionFault,
    message: string,
    readonly nodes: readonly number[] = []
  ) {
    super(message);
    this.name = 'InvalidSolutionError';
  }
}
