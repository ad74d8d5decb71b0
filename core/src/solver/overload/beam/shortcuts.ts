import type { Steps } from '../../context';
import type { Site } from '../../tour/site';
import type { Tour } from '../../tour/tour';
import type { Call } from './calls';

/** The ways from one site to each call, by the call's index. */
export interface Ways {
  /** The least time. It is negated where that is by way of a stopover. */
  times: Float64Array;
  stopovers: Site[];
}

/**
 * A router avoids private roads and awkward turns unless a stop lies there, so it can be quicker to
 * go by way of a stop without a deadline, service included. Gives the ways by site id.
 */
export function* findWays(
  tour: Tour,
  origins: Site[],
  calls: Call[]
): Steps<Ways[]> {
  const free = tour.visits.filter(
    (site) =>
      site.deadlines === 0 && site.rank === 0 && site.open <= site.service
  );
  const ways: Ways[] = [];
  for (const { id: from, row } of origins) {
    const times = new Float64Array(calls.length);
    const stopovers: Site[] = [];
    const exits = free
      .map((site) => ({ site, time: row[site.id] + site.service }))
      .sort((a, b) => a.time - b.time);
    for (const { site: goal, index } of calls) {
      const { id } = goal;
      let least = row[id];
      let at = 0;
      times[index] = least;
      for (; at < exits.length && exits[at].time < least; at++) {
        const { site, time } = exits[at];
        if (time + site.row[id] >= least) continue;
        least = time + site.row[id];
        if (least > 0) times[index] = -least;
        stopovers[index] = site;
      }
      tour.work += 110 * at + 200;
    }
    ways[from] = { times, stopovers };
    yield;
  }
  return ways;
}
