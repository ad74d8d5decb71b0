import {
  attemptsAt,
  type Plan,
  pointOf,
  type Proof,
  type Stop,
  toUserUnits,
  unitLabel,
  type Units,
} from '../model';
import { type IsoInstant, MINUTE } from '../time';
import { METRIC } from './format';
import { itineraryOf, type StopRow } from './itinerary';

/** A string must stay the text that it is. */
export type Cell =
  | string
  | number
  /** `2027-03-02` or `2027-03-02T08:15:00`, by the stop's own clock. */
  | { local: string }
  /** The app's own text, which a spreadsheet may read as a time of day. */
  | { plain: string }
  | null
  | undefined;

/** Turns rows into a file's bytes as they come, so that years of history never sit in memory at once. */
export interface SheetWriter {
  /** The first row is the headers. */
  add(rows: Cell[][]): Uint8Array[];
  end(): Uint8Array[];
}

export interface StopSheet {
  headers: string[];
  /** One for each stop, with its last attempt. */
  rowsOf(plan: Plan, proofs: readonly Proof[]): Cell[][];
}

interface StopRecord extends StopRow {
  plan: Plan;
  proof: Proof | undefined;
}

type Column = (record: StopRecord) => Cell;

function windowEnds({ hours }: Stop, side: 'start' | 'end'): Cell {
  return hours.kind === 'any'
    ? null
    : { plain: hours.windows.map((window) => window[side]).join(', ') };
}

function localTime(instant: IsoInstant | null): Cell {
  return instant && { local: instant.slice(0, 19) };
}

function rounded(value: number): number {
  return Math.round(value * 100) / 100;
}

function amount(value: number): Cell {
  return Number(value.toPrecision(6)) || null;
}

function yesOrNo(value: boolean): string {
  return value ? 'yes' : 'no';
}

function ownColumns(units: Units): Record<string, Column> {
  return {
    Route: ({ plan }) => plan.route.name,
    'Route date': ({ plan }) => ({ local: plan.route.date }),
    Stop: ({ number }) => number,
    'Stop ID': ({ stop }) => stop.externalId,
    Label: ({ stop }) => stop.label,
    Address: ({ stop }) => stop.address,
    Latitude: ({ stop }) => pointOf(stop)?.lat,
    Longitude: ({ stop }) => pointOf(stop)?.lon,
    Priority: ({ stop }) => stop.priority,
    Tags: ({ stop }) => stop.tags.join(', '),
    Note: ({ stop }) => stop.note,
    'Window start': ({ stop }) => windowEnds(stop, 'start'),
    'Window end': ({ stop }) => windowEnds(stop, 'end'),
    Status: ({ status }) => status,
    'Fail reason': ({ failReason }) => failReason,
    Arrived: ({ arrivedAt }) => localTime(arrivedAt),
    Completed: ({ completedAt }) => localTime(completedAt),
    'On time': ({ onTime }) => (onTime === null ? null : yesOrNo(onTime)),
    [`Leg (${units})`]: ({ leg }) =>
      leg && rounded(toUserUnits(leg.km, 'distance', units)),
    'Leg (min)': ({ leg }) => leg && rounded(leg.drive / MINUTE),
    Recipient: ({ proof }) => proof?.recipientName,
    Comment: ({ proof }) => proof?.comment,
    Photos: ({ proof }) => proof?.photoUris.length,
    Signed: ({ proof }) => proof && yesOrNo(proof.signatureSvg !== null),
    'Proof latitude': ({ proof }) => proof?.position?.lat,
    'Proof longitude': ({ proof }) => proof?.position?.lon,
    Attempts: ({ plan, id }) => attemptsAt(plan, id).length,
    Phone: ({ stop }) => stop.phone,
    Task: ({ stop }) => stop.task,
    Shipment: ({ stop }) => stop.shipment,
    [`Weight (${unitLabel('load', units)})`]: ({ stop }) =>
      amount(toUserUnits(stop.load.weightKg, 'load', units)),
    [`Volume (${unitLabel('volume', units)})`]: ({ stop }) =>
      amount(toUserUnits(stop.load.volumeM3, 'volume', units)),
    Parcels: ({ stop }) => amount(stop.load.parcels),
  };
}

/** `extraNames` are the imported files' other columns, which follow the app's own. */
export function stopSheet(
  units: Units,
  extraNames: readonly string[]
): StopSheet {
  const columns = new Map(Object.entries(ownColumns(units)));
  for (const name of extraNames) {
    let header = name;
    while (columns.has(header)) header += ' (imported)';
    columns.set(header, ({ stop }) =>
      stop.extras
        .flatMap((extra) => (extra.name === name ? extra.value : []))
        .join(', ')
    );
  }
  const cells = Array.from(columns.values());
  return {
    headers: Array.from(columns.keys()),
    rowsOf: (plan, proofs) =>
      itineraryOf(plan, METRIC).stops.map((row) => {
        const last = attemptsAt(plan, row.id).length;
        const proof = proofs.find(
          ({ stopId, attempt }) => stopId === row.id && attempt === last
        );
        const record = { ...row, plan, proof };
        return cells.map((cell) => cell(record));
      }),
  };
}
