import { greatCircleKm } from '@route-optimizer/core/geo';

import { PROMINENCE } from '../indexFormat';
import { findName, overlaps } from '../text/nameMatch';
import { COST } from '../text/names';
import type { Candidate } from './candidates';

/** Entrances, shops and the outline of one building all carry its address. */
const ONE_HOUSE_KM = 0.1;
const ONE_PLACE_KM = 0.15;
/** Within this, a shop, stop, street or district of the same name is named after the sight. */
const NAMED_AFTER_KM = 2;

export function agrees({ fit, reading }: Candidate): boolean {
  return (
    !fit.elsewhere &&
    !fit.otherPostcode &&
    !fit.otherNumber &&
    !reading.unfinished &&
    reading.cost < COST.guess &&
    // A name that is mistyped, or much shortened, needs the town or postcode behind it.
    (fit.agreements > 0 ||
      (!reading.mistyped && reading.cost < COST.omitted + COST.typo))
  );
}

/** The tokens that the name and the number account for. */
function width({ reading, number }: Candidate): number {
  return reading.end - reading.start + (number ? number.end - number.start : 0);
}

/** One street is often tagged in two spellings. */
function isSameName(
  { reading: a }: Candidate,
  { reading: b }: Candidate
): boolean {
  const tokens = a.name.words;
  return (
    a.row.id === b.row.id ||
    findName({ tokens, open: false }, b.name).some(
      ({ start, end, cost }) =>
        start === 0 && end === tokens.length && cost < COST.omitted
    )
  );
}

/** Whether the words fit the other name so well that `candidate` would be a guess. */
function isRivalOf(candidate: Candidate, other: Candidate): boolean {
  if (
    other.fit.elsewhere ||
    other.reading.unfinished ||
    !overlaps(candidate.reading, other.reading) ||
    isSameName(candidate, other)
  )
    return false;
  if (other.fit.strays !== candidate.fit.strays)
    return other.fit.strays < candidate.fit.strays;
  return (
    candidate.reading.cost >= COST.omitted &&
    other.reading.cost <= candidate.reading.cost &&
    width(other) >= width(candidate)
  );
}

function keepLeast(
  candidates: Candidate[],
  measure: (candidate: Candidate) => number
): Candidate[] {
  const least = Math.min(...candidates.map(measure));
  return candidates.filter((candidate) => measure(candidate) === least);
}

/** A point inside a park's outline, or the next piece of a bridge, is no way off. */
function gapKm({ spot: a }: Candidate, { spot: b }: Candidate): number {
  return Math.max(0, greatCircleKm(a, b) - (a.radiusM + b.radiusM) / 1000);
}

/** Two sights of one name are always a question. */
function outranks(place: Candidate, other: Candidate): boolean {
  return (
    other.spot.source > Math.max(place.spot.source, PROMINENCE.sight) &&
    (place.spot.source === PROMINENCE.landmark ||
      gapKm(place, other) < NAMED_AFTER_KM)
  );
}

/** Whether a street or an area that the same words name may be meant, and not the place. */
function isRivalOfPlace(
  place: Candidate,
  other: Candidate,
  town: string
): boolean {
  if (
    other.fit.elsewhere ||
    other.reading.cost > place.reading.cost ||
    !overlaps(place.reading, other.reading)
  )
    return false;
  const isSight = place.spot.source <= PROMINENCE.sight;
  const km = gapKm(place, other);
  if (other.level === 'area')
    return (
      !isSight || km > NAMED_AFTER_KM || town.includes(other.reading.row.text)
    );
  return (
    km >
    (place.spot.source === PROMINENCE.landmark ? NAMED_AFTER_KM : ONE_PLACE_KM)
  );
}

/** The one in the middle, if all are close enough to be a single house or place. */
function asOne(candidates: Candidate[]): Candidate | null {
  const reach = candidates[0].level === 'place' ? ONE_PLACE_KM : ONE_HOUSE_KM;
  const spread = (candidate: Candidate): number =>
    Math.max(...candidates.map((other) => gapKm(candidate, other)));
  if (spread(candidates[0]) > 2 * reach) return null;
  const [middle] = keepLeast(candidates, spread);
  return spread(middle) <= reach ? middle : null;
}

/**
 * The single house or place that the query means, or null if there is any doubt. `rivals` gives
 * the streets and towns that the same words may name, whether or not they have the house.
 */
export function clearMatch(
  candidates: Candidate[],
  rivals: (candidate: Candidate) => Candidate[],
  townOf: (candidate: Candidate) => string
): Candidate | null {
  const agreeing = candidates.filter(agrees);
  const houses = agreeing.filter(({ level }) => level === 'house');
  let best = houses.length > 0 ? houses : agreeing;
  if (best.length === 0) return null;
  best = keepLeast(best, ({ fit }) => fit.strays);
  best = keepLeast(best, ({ reading }) => reading.cost);
  best = keepLeast(best, ({ fit }) => -fit.agreements);
  // A mapped house outranks an interpolated one of its own town, not one of another town.
  const [surest] = keepLeast(best, ({ spot }) => spot.source);
  best = best.filter((other) =>
    other.level === 'place'
      ? !outranks(surest, other)
      : other.spot.source === surest.spot.source ||
        townOf(other) !== townOf(surest) ||
        greatCircleKm(other.spot, surest.spot) > 1
  );
  const match = asOne(best);
  if (!match) return null;
  // A shop that was mapped without the postcode does not excuse one that its building contradicts.
  const isContradicted = (other: Candidate): boolean =>
    other.reading === match.reading &&
    other.fit.otherPostcode &&
    other.spot.postcodeIsOwn === 1 &&
    greatCircleKm(other.spot, match.spot) < ONE_HOUSE_KM;
  if (!match.spot.postcodeIsOwn && candidates.some(isContradicted)) return null;
  // No other street can fit better than one that is written out and leaves no word over.
  if (
    match.level === 'house' &&
    match.fit.strays === 0 &&
    match.reading.cost < COST.omitted
  )
    return match;
  const isRival = (other: Candidate): boolean =>
    match.level === 'place'
      ? isRivalOfPlace(match, other, townOf(other))
      : isRivalOf(match, other);
  return rivals(match).some(isRival) ? null : match;
}
