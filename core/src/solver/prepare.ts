import type { Steps } from './context';
import { groupByDoor } from './doors';
import type { Problem } from './problem';
import type { Random } from './random';
import { findNeighbours, measureRemoteness } from './tour/neighbours';
import { createSite, fillRow } from './tour/site';
import { createTour, type Tour } from './tour/tour';
import { validateDriveRow } from './validate';

/** Checks the drive times and builds the search's own form of the problem, a row at a time. */
export function* prepareTour(problem: Problem, random: Random): Steps<Tour> {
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
  const remoteness: Float64Array[] = [];
  for (const site of sites) {
    yield;
    if (site.id < sites.length - 1) fillRow(problem, site, sites);
    remoteness.push(measureRemoteness(site, sites));
  }
  for (const site of sites) {
    yield;
    findNeighbours(site, sites, remoteness);
  }
  const tour = createTour(problem, sites);
  tour.work = 300 * sites.length ** 2;
  return tour;
}
