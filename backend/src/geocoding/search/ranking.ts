import { greatCircleKm } from '@route-optimizer/core/geo';

import type { Suggestion } from '../../generated';
import { formatAddress } from '../formatAddress';
import { countryOf } from '../text/countries';
import type { Query } from '../text/nameMatch';
import { isLatin } from '../text/tokens';
import { type Candidate, type SearchContext, neighboursIn } from './candidates';
import { agrees } from './clearMatch';
import type { Gazetteer } from './gazetteer';

const MOST_SUGGESTIONS = 6;
/** Suggestions much worse than the best one are noise. */
const WORST_GAP = 24;
const SAME_LABEL_KM = 0.15;
const LEVEL_PENALTY = {
  house: 0,
  crossing: 0,
  place: 2,
  area: 1,
  street: 8,
  near: 9,
};

function penaltyOf(
  { reading, fit, level, number, spot }: Candidate,
  { tokens }: Query,
  hasNumbers: boolean
): number {
  const isInOtherScript =
    isLatin(tokens[reading.start]) !== isLatin(reading.name.words[0]);
  // The very house comes ahead of its bare street in a town that the map only guessed.
  const doubt =
    level === 'house' && fit.otherThanGuessedTown && !fit.otherPostcode
      ? 3
      : (fit.elsewhere ? 10 : 0) + 5 * fit.strays;
  return (
    reading.cost +
    (level === 'place' ? spot.source / 4 : 0) +
    (level === 'street' && !number ? 1 : LEVEL_PENALTY[level]) +
    (hasNumbers && !number ? 8 : 0) +
    (reading.unfinished ? 1 : 0) +
    (isInOtherScript ? 1 : 0) +
    (fit.otherPostcode ? 4 : 0) +
    doubt -
    2 * fit.agreements
  );
}

export function suggestionOf(
  index: Gazetteer,
  { reading, spot, level, fit }: Candidate,
  exact: boolean
): Suggestion {
  const { country, town, state } = index.locality(spot.locality);
  const { text } = reading.row;
  const { number, postcode, lat, lon } = spot;
  const parts =
    level === 'area'
      ? { name: text }
      : level === 'place'
        ? { name: text, street: spot.street, number, postcode }
        : { street: text, number, postcode };
  const readAs = [reading.mistyped && text, fit.mistypedTown]
    .filter(Boolean)
    .join(', ');
  // A guessed town would only contradict the user, where the postcode tells the house apart.
  const shownTown = fit.otherThanGuessedTown && postcode ? '' : town;
  return {
    address: formatAddress(
      { ...parts, town: shownTown, state },
      countryOf(country)
    ),
    lat,
    lon,
    exact,
    ...(readAs && { readAs }),
  };
}

/** While the user types, a house is exact though its street's name is not all there yet. */
function isExact(candidate: Candidate, { open }: Query): boolean {
  const { level, fit } = candidate;
  if (!['house', 'crossing', 'place'].includes(level)) return false;
  return open
    ? !fit.elsewhere && !fit.otherPostcode && !fit.otherNumber
    : agrees(candidate);
}

/** The likeliest few. `near` only breaks ties. */
export function ranked(
  context: SearchContext,
  candidates: Candidate[]
): Suggestion[] {
  const { index, query, near } = context;
  const hasNumbers = candidates.some(
    ({ number, level }) => number !== null && level !== 'area'
  );
  const scored = candidates
    .map((candidate) => ({
      candidate,
      penalty: penaltyOf(candidate, query, hasNumbers),
      km: near ? greatCircleKm(near, candidate.spot) : 0,
    }))
    .sort(
      (a, b) =>
        a.penalty - b.penalty ||
        a.km - b.km ||
        a.candidate.reading.row.text.length -
          b.candidate.reading.row.text.length
    );
  const suggestions: Suggestion[] = [];
  const streetsShown = new Set<string>();
  const add = (candidate: Candidate): void => {
    const suggestion = suggestionOf(
      index,
      candidate,
      isExact(candidate, query)
    );
    const repeats = suggestions.some(
      (other) =>
        greatCircleKm(other, suggestion) <=
        (other.address === suggestion.address
          ? SAME_LABEL_KM + candidate.spot.radiusM / 1000
          : candidate.level === 'street' || candidate.level === 'place'
            ? 0
            : -1)
    );
    if (!repeats) suggestions.push(suggestion);
  };
  const streetOf = ({ reading, spot, level }: Candidate): string =>
    `${reading.row.id} ${level === 'area' ? '' : index.locality(spot.locality).town}`;
  for (const { candidate, penalty } of scored) {
    if (
      suggestions.length >= MOST_SUGGESTIONS ||
      penalty > scored[0].penalty + WORST_GAP
    )
      break;
    const street = streetOf(candidate);
    const isFirst = streetsShown.size === 0;
    if (
      streetsShown.has(street) &&
      (candidate.level === 'street' || candidate.level === 'area')
    )
      continue;
    streetsShown.add(street);
    add(candidate);
    if (candidate.level !== 'street' || !isFirst) continue;
    const localities = candidates
      .filter((other) => streetOf(other) === street)
      .map(({ spot }) => spot.locality);
    neighboursIn(context, candidate, localities).forEach(add);
  }
  // A lone exact suggestion is accepted without a look, which only a clear match may be.
  const isLone = suggestions.length === 1 && !query.open;
  return suggestions
    .slice(0, MOST_SUGGESTIONS)
    .map((suggestion) =>
      isLone ? { ...suggestion, exact: false } : suggestion
    );
}
