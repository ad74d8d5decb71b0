import {
  callsAhead,
  destinationOf,
  formatCount,
  lateVisits,
  numberOf,
  type Plan,
  stopName,
  sumOf,
} from '@route-optimizer/core/model';
import {
  canPutBack,
  doorsAhead,
  hasParcels,
  isOpen,
  type RunAction,
  type UndoStep,
  unloadingList,
} from '@route-optimizer/core/running';
import { MINUTE } from '@route-optimizer/core/time';
import {
  describeMissedCollection,
  describePlannedFinish,
  type Figure,
  formatDistance,
  formatDuration,
  formatEta,
  formatLoad,
  type Formats,
  itineraryOf,
  type ItineraryRow,
  routeFiguresOf,
  type StopRow,
} from '@route-optimizer/core/wording';

export interface Destination extends ItineraryRow {
  action: string;
}

export interface Reload {
  place: string;
  facts: string[];
}

export type RunPhase =
  /** To the stops of one door. */
  | { kind: 'driving'; door: StopRow[] }
  | ({ kind: 'reloading' } & Reload)
  /** The last open stop was removed in the editor. */
  | { kind: 'emptied' }
  | { kind: 'completed'; figures: Figure[] };

export interface RunView {
  title: string;
  summary: string;
  /** Lateness and waiting ahead. Empty when there is none. */
  warning: string;
  done: number;
  total: number;
  phase: RunPhase;
  stops: StopRow[];
  upcoming: StopRow[];
  /** Failed or skipped, latest first. They are apart, so that they can be found and tried again. */
  missed: StopRow[];
  /** Latest first. */
  delivered: StopRow[];
  destination: Destination | null;
  hasDriveAhead: boolean;
  hasParcels: boolean;
  /** Nothing of this trip has been served yet. */
  isLoading: boolean;
  canPutBack: boolean;
}

const LONG_WAIT = 15 * MINUTE;

const UNDO_NAMES: Record<RunAction['kind'], string> = {
  start: 'start',
  reload: 'reload',
  'finish-early': 'early finish',
  arrive: 'arrival at',
  deliver: 'delivery of',
  fail: 'failure of',
  skip: 'skipping of',
  'do-next': 'move of',
  retry: 'new attempt at',
};

/** Adds what only a driver needs to know of a stop. */
function forDriver(
  row: StopRow,
  plan: Plan,
  wasTried: boolean,
  sharesDoor: boolean
): StopRow {
  const isRetry = isOpen(row) && wasTried;
  const marks = [isRetry && 'New attempt', sharesDoor && 'Same door'].flatMap(
    (label) =>
      label ? ({ topic: 'status', label, tone: 'neutral' } as const) : []
  );
  return {
    ...row,
    badges: [...row.badges, ...marks],
    failReason: row.failReason ?? describeMissedCollection(plan, row.stop),
  };
}

/** A short delay can miss a shop’s morning hours, far down the list where the driver does not look. */
function warningOf(plan: Plan): string {
  const late = lateVisits(plan).length;
  const waiting = callsAhead(plan).find(
    ({ stop, call }) => plan.visits.includes(stop) && call.wait >= LONG_WAIT
  );
  return [
    late > 0 && `${formatCount(late, 'stop')} will be late`,
    waiting &&
      `${formatDuration(waiting.call.wait)} wait at stop ${numberOf(plan, waiting.stop.id)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function runViewOf(plan: Plan, formats: Formats): RunView {
  const { route, record } = plan;
  const { day, finish, stops: rows } = itineraryOf(plan, formats);
  const doors = doorsAhead(plan);
  const followers = new Set(doors.slice(1).flatMap((door) => door.slice(1)));
  const tried = new Set(
    record?.events.map(
      (event) => 'isRetried' in event && event.isRetried && event.stopId
    )
  );
  const stops = rows.map((row) =>
    forDriver(row, plan, tried.has(row.id), followers.has(row.stop))
  );
  const handled = stops.filter((row) => !isOpen(row)).reverse();
  const open = stops.filter(isOpen);
  const reload = open[0]?.call?.reload;
  const door = reload ? [] : open.slice(0, doors[0]?.length);

  function phase(): RunPhase {
    if (record?.completion)
      return {
        kind: 'completed',
        figures: routeFiguresOf(plan, formats.units),
      };
    if (reload)
      return {
        kind: 'reloading',
        place: stopName(plan.start),
        facts: [
          `ETA ${formatEta(reload.eta, day, formats)} · ${formatDistance(reload.leg.km, formats.units)}`,
          ...unloadingList(plan).map(
            (stop) => `Unload the goods of stop ${numberOf(plan, stop.id)}`
          ),
          `Leave with ${formatLoad(reload.aboard, formats.units) || 'an empty vehicle'}`,
        ],
      };
    return door.length > 0 ? { kind: 'driving', door } : { kind: 'emptied' };
  }

  const kmLeft = sumOf(callsAhead(plan), ({ call }) => call.leg.km);
  const ending = record?.completion?.isEarly
    ? 'Finished early'
    : ['Route completed', describePlannedFinish(plan, formats)]
        .filter(Boolean)
        .join(' · ');
  const nextLeg = open.length > 0 ? (reload ?? open[0].call)?.leg : finish.leg;
  const lastEvent = record?.events
    .filter(({ kind }) => kind !== 'replanned')
    .pop();
  return {
    title: route.name,
    summary: record?.completion
      ? ending
      : `${formatDistance(kmLeft, formats.units)} left · finish ${finish.time.text}`,
    warning: warningOf(plan),
    done: handled.length,
    total: stops.length,
    phase: phase(),
    stops,
    upcoming: open.slice(door.length),
    hasDriveAhead: Boolean(nextLeg?.km),
    hasParcels: hasParcels(plan),
    isLoading: reload !== undefined || lastEvent?.kind !== 'attempt',
    canPutBack: canPutBack(plan),
    missed: handled.filter(({ status }) => status !== 'delivered'),
    delivered: handled.filter(({ status }) => status === 'delivered'),
    destination: destinationOf(plan) && {
      ...finish,
      action: route.returnToStart ? 'Navigate back' : 'Navigate to the end',
    },
  };
}

/** `delivery of stop 3` */
export function undoNameOf({ action, before }: UndoStep): string {
  const name = UNDO_NAMES[action.kind];
  return 'stopId' in action
    ? `${name} stop ${numberOf(before, action.stopId)}`
    : name;
}
