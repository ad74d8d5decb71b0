import { addressKey } from '@route-optimizer/core/addressing';
import { parseCoordinates, type Point } from '@route-optimizer/core/geo';
import {
  editStop,
  findStop,
  locatedAt,
  type Plan,
  pointOf,
  type Stop,
  stopsOf,
} from '@route-optimizer/core/model';
import { changePlan } from '@/entities/route';
import { forgetCorrection, rememberCorrection } from '../api/corrections';

/** By stop: the text that failed, which the next import will bring again, and what it became. */
const retyped = new Map<string, { from: string; to: string }>();

async function remember(address: string, point: Point): Promise<void> {
  if (addressKey(address) !== '' && !parseCoordinates(address))
    await rememberCorrection(address, point);
}

async function rememberFirstText(stop: Stop, point: Point): Promise<void> {
  const texts = retyped.get(stop.id);
  retyped.delete(stop.id);
  if (texts?.to === stop.address) await remember(texts.from, point);
}

/** Once a retyped stop has been located, its place is remembered for the text that failed. */
export async function rememberRetyped(plan: Plan): Promise<void> {
  for (const stopId of [...retyped.keys()]) {
    const stop = findStop(plan, stopId);
    const point = stop && pointOf(stop);
    if (stop && point) await rememberFirstText(stop, point);
  }
}

/** Puts the stop at the point, with any unresolved stop of the same address, and remembers it. */
export async function correctStop(stop: Stop, point: Point): Promise<void> {
  const key = addressKey(stop.address);
  await changePlan(stop.routeId, (plan, context) =>
    stopsOf(plan)
      .filter(
        ({ id, address, location }) =>
          id === stop.id ||
          (location.status !== 'ok' &&
            address !== '' &&
            addressKey(address) === key)
      )
      .reduce(
        (current, { id }) =>
          editStop(current, id, { location: locatedAt(point) }, context),
        plan
      )
  );
  await remember(stop.address, point);
  await rememberFirstText(stop, point);
}

/** Sends stops back to the queue, as if they had never been looked up or corrected. */
export async function lookUpAgain(
  routeId: string,
  stops: Stop[]
): Promise<void> {
  for (const stop of stops)
    if (stop.location.status === 'ok') await forgetCorrection(stop.address);
  await changePlan(routeId, (plan, context) =>
    stops.reduce(
      (current, { id }) =>
        editStop(current, id, { location: { status: 'pending' } }, context),
      plan
    )
  );
}

/** Gives a stop a new address, with a point if a suggestion was picked. */
export async function retypeStop(
  stop: Stop,
  address: string,
  point?: Point
): Promise<void> {
  if (address === stop.address) {
    if (point) await correctStop(stop, point);
    else if (stop.location.status !== 'ok')
      await lookUpAgain(stop.routeId, [stop]);
    return;
  }
  // An address that was found is a real one, and must not come to mean another.
  if (stop.location.status !== 'ok')
    retyped.set(stop.id, {
      from: retyped.get(stop.id)?.from ?? stop.address,
      to: address,
    });
  await changePlan(stop.routeId, (plan, context) =>
    editStop(
      plan,
      stop.id,
      { address, location: point && locatedAt(point) },
      context
    )
  );
  if (point) await rememberFirstText({ ...stop, address }, point);
}
