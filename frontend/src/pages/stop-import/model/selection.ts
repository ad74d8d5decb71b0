import {
  toNewStop,
  type Candidate,
  type Reading,
} from '@route-optimizer/core/importing';
import {
  addStops,
  type EditContext,
  type ImportBatch,
  type ImportSource,
  MAX_VISITS,
  type NewStop,
  overflowPlans,
  type Plan,
  setStart,
  type StopLocation,
} from '@route-optimizer/core/model';

/** A year's orders should not become hundreds of routes with one tick. */
const MAX_OVERFLOW = 5 * MAX_VISITS;

export interface Selection {
  /** Ticked, and within the route's limit. */
  fitting: Candidate[];
  /** Ticked, but past the limit. */
  dropped: Candidate[];
  /** The dropped rows that can go into further routes. */
  overflow: Candidate[];
  /** The file's depot, when the route has no start yet. */
  start: Candidate | null;
}

/** A row may hold several stops, and may be read again after a step back. */
export function tickKey({ row, task, address }: Candidate): string {
  return `${row} ${task} ${address}`;
}

export function selectRows(
  { stops, start }: Reading,
  unticked: ReadonlySet<string>,
  plan: Plan
): Selection {
  const ticked = stops.filter((stop) => !unticked.has(tickKey(stop)));
  const room = Math.max(0, MAX_VISITS - plan.visits.length);
  return {
    fitting: ticked.slice(0, room),
    dropped: ticked.slice(room),
    overflow: ticked.slice(room, room + MAX_OVERFLOW),
    start: plan.start.address.trim() === '' ? start : null,
  };
}

export interface ImportChoice {
  source: ImportSource;
  reading: Reading;
  unticked: ReadonlySet<string>;
  keepsOverflow: boolean;
  defaultServiceMin: number;
  /** What the preview has found so far, by address. */
  locations: ReadonlyMap<string, StopLocation>;
}

export interface Imported {
  /** The route first, then any made for the overflow. */
  plans: Plan[];
  batches: ImportBatch[];
  added: number;
  dropped: number;
}

/** Everything that one import writes. */
export function applyImport(
  plan: Plan,
  choice: ImportChoice,
  context: EditContext
): Imported {
  const {
    source,
    reading,
    unticked,
    keepsOverflow,
    defaultServiceMin,
    locations,
  } = choice;
  function newStop(candidate: Candidate): NewStop {
    const stop = toNewStop(candidate, defaultServiceMin);
    return candidate.lat === null
      ? { ...stop, location: locations.get(candidate.address) }
      : stop;
  }
  function batch(routeId: string, acceptedCount: number): ImportBatch {
    const rowCount = reading.stops.length + reading.skippedRows.length;
    return {
      id: context.newId(),
      routeId,
      source,
      rowCount,
      acceptedCount,
      createdAt: context.now,
    };
  }

  const { fitting, dropped, overflow, start } = selectRows(
    reading,
    unticked,
    plan
  );
  const started = start
    ? setStart(
        plan,
        { address: start.address, location: toNewStop(start, 0).location },
        context
      )
    : plan;
  const filled = addStops(started, fitting.map(newStop), context).plan;
  const kept = keepsOverflow ? overflow : [];
  const further = overflowPlans(filled, kept.map(newStop), context);
  return {
    plans: [filled, ...further],
    batches: [
      batch(plan.route.id, fitting.length),
      ...further.map(({ route, visits }) => batch(route.id, visits.length)),
    ],
    added: fitting.length,
    dropped: dropped.length - kept.length,
  };
}
