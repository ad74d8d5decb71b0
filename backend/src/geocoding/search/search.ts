import type { GeocodeRequest, Suggestion } from '../../generated';
import { remembered } from '../remembered';
import { COST } from '../text/names';
import { tokenize } from '../text/tokens';
import {
  areasOf,
  type Candidate,
  housesOn,
  type Inquiry,
  placesOf,
  streetsOf,
} from './candidates';
import { clearMatch } from './clearMatch';
import type { Gazetteer } from './gazetteer';
import { Judge } from './Judge';
import { looseReadings } from './looseReadings';
import { ranked, suggestionOf } from './ranking';
import { type Reading, readingsOf } from './readings';

const MOST_TOKENS = 48;
const PHONE_NUMBER =
  /(?:\+|\b(?:tel|phone|mob|cell)[a-z]*[.:]* ?\+?)\(?\d[\d ()./-]{6,}\d|\(?\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b/gi;

/** Words that are the town's name, such as "Owings Mills", do not also suggest its boulevard. */
function isInsideTown(
  reading: Reading,
  areas: Reading[],
  { query }: Inquiry
): boolean {
  return (
    reading.row.kind !== 'area' &&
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

/** The houses or named places that a reading may mean. */
function stopsOf(inquiry: Inquiry, reading: Reading): Candidate[] {
  if (reading.row.kind === 'street') return housesOn(inquiry, reading);
  return reading.row.kind === 'place' ? placesOf(inquiry, reading) : [];
}

/** The streets or towns that a reading may mean. */
function groundsOf(inquiry: Inquiry, reading: Reading): Candidate[] {
  if (reading.row.kind === 'street') return streetsOf(inquiry, reading);
  return reading.row.kind === 'area' ? areasOf(inquiry, reading) : [];
}

/** A town is offered only for a query that names nothing else, so a wrong street finds nothing. */
function isWorthOffering({ level, verdict }: Candidate): boolean {
  return level !== 'area' || (!verdict.elsewhere && verdict.strays === 0);
}

function isPromising({ level, verdict, reading }: Candidate): boolean {
  return level !== 'area' && !verdict.elsewhere && reading.cost < COST.omitted;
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
  const isOwnName = (reading: Reading): boolean =>
    !isInsideTown(reading, areas, inquiry);
  const readings = whole.filter(isOwnName);
  const stops = remembered(Infinity, (reading: Reading) =>
    stopsOf(inquiry, reading)
  );
  const grounds = remembered(Infinity, (reading: Reading) =>
    groundsOf(inquiry, reading)
  );

  function rivals({ reading, level }: Candidate): Candidate[] {
    return readings
      .filter(
        ({ row, start, end }) =>
          row.id !== reading.row.id &&
          start < reading.end &&
          reading.start < end &&
          (level === 'place' || row.kind === 'street')
      )
      .flatMap(grounds);
  }
  function clearAmong(among: Reading[]): Candidate | null {
    return clearMatch(
      among.flatMap(stops),
      rivals,
      ({ spot }) => index.locality(spot.locality).town
    );
  }
  function offers(reading: Reading): Candidate[] {
    return [...stops(reading), ...grounds(reading).filter(isWorthOffering)];
  }

  if (!partial) {
    const clear =
      clearAmong(readings.filter(({ row }) => row.kind === 'street')) ??
      clearAmong(readings);
    if (clear) return [suggestionOf(index, clear, true)];
  }
  const candidates = readings.flatMap(offers);
  if (partial || !candidates.some(isPromising))
    candidates.push(
      ...looseReadings(inquiry, rows, whole).filter(isOwnName).flatMap(offers)
    );
  return ranked(inquiry, candidates);
}
