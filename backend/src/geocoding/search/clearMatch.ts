import { greatCircleKm } from '@route-optimizer/core/geo';

import { findName } from '../text/nameMatch';
import { COST } from '../text/names';
import type { Candidate } from './candidates';

/** Entrances, shops and the outline of one building all carry its address. */
const ONE_HOUSE_KM = 0.1;
const ONE_PLACE_KM = 0.15;

export function agrees({ verdict, reading }: Candidate): boolean {
  return (
    !verdict.elsewhere &&
    !verdict.otherPostcode &&
    !reading.unfinished &&
    // A name that is both cut short and mistyped needs the town or postcode behind it.
    reading.cost <
      (verdict.agreements > 0 ? COST.loose : COST.omitted + COST.typo)
  );
}

/** The tokens that the name and the number account for. */
function width({ reading, number }: Candidate): number {
  return reading.end - reading.start + (number ? number.end - number.start : 0);
}

function overlap(
  { reading: a }: Candidate,
  { reading: b }: Candidate
): boolean {
  return a.start < b.end && b.start < a.end;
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
    other.verdict.elsewhere ||
    other.reading.unfinished ||
    !overlap(candidate, other) ||
    isSameName(candidate, other)
  )
    return false;
  if (other.verdict.strays !== candidate.verdict.strays)
    return other.verdict.strays < candidate.verdict.strays;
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

/** The one in the middle, if all are close enough to be a single house or place. */
function asOne(candidates: Candidate[]): Candidate | null {
  const reach = candidates[0].level === 'house' ? ONE_HOUSE_KM : ONE_PLACE_KM;
  const spread = ({ spot }: Candidate): number =>
    Math.max(...candidates.map((other) => greatCircleKm(spot, other.spot)));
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
  best = keepLeast(best, ({ verdict }) => verdict.strays);
  best = keepLeast(best, ({ reading }) => reading.cost);
  best = keepLeast(best, ({ verdict }) => -verdict.agreements);
  // A mapped house outranks an interpolated one of its own town, not one of another town.
  const [surest] = keepLeast(best, ({ spot }) => spot.source);
  best = best.filter(
    (other) =>
      other.spot.source === surest.spot.source ||
      townOf(other) !== townOf(surest) ||
      greatCircleKm(other.spot, surest.spot) > 1
  );
  const match = asOne(best);
  if (!match) return null;
  // A shop that was mapped without the postcode does not excuse one that its building contradicts.
  const isGainsaid = (other: Candidate): boolean =>
    other.reading === match.reading &&
    other.verdict.otherPostcode &&
    other.spot.postcodeIsOwn === 1 &&
    greatCircleKm(other.spot, match.spot) < ONE_HOUSE_KM;
  if (!match.spot.postcodeIsOwn && candidates.some(isGainsaid)) return null;
  const isRival = (other: Candidate): boolean =>
    match.level === 'place'
      ? !other.verdict.elsewhere &&
        other.reading.cost <= match.reading.cost &&
        overlap(match, other) &&
        greatCircleKm(other.spot, match.spot) >
          (other.level === 'street' ? ONE_PLACE_KM : -1)
      : isRivalOf(match, other);
  return rivals(match).some(isRival) ? null : match;
}
