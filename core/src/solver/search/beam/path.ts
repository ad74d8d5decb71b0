import type { Site } from '../../evaluation/site';
import type { Call } from './calls';
import type { Credits } from './credit';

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
  /** In whichever list of paths holds it. */
  next: Path | null;
}

export function orderOfPath(last: Path): Site[] {
  const order: Site[] = [];
  for (let path = last; path.parent; path = path.parent)
    order.push(path.call.site);
  return order.reverse();
}
