import type { Site } from '../../tour/site';
import type { Call } from './calls';
import type { Credits } from './credit';

export interface Stopover {
  site: Site;
  earlier: Stopover | null;
}

/** The beginning of a day. */
export interface Path {
  parent: Path | null;
  call: Call;
  leave: number;
  cost: number;
  /** The time that its calls would take on a typical route, less what it adds to the others'. */
  credit: number;
  /** Its cost, and a guess at what it leaves to pay. */
  score: number;
  key: number;
  /** Its parent's, until it is extended. */
  credits: Credits;
  firstUnserved: Call | null;
  stopovers: Stopover | null;
  /** In whichever list of paths holds it. */
  next: Path | null;
}

export function hasStoppedAt(path: Path, site: Site): boolean {
  let stopover = path.stopovers;
  while (stopover !== null && stopover.site !== site)
    stopover = stopover.earlier;
  return stopover !== null;
}

export function orderOfPath(last: Path): Site[] {
  const order: Site[] = [];
  for (let path = last; path.parent; path = path.parent) {
    order.push(path.call.site);
    if (path.stopovers && path.stopovers !== path.parent.stopovers)
      order.push(path.stopovers.site);
  }
  return order.reverse();
}
