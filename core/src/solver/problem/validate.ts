import { InvalidProblemError, type ProblemFault } from './errors';
import { DIMENSIONS } from './loads';
import { depotNode, endNode } from './nodes';
import type { Load, Opening, Problem, Vehicle, Visit } from './types';

const MAX_VISITS = 200;
const MAX_VEHICLES = 25;
// Far past any real route. Larger values drown the differences between orders in rounding.
const MAX_DURATION = 1e6;
const MAX_MOMENT = 1e12;
const MAX_WEIGHT = 1e6;
const MAX_PACE = 100;

function refuse(fault: ProblemFault, message: string): never {
  throw new InvalidProblemError(fault, message);
}

/** Checks all but the drive times, which `validateDrive` takes as they are read. */
export function validateProblem(problem: Problem): void {
  const { visits, vehicles, endOpenings } = problem;
  if (visits.length > MAX_VISITS)
    refuse(
      'too_many_stops',
      `A problem holds at most ${MAX_VISITS} stops, not ${visits.length}`
    );
  if (vehicles.length === 0 || vehicles.length > MAX_VEHICLES)
    refuse(
      'wrong_size',
      `A problem has 1 to ${MAX_VEHICLES} vehicles, not ${vehicles.length}`
    );
  for (const weight of [problem.lateWeight, problem.waitWeight]) {
    if (!Number.isFinite(weight) || weight < 0 || weight > MAX_WEIGHT)
      refuse(
        'bad_value',
        `A weight must be from 0 to ${MAX_WEIGHT}, not ${weight}`
      );
  }
  // Stops with the same opening hours often share one long list.
  const checked = new Set<Visit['openings']>();
  visits.forEach((visit, index) => {
    validateVisit(visit, index + 1);
    if (visit.openings && !checked.has(visit.openings))
      validateOpenings(visit.openings, index + 1);
    checked.add(visit.openings);
  });
  if (endOpenings) validateOpenings(endOpenings, endNode(problem));
  vehicles.forEach((vehicle, index) =>
    validateVehicle(problem, vehicle, `vehicle ${index + 1}`)
  );
  validatePairs(problem);
}

export function validateDrive(time: number, from: number, to: number): void {
  if (typeof time !== 'number' || !(time >= 0))
    validateTime(time, `The drive from node ${from} to node ${to}`);
}

function validateVisit(visit: Visit, node: number): void {
  validateTime(visit.service, `The service time of node ${node}`);
  for (const rank of [visit.priority ?? 0, visit.placement ?? 0]) {
    if (rank !== 0 && rank !== 1 && rank !== -1)
      refuse(
        'bad_value',
        `The priority and placement of node ${node} must be -1, 0 or 1, not ${rank}`
      );
  }
  validateLoad(visit.drop, `The drop of node ${node}`);
  validateLoad(visit.collect, `The collection of node ${node}`);
}

function validateVehicle(
  problem: Problem,
  vehicle: Vehicle,
  name: string
): void {
  const { approaches, reload, pace = 1 } = vehicle;
  const nodes = depotNode(problem) + (reload === undefined ? 0 : 1);
  const size = approaches ? 2 * nodes : nodes;
  const table = approaches ?? vehicle.drive ?? [];
  if (table.length < size || table.some((row) => !(row?.length >= size)))
    refuse(
      'wrong_size',
      `The drive times of ${name} must be ${size} rows of ${size}`
    );
  if (!(pace > 0 && pace <= MAX_PACE))
    refuse(
      'bad_value',
      `The pace of ${name} must be above 0 and at most ${MAX_PACE}, not ${pace}`
    );
  if (reload !== undefined) validateTime(reload, `The reload time of ${name}`);
  validateLoad(vehicle.capacity, `The capacity of ${name}`, Infinity);
  validateLoad(vehicle.carried, `The load carried by ${name}`);
}

function validatePairs({ visits, pairs = [] }: Problem): void {
  const paired = new Set<number>();
  for (const { from, to, load } of pairs) {
    for (const node of [from, to]) {
      const visit = visits[node - 1];
      if (
        !visit ||
        paired.has(node) ||
        visit.goods ||
        visit.drop?.some(Boolean) ||
        visit.collect?.some(Boolean)
      )
        refuse(
          'bad_value',
          `The pair of nodes ${from} and ${to} must join two visits that have no other pair or load`
        );
      paired.add(node);
    }
    validateLoad(load, `The load from node ${from} to node ${to}`);
  }
}

function validateLoad(
  load: Load | undefined,
  subject: string,
  most = Number.MAX_SAFE_INTEGER
): void {
  if (!load) return;
  const isAmount = (amount: number): boolean =>
    typeof amount === 'number' && amount >= 0 && amount <= most;
  if (load.length > DIMENSIONS.length || !load.every(isAmount))
    refuse(
      'bad_value',
      `${subject} must be up to ${DIMENSIONS.length} amounts of 0 or more, not ${load.join(', ')}`
    );
}

function validateTime(time: number, subject: string): void {
  if (!Number.isFinite(time)) refuse('missing_time', `${subject} is missing`);
  if (time < 0) refuse('negative_time', `${subject} is negative`);
  if (time > MAX_DURATION)
    refuse('huge_time', `${subject} is over ${MAX_DURATION}`);
}

/** A window may lie before departure, so its ends may be negative. */
function validateOpenings(openings: readonly Opening[], node: number): void {
  const sound =
    openings.length > 0 &&
    openings.every(
      ({ open, close }, index) =>
        typeof open === 'number' &&
        typeof close === 'number' &&
        (close >= open || (open <= 0 && close < 0)) &&
        (index === 0 || open >= openings[index - 1].open)
    );
  if (!sound)
    refuse(
      'bad_window',
      `The window of node ${node} must open before it closes, and its openings be in time order`
    );
  if (
    openings.some(({ open, close }) => open > MAX_MOMENT || close < -MAX_MOMENT)
  )
    refuse(
      'huge_time',
      `The window of node ${node} is over ${MAX_MOMENT} from departure`
    );
}
