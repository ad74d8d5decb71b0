import type { GeocodeRequest, Suggestion } from '../../generated';
import { remembered } from '../remembered';
import { covers, overlaps } from '../text/nameMatch';
import { COST } from '../text/names';
import { readQuery } from '../text/readQuery';
import {
  areasOf,
  type Candidate,
  housesOn,
  type SearchContext,
  placesOf,
  rejoinedHouses,
  streetsOf,
} from './candidates';
import { clearMatch } from './clearMatch';
import { crossingsIn } from './crossings';
import type { Gazetteer } from './gazetteer';
import { ComponentMatcher } from './ComponentMatcher';
import { looseReadings } from './looseReadings';
import { housesByPostcode } from './postcodeHouses';
import { ranked, suggestionOf } from './ranking';
import { type Reading, readingsOf } from './readings';
import { rewordedSights } from './rewordedSights';

const MOST_TOKENS = 48;
const READINGS_KEPT = 10_000;

/** Words that are the town's name, such as "Owings Mills", do not also suggest its boulevard. */
function isInsideTown(
  reading: Reading,
  areas: Reading[],
  { query }: SearchContext
): boolean {
  return (
    reading.row.kind !== 'area' &&
    (reading.cost > 0 || reading.row.kind === 'place') &&
    areas.some(
      (area) =>
        area.cost < COST.typo &&
        covers(area, reading) &&
        query.tokens
          .slice(0, area.start)
          .some((token) => token.kind !== 'number')
    )
  );
}

/** A name spelled as typed beats a place that is one letter off. */
function isNearMiss(reading: Reading, readings: Reading[]): boolean {
  return (
    reading.mistyped &&
    reading.row.kind === 'place' &&
    readings.some(
      (other) =>
        other.cost < COST.omitted && !other.unfinished && covers(other, reading)
    )
  );
}

/** The houses or named places that a reading may mean. */
function preciseCandidatesOf(
  context: SearchContext,
  reading: Reading
): Candidate[] {
  if (reading.row.kind === 'street') return housesOn(context, reading);
  return reading.row.kind === 'place' ? placesOf(context, reading) : [];
}

/** The streets or towns that a reading may mean. */
function coarseCandidatesOf(
  context: SearchContext,
  reading: Reading
): Candidate[] {
  if (reading.row.kind === 'street') return streetsOf(context, reading);
  return reading.row.kind === 'area' ? areasOf(context, reading) : [];
}

/** A town is offered only for a query that names nothing else, so a wrong street finds nothing. */
function isWorthOffering({ level, fit }: Candidate): boolean {
  return level !== 'area' || (!fit.elsewhere && fit.strays === 0);
}

function isPromising({ level, fit, reading }: Candidate): boolean {
  return level !== 'area' && !fit.elsewhere && reading.cost < COST.omitted;
}

/** One exact suggestion for a clear match, and otherwise the likeliest few. */
export function search(
  index: Gazetteer,
  { query: text, near, partial = false }: GeocodeRequest
): Suggestion[] {
  const query = readQuery(text, partial);
  const { tokens } = query;
  if (tokens.length === 0 || tokens.length > MOST_TOKENS) return [];
  const rows = index.namesIn(query);
  const whole = readingsOf(query, rows);
  const areas = whole.filter(({ row }) => row.kind === 'area');
  const context = {
    index,
    query,
    near,
    matcher: new ComponentMatcher(index, query, areas),
  };
  const isOwnName = (reading: Reading): boolean =>
    !isInsideTown(reading, areas, context);
  const readings = whole.filter(
    (reading) => isOwnName(reading) && !isNearMiss(reading, whole)
  );
  const streets = readings.filter(({ row }) => row.kind === 'street');
  const precise = remembered(READINGS_KEPT, (reading: Reading) =>
    preciseCandidatesOf(context, reading)
  );
  const coarse = remembered(READINGS_KEPT, (reading: Reading) =>
    coarseCandidatesOf(context, reading)
  );

  function rivals({ reading, level }: Candidate): Candidate[] {
    return readings
      .filter(
        (other) =>
          other.row.id !== reading.row.id &&
          overlaps(other, reading) &&
          (level === 'place' ||
            (level === 'house' && other.row.kind === 'street'))
      )
      .flatMap(coarse);
  }
  function clearAmong(among: Candidate[]): Candidate | null {
    return clearMatch(
      among,
      rivals,
      ({ spot }) => index.locality(spot.locality).town
    );
  }
  function offers(reading: Reading): Candidate[] {
    return [...precise(reading), ...coarse(reading).filter(isWorthOffering)];
  }

  function accepted(among: Candidate[]): Suggestion[] | null {
    const clear = partial ? null : clearAmong(among);
    return clear && [suggestionOf(index, clear, true)];
  }

  const house = accepted(streets.flatMap(precise));
  if (house) return house;
  const otherForms = [
    ...streets.flatMap((street) => rejoinedHouses(context, street)),
    ...housesByPostcode(context, areas),
    ...crossingsIn(context, streets, text),
    ...(partial ? [] : rewordedSights(context, rows)),
  ];
  const other = accepted([...readings.flatMap(precise), ...otherForms]);
  if (other) return other;
  const candidates = [...otherForms, ...readings.flatMap(offers)];
  if (partial || !candidates.some(isPromising))
    candidates.push(
      ...looseReadings(context, rows, whole).filter(isOwnName).flatMap(offers)
    );
  return ranked(context, candidates);
}
