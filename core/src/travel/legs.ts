import { greatCircleKm } from '../geo';
import { pointOf, type ResolvedLimits, type Stop } from '../model';
import { timeOf } from '../time';
import { FULLY_URBAN, type Road } from './Cells';
import { callForEach, checkAnswer, type Client } from './client';
import type { Door, LegRequest, RoutedLeg } from './ports';
import type { Ban } from './tableFacts';

// A call of either size ends well inside the 15 s timeout.
const LEGS_PER_CALL = 50;
const LEG_KM_PER_CALL = 2000;

/** Where a stop is, as the server is told it. */
export function doorOf(stop: Stop): Door | null {
  const point = pointOf(stop);
  return point && { ...point, street: stop.address };
}

/** Routes legs a few at a time, and hands over each answer with its index as it arrives. */
export function fetchLegs(
  client: Client,
  vehicle: ResolvedLimits,
  legs: readonly LegRequest[],
  onLeg: (leg: RoutedLeg, index: number) => void,
  onProgress?: (fraction: number) => void
): Promise<void> {
  const calls: { first: number; legs: LegRequest[]; km: number }[] = [];
  legs.forEach((leg, index) => {
    let call = calls[calls.length - 1];
    if (
      !call ||
      call.legs.length === LEGS_PER_CALL ||
      call.km >= LEG_KM_PER_CALL
    )
      calls.push((call = { first: index, legs: [], km: 0 }));
    call.legs.push(leg);
    call.km += greatCircleKm(leg.from, leg.to);
  });
  return callForEach(
    calls,
    async function (call) {
      const answers = await client.call((ports, signal) =>
        ports.getLegs({ vehicle, legs: call.legs }, signal)
      );
      checkAnswer(answers.length === call.legs.length);
      answers.forEach((leg, index) => onLeg(leg, call.first + index));
    },
    onProgress
  );
}

export function bansOf({ bans }: RoutedLeg): Ban[] | undefined {
  return bans?.map((ban) => ({
    ...ban,
    closed: ban.closed.map(({ from, until }) => [
      timeOf(from),
      // A table is stored as JSON, which has no Infinity.
      until ? timeOf(until) : Number.MAX_SAFE_INTEGER,
    ]),
  }));
}

export function roadOf({ seconds, km, urban }: RoutedLeg): Road {
  if (seconds === null || km === null)
    return { seconds: Infinity, km: Infinity, urban: 0 };
  checkAnswer(seconds >= 0 && km >= 0);
  return { seconds, km, urban: (urban ?? 0) / FULLY_URBAN };
}
