import { formatCoordinates, type Point } from '../geo';
import {
  type Attempt,
  attemptsAt,
  numberOf,
  type Plan,
  type Proof,
  type Stop,
  type Units,
} from '../model';
import { kmFromDoor, missedCollectionOf } from '../running';
import { dateOf, type IsoInstant, MINUTE, timeOf } from '../time';
import { badgesOf, type StopBadge } from './badges';
import {
  formatDistance,
  formatDuration,
  formatEta,
  formatRoadGap,
  type Formats,
} from './format';

/** One go at a stop, as the record tells it. */
export interface AttemptRow {
  attempt: Attempt;
  proof: Proof | undefined;
  /** When it ended. */
  time: string;
  /** How it ended, whether it was late, and whether its proof is from far away. */
  badges: Pick<StopBadge, 'label' | 'tone'>[];
  /** Why it failed, and the driver's comment. */
  remarks: string[];
  /** The arrival, the recipient and the position. */
  facts: string[];
}

/** `260 m` or `2.4 km` */
export function formatStretch(km: number, units: Units): string {
  return km < (units === 'km' ? 0.995 : 0.3)
    ? formatRoadGap(km * 1000, units)
    : formatDistance(km, units);
}

/** `2.4 km from the door`, or null for a position that is near it or not known. */
export function describeDistanceFromDoor(
  position: Point | null | undefined,
  stop: Stop,
  units: Units
): string | null {
  const km = position && kmFromDoor(position, stop);
  return km ? `${formatStretch(km, units)} from the door` : null;
}

/** Why the delivery of a pair was passed over, or null. */
export function describeMissedCollection(
  plan: Plan,
  stop: Stop
): string | null {
  const collection = stop.shipment && missedCollectionOf(plan, stop.id);
  return collection
    ? `Not collected at stop ${numberOf(plan, collection.id)}`
    : null;
}

/** `10:20 (12 min behind)` */
function describeDrift(
  { record }: Plan,
  planned: IsoInstant | undefined,
  real: IsoInstant | undefined,
  formats: Formats
): string | null {
  if (!record || !planned || !real) return null;
  // By the clocks as they are shown, so that the sum comes out.
  const [from, to] = [planned, real].map((at) =>
    Math.floor(timeOf(at) / MINUTE)
  );
  const drift =
    to === from
      ? 'to the minute'
      : `${formatDuration(Math.abs(to - from) * MINUTE)} ${to > from ? 'behind' : 'ahead'}`;
  return `${formatEta(planned, dateOf(record.startedAt), formats)} (${drift})`;
}

/** `Planned finish 16:05 (12 min behind)`, for a route that was driven to its end. */
export function describePlannedFinish(
  plan: Plan,
  formats: Formats
): string | null {
  const { promised, completion } = plan.record ?? {};
  const real = completion?.isEarly ? undefined : completion?.finishAt;
  const drift = describeDrift(plan, promised?.finishAt, real, formats);
  return drift && `Planned finish ${drift}`;
}

function present(texts: (string | null | undefined | false)[]): string[] {
  return texts.flatMap((text) => text || []);
}

/** Every attempt at a stop, the first one first, each with its proof among `proofs`. */
export function attemptRowsOf(
  plan: Plan,
  stop: Stop,
  proofs: readonly Proof[],
  formats: Formats
): AttemptRow[] {
  const day = dateOf(plan.record?.startedAt ?? '');
  return attemptsAt(plan, stop.id).map((attempt, index) => {
    const { arrival, status } = attempt;
    const proof = proofs.find(
      (made) => made.stopId === stop.id && made.attempt === index + 1
    );
    const position = proof?.position;
    const far = describeDistanceFromDoor(position, stop, formats.units);
    const planned = plan.record?.promised?.etas[stop.id];
    const drift =
      index === 0 && describeDrift(plan, planned, arrival?.servedAt, formats);
    const endedAt =
      status === 'arrived' ? attempt.arrival.at : attempt.completedAt;
    const isReceived = status === 'delivered' && stop.task === 'delivery';
    return {
      attempt,
      proof,
      time: formatEta(endedAt, day, formats),
      badges: [
        ...badgesOf(stop, attempt, null, formats).filter(
          ({ topic }) => topic !== 'request'
        ),
        ...(far ? [{ label: `Taken ${far}`, tone: 'late' as const }] : []),
      ],
      remarks: present([
        status === 'failed' && attempt.reason,
        status === 'skipped' && describeMissedCollection(plan, stop),
        proof?.comment,
      ]),
      facts: present([
        arrival && `Arrived ${formatEta(arrival.at, day, formats)}`,
        drift && `Planned ${drift}`,
        proof?.recipientName &&
          `${isReceived ? 'Received by' : 'Met'} ${proof.recipientName}`,
        position && `Recorded at ${formatCoordinates(position)}`,
      ]),
    };
  });
}
