import { timetableOf } from './clock/fixedTimetable';
import { priceOrder } from './clock/price';
import type { Context, Steps } from './context';
import { groupByDoor } from './doors';
import type { Problem } from './problem';
import { createRandom, type Random } from './random';
import { nodesOf } from './tour/draft';
import { connect } from './tour/neighbours';
import { createSite, fillRow } from './tour/site';
import { createTour, type Tour } from './tour/tour';
import { validateDriveRow } from './validate';

/** Sets a search up, with any order that obeys the hard rules as its best. */
export function* prepare(problem: Problem, seed: number): Steps<Context> {
  const random = createRandom(seed);
  const tour = yield* prepareTour(problem, random);
  const timetable = timetableOf(problem);
  const anyOrder = nodesOf(
    [...tour.visits].sort((a, b) => a.rank - b.rank || a.id - b.id)
  );
  const context: Context = {
    problem,
    timetable,
    tour,
    random,
    best: priceOrder(problem, timetable, anyOrder),
    spent: 0,
    isOutOfTime: false,
    offer(order) {
      const solution = priceOrder(problem, timetable, order);
      context.tour.work += 400 * order.length;
      if (solution.cost < context.best.cost) context.best = solution;
    },
  };
  return context;
}

/** Checks the drive times and builds the search's own form of the problem, a row at a time. */
function* prepareTour(problem: Problem, random: Random): Steps<Tour> {
  const end = problem.service.length - 1;
  for (let from = 0; from < end; from++) {
    validateDriveRow(problem, from);
    yield;
  }
  const groups = [[0], ...groupByDoor(problem), [end]];
  yield;
  const sites = groups.map((members, id) =>
    createSite(problem, members, id, groups.length, random)
  );
  for (const site of sites.slice(0, -1)) {
    yield;
    fillRow(problem, site, sites);
  }
  yield* connect(sites);
  return createTour(problem, sites);
}
