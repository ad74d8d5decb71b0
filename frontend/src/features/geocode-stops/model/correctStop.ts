import { addressKey, placeStop } from '@route-optimizer/core/addressing';
import { parseCoordinates } from '@route-optimizer/core/geo';
import {
  editStop,
  findStop,
  type Place,
  type Plan,
  pointOf,
  type Stop,
  stopsOf,
} from '@route-optimizer/core/model';
import { forgetCorrection, rememberCorrection } from '@/entities/correction';
import { changePlan } from '@/entities/route';

/** By stop: the text that was in doubt, which the next import will bring again, and what it became. */
const retyped = new Map<string, { from: string; to: string }>();

/** An address that was found, or has not been looked up yet, may be real, and must not come to mean another. */
function textInDoubt({ id, address, location }: Stop): string | null {
  if (location.status === 'ok') return null;
  const texts = retyped.get(id);
  if (texts?.to === address) return texts.from;
  return location.status === 'pending' ? null : address;
}

async function remember(text: string, place: Required<Place>): Promise<void> {
  const point = pointOf(place);
  if (point && addressKey(text) !== '' && !parseCoordinates(text))
    await rememberCorrection(text, point, place.address);
}

/** Once a retyped stop has been located, its place is remembered for the text that was in doubt. */
export async function rememberRetyped(plan: Plan): Promise<void> {
  for (const [stopId, { from, to }] of retyped) {
    const stop = findStop(plan, stopId);
    if (!stop || !pointOf(stop)) continue;
    retyped.delete(stopId);
    if (stop.address === to) await remember(from, stop);
  }
}

/** Gives a stop a new address, with a location if a suggestion was picked. */
export async function retypeStop(stop: Stop, place: Place): Promise<void> {
  const from = textInDoubt(stop);
  const plan = await changePlan(stop.routeId, (current, context) =>
    placeStop(current, stop, place, context)
  );
  if (from !== null && (place.location || from !== place.address))
    retyped.set(stop.id, { from, to: place.address });
  else retyped.delete(stop.id);
  if (plan) await rememberRetyped(plan);
}

/** Moves the stop's pin, and remembers it for the stop's own address. */
export async function correctStop(
  stop: Stop,
  location: Stop['location']
): Promise<void> {
  const place = { address: stop.address, location };
  await retypeStop(stop, place);
  await remember(stop.address, place);
}

/** Sends stops back to the queue. */
export function lookUpAgain(
  routeId: string,
  isWanted: (stop: Stop) => boolean
): Promise<unknown> {
  return changePlan(routeId, (plan, context) =>
    stopsOf(plan)
      .filter(isWanted)
      .reduce(
        (current, { id }) =>
          editStop(current, id, { location: { status: 'pending' } }, context),
        plan
      )
  );
}

/** Forgets what is remembered for the stop's address, and looks up the route's stops at it afresh. */
export async function undoCorrection({
  routeId,
  address,
}: Stop): Promise<void> {
  await forgetCorrection(address);
  await lookUpAgain(
    routeId,
    (stop) => addressKey(stop.address) === addressKey(address)
  );
}
