import { BUILT_IN_VEHICLES, departureOf, type Plan } from '../model';
import { BERLIN, draftPlan, optimized } from '../planningFixtures';
import { advance, currentStop, type RunAction } from '../running';
import { instantIn, MINUTE, type Seconds, timeOf } from '../time';

export interface Driver {
  pace: number;
  service: Seconds;
  /** The spread of a drive's logarithm. */
  noise: number;
  /** The shares of the stops with each slip. */
  skipsArrived: number;
  tapsArrivedLate: number;
  tapsDeliverAtNextStop: number;
  /** Each lasts 5 to 45 minutes, on the road or at a door. */
  breaks: number;
}

export const SLOW_DRIVER: Driver = {
  pace: 1.25,
  service: 3 * MINUTE,
  noise: 0.2,
  skipsArrived: 0.15,
  tapsArrivedLate: 0.05,
  tapsDeliverAtNextStop: 0.03,
  breaks: 0.06,
};

const SERVICE_NOISE = 0.35;

/** A route of random stops in town, driven and tapped as `driver` would. */
export async function drivenBy(
  driver: Driver,
  stopCount: number,
  random: () => number,
  vehicle = BUILT_IN_VEHICLES.car
): Promise<Plan> {
  /** Log-normal, with a mean of 1. */
  function scatter(spread: number): number {
    const normal =
      Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
    return Math.exp(spread * normal - spread ** 2 / 2);
  }
  const pause = (): Seconds =>
    random() < driver.breaks / 2 ? (5 + 40 * random()) * MINUTE : 0;

  const visits = Array.from({ length: stopCount }, () => ({
    lat: BERLIN.lat + 0.2 * random(),
    lon: BERLIN.lon + 0.3 * random(),
    serviceMin: 5,
  }));
  const planned = await optimized(draftPlan({ visits }), undefined, {
    vehicle,
  });
  let plan: Plan = planned.plan;
  let clock = timeOf(departureOf(plan));
  function tap(action: RunAction, at = clock): void {
    const now = instantIn(at, 'UTC');
    plan = advance(plan, action, { vehicle, table: planned.table, now });
  }

  tap({ kind: 'start' });
  const deliverCurrent = (): void =>
    tap({ kind: 'deliver', stopId: currentStop(plan)?.id ?? '' });
  for (const { id: stopId } of planned.plan.visits) {
    const drive = planned.plan.schedule.calls[stopId]?.leg.drive ?? 0;
    clock +=
      (drive / vehicle.pace.factor) * driver.pace * scatter(driver.noise) +
      pause();
    if (currentStop(plan)?.id !== stopId) deliverCurrent();
    const arrivedAt = clock;
    clock += driver.service * scatter(SERVICE_NOISE) + pause();
    if (random() >= driver.skipsArrived)
      tap(
        { kind: 'arrive', stopId },
        random() < driver.tapsArrivedLate ? clock - 15 : arrivedAt
      );
    if (random() >= driver.tapsDeliverAtNextStop) deliverCurrent();
  }
  deliverCurrent();
  return plan;
}
