import type { StopDetails } from '../../model';
import type { Candidate } from '../candidate';
import { folded } from '../sheet';
import { addressIdentity } from './orderBook';

type Order = Pick<StopDetails, 'externalId' | 'address' | 'label' | 'task'>;

/** A short ID alone is not enough, since many lists count from 1. The address may have been corrected since. */
function keysOf(order: Order): string[] {
  const { externalId: id, task } = order;
  const [place, name] = [addressIdentity(order), folded(order.label)];
  const marks = id
    ? [place, name, id.length > 3 ? 'anywhere' : '']
    : [`${place}\n${name}`];
  return marks.filter(Boolean).map((mark) => `${task}\n${id}\n${mark}`);
}

/** The candidates that a route already holds, as when a file is imported twice. */
export function alreadyAmong(
  stops: readonly Order[],
  candidates: Candidate[]
): Candidate[] {
  const known = new Set(stops.flatMap(keysOf));
  return known.size === 0
    ? []
    : candidates.filter((candidate) =>
        keysOf(candidate).some((key) => known.has(key))
      );
}
