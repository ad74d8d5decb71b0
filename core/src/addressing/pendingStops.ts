import type { Point } from '../geo';
import {
  canEditStop,
  type EditContext,
  editStop,
  type Place,
  type Plan,
  pointOf,
  roadProblemOf,
  type Stop,
  stopsOf,
} from '../model';
import { addressKey } from './corrections';
import { type AddressSources, type Answers, locateAddresses } from './locate';

type Now = Pick<EditContext, 'now'>;

/** The queue. A start that has no address yet is not in it. */
export function pendingStops(plan: Plan): Stop[] {
  return stopsOf(plan).filter(
    (stop) =>
      stop.location.status === 'pending' &&
      stop.address.trim() !== '' &&
      canEditStop(plan, stop.id)
  );
}

/** A point of the route to rank suggestions by: the start, or the first stop that is located. */
export function anchorOf(plan: Plan): Point | null {
  return stopsOf(plan).map(pointOf).find(Boolean) ?? null;
}

/** Answers go by text, so one for a stop that has since been edited or pinned is dropped. */
export function applyAnswers(plan: Plan, answers: Answers, context: Now): Plan {
  return pendingStops(plan).reduce((current, stop) => {
    const location = answers.get(stop.address);
    return location
      ? editStop(current, stop.id, { location }, context)
      : current;
  }, plan);
}

/** Gives a stop the place that the user chose. Where it was in doubt, other stops with its text follow. */
export function placeStop(
  plan: Plan,
  stop: Stop,
  { address, location }: Place,
  context: Now
): Plan {
  const key = addressKey(stop.address);
  const alike =
    location && isInDoubt(stop)
      ? stopsOf(plan).filter(
          (other) => isInDoubt(other) && addressKey(other.address) === key
        )
      : [];
  return [stop, ...alike].reduce(
    (current, { id }) =>
      editStop(
        current,
        id,
        { address, location: location ?? { status: 'pending' } },
        context
      ),
    plan
  );
}

/** The address has been looked up, with no sure answer. */
export function isInDoubt({ location }: Stop): boolean {
  return location.status === 'ambiguous' || location.status === 'failed';
}

export function locatePending(
  plan: Plan,
  sources: AddressSources
): Promise<Answers> {
  const addresses = pendingStops(plan).map((stop) => stop.address);
  return locateAddresses(addresses, sources, anchorOf(plan));
}

/** For a caller whose plan cannot change while it waits. */
export async function geocodePlan(
  plan: Plan,
  sources: AddressSources,
  context: Now
): Promise<Plan> {
  return applyAnswers(plan, await locatePending(plan, sources), context);
}

/** Stops that block Optimize until the user picks, retypes, pins or removes them. */
export function stopsNeedingAttention(plan: Plan): Stop[] {
  return stopsOf(plan).filter(
    (stop) =>
      canEditStop(plan, stop.id) &&
      (isInDoubt(stop) || roadProblemOf(stop) !== null)
  );
}
