import {
  chooseApproaches,
  STATE_COST,
  STATE_ETA,
  STATE_LATE_STOPS,
  type Timetable,
} from '../../schedule';
import { depotNode, endNode, openingsOf, visitNodes } from './nodes';
import {
  NO_ROAD,
  PRIORITY_COST,
  type Problem,
  type Routes,
  type Solution,
  type Vehicle,
} from './types';

export interface RoutePrice {
  cost: number;
  lateStops: number;
  /** Driving at the vehicle's usual pace, service and reloads. */
  work: number;
  finish: number;
  /** Legs that no road serves. */
  gaps: number;
}

/** Prices whole routes of one vehicle on the true clock. It shares no arithmetic with the moves. */
export interface Meter {
  timetable: Timetable;
  /** The places of a route, with the start and the end. */
  placesOf(route: readonly number[]): number[];
  /** Between places. */
  drive(from: number, to: number): number;
  price(route: readonly number[]): RoutePrice;
}

/** The whole cost of routes, whether or not they obey the hard rules. */
export function evaluateRoutes(problem: Problem, routes: Routes): Solution {
  const prices = routes.map((route, vehicle) =>
    createMeter(problem, problem.vehicles[vehicle]).price(route)
  );
  return solutionOf(problem, routes, prices);
}

export function solutionOf(
  problem: Problem,
  routes: Routes,
  prices: RoutePrice[]
): Solution {
  const placed = new Set(routes.flat());
  return {
    routes: routes.map((route) => [...route]),
    unplaced: visitNodes(problem).filter((node) => !placed.has(node)),
    cost: totalCost(problem, prices),
    lateStops: prices.reduce((sum, price) => sum + price.lateStops, 0),
  };
}

export function totalCost(problem: Problem, prices: RoutePrice[]): number {
  return (
    prices.reduce((sum, price) => sum + price.cost, 0) +
    longestDayWeight(problem) *
      (Math.max(...prices.map((price) => price.work)) +
        Math.max(...prices.map((price) => price.finish)))
  );
}

export function longestDayWeight({ goal, vehicles }: Problem): number {
  return goal === 'even-days' && vehicles.length > 1 ? vehicles.length / 2 : 0;
}

/** What a stop's priority costs at `index` among a route's `count` visits. */
export function priorityCost(
  priority: number | undefined,
  index: number,
  count: number
): number {
  if (!priority) return 0;
  const share = count > 1 ? index / (count - 1) : 0;
  return PRIORITY_COST * (priority > 0 ? share : 1 - share);
}

export function createMeter(problem: Problem, vehicle: Vehicle): Meter {
  const { visits } = problem;
  const { approaches, pace = 1, reloadCost = 0 } = vehicle;
  const table = approaches ?? vehicle.drive ?? [];
  const shift = approaches ? 0 : 1;
  const depot = depotNode(problem);
  const service = [
    0,
    ...visits.map((visit) => visit.service),
    0,
    vehicle.reload ?? 0,
  ];
  const timetable =
    vehicle.timetable ?? fixedTimetable(problem, service, drive);

  function drive(from: number, to: number): number {
    const time = table[from >> shift][to >> shift];
    return time > NO_ROAD ? NO_ROAD : time;
  }

  function placesOf(route: readonly number[]): number[] {
    const nodes = [0].concat(route, endNode(problem));
    return approaches
      ? chooseApproaches(nodes, drive)
      : nodes.map((node) => 2 * node);
  }

  function price(route: readonly number[]): RoutePrice {
    const total = { cost: 0, lateStops: 0, work: 0, finish: 0, gaps: 0 };
    if (route.length === 0) return total;
    const places = placesOf(route);
    const count = route.filter((node) => node !== depot).length;
    const state = new Float64Array(timetable.stateSize);
    timetable.start(state);
    for (let leg = 1, served = 0; leg < places.length; leg++) {
      const from = places[leg - 1];
      const to = places[leg];
      const time = drive(from, to);
      timetable.advance(state, from, to);
      total.work += pace * time + service[to >> 1];
      if (time === NO_ROAD) total.gaps++;
      if (to >> 1 <= visits.length)
        total.cost += priorityCost(
          visits[(to >> 1) - 1].priority,
          served++,
          count
        );
    }
    total.cost += state[STATE_COST] + reloadCost * (route.length - count);
    total.finish = state[STATE_ETA];
    total.lateStops = state[STATE_LATE_STOPS];
    return total;
  }

  return { timetable, placesOf, drive, price };
}

/** The clock of a vehicle that has no timetable of its own. */
function fixedTimetable(
  problem: Problem,
  service: number[],
  drive: Meter['drive']
): Timetable {
  const { lateWeight, waitWeight } = problem;
  const openings = service.map((_, node) => openingsOf(problem, node));
  return {
    stateSize: STATE_LATE_STOPS + 1,
    start(state) {
      state.fill(0);
    },
    advance(state, from, to) {
      const leg = drive(from, to);
      const arrival = state[STATE_ETA] + service[from >> 1] + leg;
      const own = openings[to >> 1];
      let index = 0;
      while (index < own.length - 1 && own[index].close < arrival) index++;
      const { open, close } = own[index];
      const eta = arrival < open ? open : arrival;
      const late = eta > close ? eta - close : 0;
      state[STATE_ETA] = eta;
      state[STATE_COST] +=
        leg + waitWeight * (eta - arrival) + lateWeight * late;
      if (late > 0) state[STATE_LATE_STOPS]++;
    },
  };
}
