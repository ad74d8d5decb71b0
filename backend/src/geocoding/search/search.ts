import { greatCircleKm } from '@route-optimizer/core/planning';

import type { GeocodeRequest, Point, Suggestion } from '../../generated';
import { formatAddress } from '../formatAddress';
import { remembered } from '../remembered';
import { countryOf } from '../text/countries';
import type { Query } from '../text/nameMatch';
import { COST } from '../text/names';
import { hasRole, isLatin, tokenize } from '../text/tokens';
import { type Gazetteer, distinct } from './gazetteer';
import {
  areasOf,
  type Candidate,
  housesOn,
  type Inquiry,
  neighboursIn,
  placesOf,
  streetsOf,
} from './candidates';
import { agrees, clearMatch } from './clearMatch';
import { Judge } from './Judge';
import { looseReadingsOf, type Reading, readingsOf } from './readings';

const MOST_SUGGESTIONS = 6;
const MOST_TOKENS = 48;
const MOST_LOOSE_WORDS = 4;
const MOST_LOOSE_READINGS = 40;
/** Suggestions much worse than the best one are noise. */
const WORST_GAP = 24;
const SAME_LABEL_KM = 0.15;
const PHONE_NUMBER =
  /(?:\+|\b(?:tel|phone|mob|cell)[a-z]*[.:]* ?\+?)\(?\d[\d ()./-]{6,}\d|\(?\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b/gi;

const LEVEL_PENALTY = { house: 0, place: 2, area: 1, street: 8, near: 9 };

function penaltyOf(
  { reading, verdict, level, number }: Candidate,
  { tokens }: Query,
  hasNumbers: boolean
): number {
  const isInOtherScript =
    isLatin(tokens[reading.start]) !== isLatin(reading.name.words[0]);
  return (
    reading.cost +
    (level === 'street' && !number ? 1 : LEVEL_PENALTY[level]) +
    (hasNumbers && !number ? 8 : 0) +
    (reading.unfinished ? 1 : 0) +
    (isInOtherScript ? 1 : 0) +
    (verdict.elsewhere ? 10 : 0) +
    (verdict.otherPostcode ? 4 : 0) +
    5 * verdict.strays -
    2 * verdict.agreements
  );
}

function suggestionOf(
  index: Gazetteer,
  { reading, spot, level }: Candidate,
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
  return {
    address: formatAddress({ ...parts, town, state }, countryOf(country)),
    lat,
    lon,
    exact,
  };
}

function ranked(
  inquiry: Inquiry,
  candidates: Candidate[],
  near: Point | undefined
): Suggestion[] {
  const { index, query } = inquiry;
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
      agrees(candidate) &&
        (candidate.level === 'house' || candidate.level === 'place')
    );
    const repeats = suggestions.some(
      (other) =>
        greatCircleKm(other, suggestion) <=
        (other.address === suggestion.address
          ? SAME_LABEL_KM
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
    neighboursIn(inquiry, candidate, localities).forEach(add);
  }
  // A lone exact suggestion is accepted without a look, which only a clear match may be.
  const isLone = suggestions.length === 1 && !query.open;
  return suggestions
    .slice(0, MOST_SUGGESTIONS)
    .map((suggestion) =>
      isLone ? { ...suggestion, exact: false } : suggestion
    );
}

/** Words that are the town's name, such as "Owings Mills", do not also suggest its boulevard. */
function isInsideTown(
  reading: Reading,
  areas: Reading[],
  { query }: Inquiry
): boolean {
  return (
    (reading.cost > 0 || reading.row.kind === 'place') &&
    areas.some(
      (area) =>
        area.cost < COST.typo &&
        area.start <= reading.start &&
        area.end >= reading.end &&
        query.tokens
          .slice(0, area.start)
          .some((token) => token.kind !== 'number')
    )
  );
}

function loosePrefixes({ query }: Inquiry, areas: Reading[]): string[] {
  const { tokens, open } = query;
  const isTown = (at: number): boolean =>
    at > 1 &&
    areas.some(
      ({ start, end, unfinished }) => !unfinished && at >= start && at < end
    );
  const prefixes = tokens.flatMap((token, at) => {
    const isLast = at === tokens.length - 1;
    if (token.kind === 'number' || isTown(at)) return [];
    // What is typed so far, read as one word, narrows a common beginning: "rue de la r".
    const run = token.runs[tokens.length - 1 - at];
    const isTelling =
      (token.key.length > 2 &&
        !hasRole(token, 'leadingType', 'trailingType')) ||
      (open && isLast);
    return [
      ...(open && run && !isLast ? [run.key] : []),
      ...(isTelling ? [token.key] : []),
      ...(token.kind === 'glyph' && token.runs[1] ? [token.runs[1].key] : []),
    ];
  });
  return prefixes.slice(0, MOST_LOOSE_WORDS);
}

/** One exact suggestion for a clear match, and otherwise the likeliest few. */
export function search(
  index: Gazetteer,
  { query: text, near, partial = false }: GeocodeRequest
): Suggestion[] {
  const tokens = tokenize(text.replace(PHONE_NUMBER, ','));
  if (tokens.length === 0 || tokens.length > MOST_TOKENS) return [];
  const query = { tokens, open: partial };
  const rows = index.namesIn(query);
  const whole = readingsOf(query, rows);
  const areas = whole.filter(({ row }) => row.kind === 'area');
  const inquiry = { index, query, near, judge: new Judge(index, query, areas) };

  const stopsOf = remembered(Infinity, (reading: Reading) =>
    reading.row.kind === 'street'
      ? housesOn(inquiry, reading)
      : reading.row.kind === 'place'
        ? placesOf(inquiry, reading)
        : []
  );
  const broadOf = remembered(Infinity, (reading: Reading) =>
    reading.row.kind === 'street'
      ? streetsOf(inquiry, reading)
      : reading.row.kind === 'area'
        ? areasOf(inquiry, reading)
        : []
  );
  const readings = whole.filter(
    (reading) =>
      reading.row.kind === 'area' || !isInsideTown(reading, areas, inquiry)
  );
  const rivals = ({ reading, level }: Candidate): Candidate[] =>
    readings
      .filter(
        (other) =>
          other.row.id !== reading.row.id &&
          other.start < reading.end &&
          reading.start < other.end &&
          (level === 'place' || other.row.kind === 'street')
      )
      .flatMap(broadOf);
  const clearAmong = (kind: string): Candidate | null =>
    clearMatch(
      readings
        .filter(({ row }) => row.kind === 'street' || row.kind === kind)
        .flatMap(stopsOf),
      rivals,
      ({ spot }) => index.locality(spot.locality).town
    );
  const clear = clearAmong('street') ?? clearAmong('place');
  if (clear && !partial) return [suggestionOf(index, clear, true)];

  const candidatesOf = (reading: Reading): Candidate[] => [
    ...stopsOf(reading),
    ...broadOf(reading).filter(
      ({ level, verdict }) =>
        level !== 'area' || (!verdict.elsewhere && verdict.strays === 0)
    ),
  ];
  const candidates = readings.flatMap(candidatesOf);
  if (
    partial ||
    !candidates.some(
      (candidate) =>
        candidate.level !== 'area' &&
        !candidate.verdict.elsewhere &&
        candidate.reading.cost < COST.omitted
    )
  ) {
    const read = new Set(readings.map(({ row }) => row.id));
    const more = distinct([
      ...index.namesStarting(loosePrefixes(inquiry, areas), near),
      ...rows,
    ]).filter(({ id }) => !read.has(id));
    const begun = partial ? readingsOf(query, more) : [];
    const loose = looseReadingsOf(
      query,
      more.filter((row) => !begun.some((reading) => reading.row === row))
    )
      .sort((a, b) => b.end - b.start - (a.end - a.start) || a.cost - b.cost)
      .slice(0, MOST_LOOSE_READINGS);
    candidates.push(
      ...[...begun, ...loose]
        .filter((reading) => !isInsideTown(reading, areas, inquiry))
        .flatMap(candidatesOf)
    );
  }
  return ranked(inquiry, candidates, near);
}
