import {
  formatCount,
  numberOf,
  pendingVisits,
  type Plan,
  type Stop,
  stopName,
  type Units,
} from '../model';
import type { Reordering } from '../running';
import {
  dateOf,
  instantIn,
  type IsoInstant,
  MINUTE,
  offsetOf,
  type Seconds,
  timeOf,
} from '../time';
import type { TurnStep } from '../travel';
import { formatStretch } from './attempts';
import {
  formatDistance,
  formatDuration,
  formatEta,
  formatLoad,
  type Formats,
} from './format';
import type { StopRow } from './itinerary';

/** What to do, and the word before the street. */
const TURNS: Record<TurnStep['turn'], [string, string]> = {
  depart: ['Set off', 'along'],
  straight: ['Go straight on', 'into'],
  'slight-left': ['Bear left', 'onto'],
  'slight-right': ['Bear right', 'onto'],
  left: ['Turn left', 'onto'],
  right: ['Turn right', 'onto'],
  'sharp-left': ['Turn sharp left', 'onto'],
  'sharp-right': ['Turn sharp right', 'onto'],
  'u-turn': ['Turn round', 'on'],
  roundabout: ['Go round the roundabout', 'onto'],
  ferry: ['Take the ferry', '·'],
  walk: ['Walk', 'along'],
  arrive: ['Arrive', 'on'],
};
/** A shorter stretch would read as 0. */
const SHORTEST_METRES = 5;

/** `Turn left onto Mill Lane`, and the `350 m` that follow. */
export function describeTurn(
  { turn, street, metres, exit }: TurnStep,
  units: Units
): { text: string; distance: string } {
  const [verb, link] = TURNS[turn];
  const action = exit ? `At the roundabout, take exit ${exit}` : verb;
  return {
    text: street ? `${action} ${link} ${street}` : action,
    distance:
      metres < SHORTEST_METRES ? '' : formatStretch(metres / 1000, units),
  };
}

/** `Stop 12 · 8 Mill Lane`. A bare number would read as the house's. */
export function numberedName(plan: Plan, stop: Stop): string {
  return `Stop ${numberOf(plan, stop.id)} · ${stopName(stop)}`;
}

/** `Collect · P7004 · 9.7 kg · 3 parcels`: what tells a parcel from the others of its door. */
export function describeParcel(stop: Stop, units: Units): string {
  return [
    stop.task === 'collection' && 'Collect',
    stop.externalId,
    formatLoad(stop.load, units),
    stop.shipment && `Shipment ${stop.shipment}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** `Gate code: 0882` */
export function describeExtra({ name, value }: Stop['extras'][number]): string {
  return `${name}: ${value}`;
}

/** A text to the customer. It promises no time that has passed. */
export function arrivalMessage(
  { stop, status, call }: StopRow,
  now: IsoInstant,
  formats: Formats
): string {
  const errand =
    stop.task === 'delivery' ? 'with your delivery' : 'for your collection';
  if (status === 'arrived') return `Hello, I am here ${errand}.`;
  if (status !== 'pending') return `Hello, this is about your ${stop.task}.`;
  const coming = `Hello, I am on my way ${errand}`;
  if (!call || timeOf(call.eta) + MINUTE < timeOf(now)) return `${coming}.`;
  const today = dateOf(instantIn(timeOf(now) + offsetOf(call.eta), 'UTC'));
  return `${coming}, and expect to arrive at about ${formatEta(call.eta, today, formats)}.`;
}

/** What a new order saves, and how many stops it moves. */
export function describeReordering(
  { kept, change, lateness, moved, mendsRules }: Reordering,
  units: Units
): string {
  const { drive, km, finish, lateStops } = change;
  function told(time: Seconds, less: string, more: string): string | false {
    return (
      Math.abs(time) >= MINUTE / 2 &&
      `${formatDuration(Math.abs(time))} ${time < 0 ? less : more}`
    );
  }
  const late = Math.abs(lateStops);
  return [
    `${moved} of ${formatCount(pendingVisits(kept).length, 'stop')} would move`,
    told(drive, 'less driving', 'more driving'),
    Math.abs(km) >= 0.1 &&
      `${formatDistance(Math.abs(km), units)} ${km < 0 ? 'shorter' : 'longer'}`,
    told(finish, 'earlier finish', 'later finish'),
    late > 0
      ? formatCount(late, `${lateStops < 0 ? 'fewer' : 'more'} late stop`)
      : told(lateness, 'less lateness', 'more lateness'),
    mendsRules && 'It keeps to the capacity, Go first and Go last',
  ]
    .filter(Boolean)
    .join('\n');
}
