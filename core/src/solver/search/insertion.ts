import { STATE_COST } from '../../schedule';
import { InvalidProblemError } from '../problem/errors';
import { depotNode, placementOf } from '../problem/nodes';
import {
  createMeter,
  priorityCost,
  solutionOf,
  totalCost,
  type Meter,
} from '../problem/price';
import { findLoadBreach, rulesOf, type Rules } from '../problem/rules';
import {
  type Problem,
  type Routes,
  type Solution,
  type Vehicle,
} from '../problem/types';
import { validateDrive, validateProblem } from '../problem/validate';

/** So many of a route's places are priced in full, best estimates first. */
const SHORTLIST = 24;
/** Puts a place that bends a rule behind all that do not. */
const BEND_COST = 1e12;

/** The stop goes before the route's node at `index`. */
interface Gap {
  index: number;
  /** How badly it breaks placements and doors. Counting, not forbidding, copes with a route that a drag has bent. */
  bends: number;
  estimate: number;
}

interface Candidate {
  route: number[];
  bends: number;
}

/**
 * Adds `node` at its cheapest place under the hard rules, with the other half of its pair and with a
 * reload if it needs one, and moves no other stop. The routes may lack further visits, so several new
 * stops can go in one after another. A stop that fits nowhere stays unplaced.
 */
export function bestInsertion(
  problem: Problem,
  routes: Routes,
  node: number,
  onlyVehicle?: number
): Solution {
  validateProblem(problem);
  if (
    !problem.visits[node - 1] ||
    routes.length !== problem.vehicles.length ||
    routes.flat().includes(node)
  ) {
    throw new InvalidProblemError(
      'bad_order',
      `Stop ${node} must be a visit of the problem that is in none of its vehicles' routes`
    );
  }
  const rules = rulesOf(problem);
  const partner = rules.partners[node];
  const job = !partner
    ? [node]
    : rules.pickups.has(node)
      ? [node, partner]
      : [partner, node];
  const others = routes.map((route) =>
    route.filter((stop) => stop !== partner)
  );
  const meters = problem.vehicles.map((vehicle) =>
    createMeter(problem, vehicle)
  );
  const priceAll = (all: Routes) =>
    all.map((route, at) => meters[at].price(route));
  const prices = priceAll(others);

  let best = { routes, bends: Infinity, cost: Infinity };
  problem.vehicles.forEach((vehicle, at) => {
    if (at !== (onlyVehicle ?? at)) return;
    for (const { route, bends } of candidatesIn(
      rules,
      vehicle,
      meters[at],
      others[at],
      job
    )) {
      const price = meters[at].price(route);
      const cost = totalCost(
        problem,
        prices.map((other, index) => (index === at ? price : other))
      );
      if (
        price.gaps <= prices[at].gaps &&
        (bends - best.bends || cost - best.cost) < 0
      )
        best = {
          routes: others.map((other, index) => (index === at ? route : other)),
          bends,
          cost,
        };
    }
  });
  return solutionOf(problem, best.routes, priceAll(best.routes));
}

function candidatesIn(
  rules: Rules,
  vehicle: Vehicle,
  meter: Meter,
  route: number[],
  job: number[]
): Candidate[] {
  const [gaps, laterGaps] = job.map((node) =>
    gapsFor(rules, meter, route, node)
  );
  const candidates: Candidate[] = [];
  let isCramped = false;

  function add(tried: number[], bends: number): boolean {
    const breach = findLoadBreach(rules, vehicle, tried);
    if (breach) isCramped = true;
    else candidates.push({ route: tried, bends });
    return !breach;
  }

  function addBlock(nodes: number[]): void {
    const enough = candidates.length + SHORTLIST;
    for (const { index, bends } of gaps)
      if (candidates.length < enough) add(inserted(route, index, nodes), bends);
  }

  if (!laterGaps) addBlock(job);
  else {
    // The least estimates so far, in order.
    const estimates: number[] = [];
    for (const pickup of gaps) {
      const collected = inserted(route, pickup.index, [job[0]]);
      // A load that cannot be carried to one place cannot be carried past it.
      let reach = Infinity;
      for (const { index, bends, estimate } of laterGaps) {
        if (pickup.estimate + estimate >= estimates[SHORTLIST]) break;
        if (index < pickup.index || index >= reach) continue;
        if (
          add(inserted(collected, index + 1, [job[1]]), pickup.bends + bends)
        ) {
          estimates.push(pickup.estimate + estimate);
          estimates.sort((a, b) => a - b);
        } else reach = index;
      }
    }
  }
  if (vehicle.reload !== undefined && isCramped) {
    const depot = depotNode(rules.problem);
    [
      [depot, ...job],
      [...job, depot],
      [depot, ...job, depot],
    ].forEach(addBlock);
  }
  return candidates;
}

