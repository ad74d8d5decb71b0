import Papa from 'papaparse';

import {
  type Plan,
  pointOf,
  type Proof,
  type Route,
  type Stop,
  toUserUnits,
  type Units,
} from '../model';
import { type IsoInstant, MINUTE } from '../time';
import { METRIC } from './format';
import { itineraryOf, type StopRow } from './itinerary';

interface StopRecord extends StopRow {
  route: Route;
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

function windowEnds({ hours }: Stop, side: 'start' | 'end'): Cell {
  return hours.kind === 'any'
    ? null
    : hours.windows.map((window) => window[side]).join(', ');
}

function columns(units: Units): Record<string, (record: StopRecord) => Cell> {
  return {
    Route: ({ route }) => asText(route.name),
    'Route date': ({ route }) => route.date,
    Stop: ({ number }) => number,
    'Stop ID': ({ stop }) => asText(stop.externalId),
    Label: ({ stop }) => asText(stop.label),
    Address: ({ stop }) => asText(stop.address),
    Latitude: ({ stop }) => pointOf(stop)?.lat,
    Longitude: ({ stop }) => pointOf(stop)?.lon,
    Priority: ({ stop }) => stop.priority,
    Tags: ({ stop }) => asText(stop.tags.join(', ')),
    Note: ({ stop }) => asText(stop.note),
    'Window start': ({ stop }) => windowEnds(stop, 'start'),
    'Window end': ({ stop }) => windowEnds(stop, 'end'),
    Status: ({ status }) => status,
    'Fail reason': ({ failReason }) => asText(failReason),
    Arrived: ({ arrivedAt }) => localTimestamp(arrivedAt),
    Completed: ({ completedAt }) => localTimestamp(completedAt),
    'On time': ({ onTime }) => (onTime === null ? null : yesOrNo(onTime)),
    [`Leg (${units})`]: ({ leg }) =>
      leg && rounded(toUserUnits(leg.km, 'distance', units)),
    'Leg (min)': ({ leg }) => leg && rounded(leg.drive / MINUTE),
    Recipient: ({ proof }) => asText(proof?.recipientName),
    Comment: ({ proof }) => asText(proof?.comment),
    Photos: ({ proof }) => proof?.photoUris.length,
    Signed: ({ proof }) => proof && yesOrNo(proof.signatureSvg !== null),
    'Proof latitude': ({ proof }) => proof?.position?.lat,
    'Proof longitude': ({ proof }) => proof?.position?.lon,
  };
}

/** The start of the history file. `csvRows` of each route follow it. */
export function csvHeader(units: Units): string {
  return BYTE_ORDER_MARK + csvText([Object.keys(columns(units))]);
}

/** One row for each stop of a route. */
export function csvRows(
  plan: Plan,
  proofs: readonly Proof[],
  units: Units
): string {
  const cells = Object.values(columns(units));
  const proofOf = new Map(proofs.map((proof) => [proof.stopId, proof]));
  return csvText(
    itineraryOf(plan, METRIC).stops.map((row) => {
      const record = { ...row, route: plan.route, proof: proofOf.get(row.id) };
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
