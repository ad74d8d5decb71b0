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
/** Text that a spreadsheet would run as a formula, or whose digits it would drop. */
const MISREAD_TEXT = /^\s*[=+\-@]|^[\t\r]|^0\d+$|^\d{12,}$/;

function columns(units: Units): Record<string, (record: StopRecord) => Cell> {
  return {
    Route: ({ route }) => route.name,
    'Route date': ({ route }) => route.date,
    Stop: ({ stop }) => stop.sequence,
    'Stop ID': ({ stop }) => stop.externalId,
    Label: ({ stop }) => stop.label,
    Address: ({ stop }) => stop.address,
    Latitude: ({ stop }) => stop.lat,
    Longitude: ({ stop }) => stop.lon,
    Priority: ({ stop }) => stop.priority,
    Tags: ({ stop }) => stop.tags.join(', '),
    Note: ({ stop }) => stop.note,
    'Window start': ({ stop }) => stop.windowStart,
    'Window end': ({ stop }) => stop.windowEnd,
    Status: ({ stop }) => stop.status,
    'Fail reason': ({ stop }) => stop.failReason,
    Arrived: ({ stop }) => localTimestamp(stop.arrivedAt),
    Completed: ({ stop }) => localTimestamp(stop.completedAt),
    'On time': ({ stop }) =>
      stop.onTime === null ? null : yesOrNo(stop.onTime),
    [`Leg (${units})`]: ({ stop }) =>
      stop.leg && rounded(toUserUnits(stop.leg.km, 'distance', units)),
    'Leg (min)': ({ stop }) => stop.leg && rounded(stop.leg.driveMin),
    Recipient: ({ proof }) => proof?.recipientName,
    Comment: ({ proof }) => proof?.comment,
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
    : `${Papa.unparse(rows, { escapeFormulae: MISREAD_TEXT })}\r\n`;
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