function inserted(route: number[], index: number, nodes: number[]): number[] {
  return route.slice(0, index).concat(nodes, route.slice(index));
}

/** Every place for the node, the most promising first. */
function gapsFor(
  rules: Rules,
  meter: Meter,
  route: number[],
  node: number
): Gap[] {
  const bends = countBends(rules, route, node);
  const priorities = priorityCosts(rules.problem, route, node);
  return clockCosts(meter, route, node)
    .map((cost, index) => ({
      index,
      bends: bends[index],
      estimate: cost + priorities[index] + BEND_COST * bends[index],
    }))
    .sort((a, b) => a.estimate - b.estimate || a.index - b.index);
}

/** By place, the route's cost on the true clock if the other stops keep their approaches. */
function clockCosts(
  { timetable, placesOf, drive }: Meter,
  route: number[],
  node: number
): number[] {
  const places = placesOf(route);
  const reached = new Float64Array(timetable.stateSize);
  const state = new Float64Array(timetable.stateSize);
  timetable.start(reached);
  return places.slice(1).map((to, index) => {
    const from = places[index];
    const via = (place: number): number =>
      drive(from, place) + drive(place, to);
    const place = 2 * node + (via(2 * node + 1) < via(2 * node) ? 1 : 0);
    validateDrive(drive(from, place), from >> 1, node);
    validateDrive(drive(place, to), node, to >> 1);
    state.set(reached);
    timetable.advance(state, from, place);
    timetable.advance(state, place, to);
    for (let next = index + 2; next < places.length; next++)
      timetable.advance(state, places[next - 1], places[next]);
    timetable.advance(reached, from, to);
    return state[STATE_COST];
  });
}

/** By place, the cost of priority less a constant. */
function priorityCosts(
  { visits }: Problem,
  route: number[],
  node: number
): number[] {
  const count = route.filter((stop) => visits[stop - 1]).length + 1;
  let served = 0;
  let others = 0;
  return [0, ...route].map((passed) => {
    const visit = visits[passed - 1];
    if (visit) {
      others +=
        priorityCost(visit.priority, served, count) -
        priorityCost(visit.priority, served + 1, count);
      served++;
    }
    return others + priorityCost(visits[node - 1].priority, served, count);
  });
}

/** A broken placement outweighs any split doors. */
function countBends(
  { problem, doors }: Rules,
  route: number[],
  node: number
): number[] {
  const doorOf: number[][] = [];
  for (const door of doors) for (const member of door) doorOf[member] = door;
  const joins = (a: number, b: number): number =>
    doorOf[a] && doorOf[a] === doorOf[b] ? 1 : 0;
  const side = (stop: number): number =>
    doorOf[stop]
      ? Math.sign(placementOf(problem, stop) - placementOf(problem, node))
      : 0;
  let misplaced = route.filter((stop) => side(stop) < 0).length;
  return [0, ...route].map((before, index) => {
    const after = route[index];
    misplaced += side(before);
    return (
      3 * misplaced +
      joins(before, after) -
      joins(before, node) -
      joins(node, after)
    );
  });
}
