import Papa from 'papaparse';

import type { IsoInstant, Plan, Proof, Route, Stop, Units } from '../planning';
import { toUserUnits } from '../planning';

interface StopRecord {
  route: Route;
  stop: Stop;
  proof: Proof | undefined;
}

type Cell = string | number | null | undefined;

/** Without it Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;
/** A spreadsheet shows these as they were typed. */
const PLAIN_INTEGER = /^(0|[1-9]\d{0,10})$/;
const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t(ember)?)?|oct(ober)?|nov(ember)?|dec(ember)?';
/** Digits with nothing but what may stand in a number, a date or a time: `007`, `3-4`, `12E3`, `MAR1`. */
const NUMBER_OR_DATE = new RegExp(
  `^(?=.*\\d)([\\d\\s.,:/()%$€£+-]|e(?=[\\d+-])|[ap]m|${MONTH})+$`,
  'i'
);

/** An apostrophe keeps a user's text from being turned into a number or a date. */
function asText(text: string | null | undefined): Cell {
  return text && NUMBER_OR_DATE.test(text) && !PLAIN_INTEGER.test(text)
    ? `'${text}`
    : text;
}

function columns(units: Units): Record<string, (record: StopRecord) => Cell> {
  return {
    Route: ({ route }) => asText(route.name),
    'Route date': ({ route }) => route.date,
    Stop: ({ stop }) => stop.sequence,
    'Stop ID': ({ stop }) => asText(stop.externalId),
    Label: ({ stop }) => asText(stop.label),
    Address: ({ stop }) => asText(stop.address),
    Latitude: ({ stop }) => stop.lat,
    Longitude: ({ stop }) => stop.lon,
    Priority: ({ stop }) => stop.priority,
    Tags: ({ stop }) => asText(stop.tags.join(', ')),
    Note: ({ stop }) => asText(stop.note),
    'Window start': ({ stop }) => stop.windowStart,
    'Window end': ({ stop }) => stop.windowEnd,
    Status: ({ stop }) => stop.status,
    'Fail reason': ({ stop }) => asText(stop.failReason),
    Arrived: ({ stop }) => localTimestamp(stop.arrivedAt),
    Completed: ({ stop }) => localTimestamp(stop.completedAt),
    'On time': ({ stop }) =>
      stop.onTime === null ? null : yesOrNo(stop.onTime),
    [`Leg (${units})`]: ({ stop }) =>
      stop.leg && rounded(toUserUnits(stop.leg.km, 'distance', units)),
    'Leg (min)': ({ stop }) => stop.leg && rounded(stop.leg.driveMin),
    Recipient: ({ proof }) => asText(proof?.recipientName),
    Comment: ({ proof }) => asText(proof?.comment),
    Photos: ({ proof }) => proof?.photoUris.length,
    Signed: ({ proof }) => proof && yesOrNo(proof.signatureSvg !== null),
    'Proof latitude': ({ proof }) => proof?.lat,
    'Proof longitude': ({ proof }) => proof?.lon,
  };
}

/** The start of the history file. `csvRows` of each route follow it. */
export function csvHeader(units: Units): string {
  return BYTE_ORDER_MARK + csvText([Object.keys(columns(units))]);
}

/** One row for each stop of a route. */
export function csvRows(
  { route, visits }: Plan,
  proofs: readonly Proof[],
  units: Units
): string {
  const cells = Object.values(columns(units));
  const proofOf = new Map(proofs.map((proof) => [proof.stopId, proof]));
  return csvText(
    visits.map((stop) => {
      const record = { route, stop, proof: proofOf.get(stop.id) };
      return cells.map((cell) => cell(record));
    })
  );
}

function csvText(rows: Cell[][]): string {
  return rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** Excel reads `2027-03-02 08:15:00` as a time, but not the ISO form with an offset. */
function localTimestamp(instant: IsoInstant | null): string | undefined {
  return instant?.slice(0, 19).replace('T', ' ');
}

function rounded(value: number): number {
  return Math.round(value * 100) / 100;
}

function yesOrNo(value: boolean): string {
  return value ? 'yes' : 'no';
}
