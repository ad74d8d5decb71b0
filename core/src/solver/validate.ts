import { openingsOf } from './doors';
import { InvalidProblemError } from './errors';
import { countVisits, type Opening, type Problem } from './problem';

const MAX_VISITS = 200;
// Far past any real route. Larger values drown the differences between orders in rounding, or overflow.
const MAX_DURATION = 1e9;
const MAX_MOMENT = 1e12;
const MAX_WEIGHT = 1e9;

/** Checks all but the drive times, which `validateDriveRow` takes a row at a time. */
export function validateProblem(problem: Problem): void {
  validateSizes(problem);
  for (const weight of [problem.lateWeight, problem.waitWeight]) {
    if (!Number.isFinite(weight) || weight < 0 || weight > MAX_WEIGHT) {
      throw new InvalidProblemError(
        'bad_value',
        `A weight must be from 0 to ${MAX_WEIGHT}, not ${weight}`
      );
    }
  }
  // Stops with the same opening hours often share one long list.
  const checked = new Set<readonly Opening[]>();
  problem.service.forEach((service, node) => {
    validateTime(service, `The service time of node ${node}`);
    const openings = openingsOf(problem, node);
    if (!checked.has(openings)) validateOpenings(openings, node);
    checked.add(openings);
    for (const rank of [
      problem.priority[node],
      problem.placement?.[node] ?? 0,
    ]) {
      if (rank !== 0 && rank !== 1 && rank !== -1) {
        throw new InvalidProblemError(
          'bad_value',
          `The priority and placement of node ${node} must be -1, 0 or 1, not ${rank}`
        );
      }
    }
  });
}

export function validateDriveRow(problem: Problem, from: number): void {
  const row = problem.drive[from];
  for (let to = row.length - 1; to > 0; to--) {
    const time = row[to];
    if (
      !(typeof time === 'number' && time >= 0 && time <= MAX_DURATION) &&
      to !== from
    ) {
      validateDrive(problem, from, to);
    }
  }
}

export function validateDrive(
  problem: Problem,
  from: number,
  to: number
): void {
  const time = problem.drive[from][to];
  if (!(Number.isFinite(time) && time >= 0 && time <= MAX_DURATION))
    validateTime(time, `The drive from node ${from} to node ${to}`);
}

export function holdsEveryVisitOnce(
  problem: Problem,
  order: readonly number[]
): boolean {
  return (
    order.length === countVisits(problem) && holdsDistinctVisits(problem, order)
  );
}

export function holdsDistinctVisits(
  problem: Problem,
  order: readonly number[]
): boolean {
  const visits = countVisits(problem);
  return (
    new Set(order).size === order.length &&
    order.every((node) => Number.isInteger(node) && node >= 1 && node <= visits)
  );
}

function validateSizes(problem: Problem): void {
  const nodes = problem.service?.length ?? 0;
  if (nodes < 2) {
    throw new InvalidProblemError(
      'wrong_size',
      'A problem needs service times for a start and an end'
    );
  }
  if (nodes - 2 > MAX_VISITS) {
    throw new InvalidProblemError(
      'too_many_stops',
      `A problem holds at most ${MAX_VISITS} stops, not ${nodes - 2}`
    );
  }
  const { drive, open, close, priority, placement, door, openings } = problem;
  const lists = {
    drive,
    open,
    close,
    priority,
    placement: placement ?? open,
    door: door ?? open,
    openings: openings ?? open,
  };
  for (const [name, list] of Object.entries(lists)) {
    if (list?.length !== nodes) {
      throw new InvalidProblemError(
        'wrong_size',
        `${name} has ${list?.length ?? 0} entries for ${nodes} nodes`
      );
    }
  }
  const short = drive.findIndex((row) => row?.length !== nodes);
  if (short >= 0) {
    throw new InvalidProblemError(
      'wrong_size',
      `Row ${short} of drive must have ${nodes} entries`
    );
  }
}

function validateTime(time: number, subject: string): void {
  if (!Number.isFinite(time)) {
    throw new InvalidProblemError('missing_time', `${subject} is missing`);
  }
  if (time < 0) {
    throw new InvalidProblemError('negative_time', `${subject} is negative`);
  }
  if (time > MAX_DURATION) {
    throw new InvalidProblemError(
      'huge_time',
      `${subject} is over ${MAX_DURATION}`
    );
  }
}

/** A window may lie before departure, so its ends may be negative. */
function validateOpenings(openings: readonly Opening[], node: number): void {
  const sound =
    openings.length > 0 &&
    openings.every(
      ({ open, close }, index) =>
        Number.isFinite(open) &&
        (close >= open || open <= 0) &&
        !Number.isNaN(close) &&
        (index === 0 || open >= openings[index - 1].open)
    );
  if (!sound) {
    throw new InvalidProblemError(
      'bad_window',
      `The window of node ${node} must open before it closes, and its openings be in time order`
    );
  }
  if (
    openings.some(
      ({ open, close }) => Math.abs(open) > MAX_MOMENT || close < -MAX_MOMENT
    )
  ) {
    throw new InvalidProblemError(
      'huge_time',
      `The window of node ${node} is over ${MAX_MOMENT} from departure`
    );
  }
}
