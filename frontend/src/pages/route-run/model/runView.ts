import {
  callsAhead,
  destinationOf,
  numberOf,
  type Plan,
  sumOf,
} from '@route-optimizer/core/model';
import {
  isOpen,
  type RunAction,
  type UndoStep,
} from '@route-optimizer/core/running';
import {
  type Figure,
  formatDistance,
  type Formats,
  itineraryOf,
  type ItineraryRow,
  routeFiguresOf,
  type StopRow,
} from '@route-optimizer/core/wording';

export interface Destination extends ItineraryRow {
  action: string;
}

export type RunPhase =
  | { kind: 'driving'; stop: StopRow }
  /** The last open stop was removed in the editor. */
  | { kind: 'emptied' }
  | { kind: 'completed'; figures: Figure[] };

export interface RunView {
  title: string;
  summary: string;
  done: number;
  total: number;
  phase: RunPhase;
  upcoming: StopRow[];
  /** Latest first. */
  handled: StopRow[];
  destination: Destination | null;
}

const UNDO_NAMES: Record<RunAction['kind'], string> = {
  start: 'start',
  reload: 'reload',
  'finish-early': 'early finish',
  arrive: 'arrival at',
  deliver: 'delivery of',
  fail: 'failure of',
  skip: 'skipping of',
  'do-next': 'move of',
};

export function runViewOf(plan: Plan, formats: Formats): RunView {
  const { route, record } = plan;
  const { stops, finish } = itineraryOf(plan, formats);
  const handled = stops.filter((row) => !isOpen(row)).reverse();
  const [current, ...upcoming] = stops.filter(isOpen);

  function phase(): RunPhase {
    if (record?.completion)
      return {
        kind: 'completed',
        figures: routeFiguresOf(plan, formats.units),
      };
    return current ? { kind: 'driving', stop: current } : { kind: 'emptied' };
  }

  const kmLeft = sumOf(callsAhead(plan), ({ call }) => call.leg.km);
  const ending = record?.completion?.isEarly
    ? 'Finished early'
    : 'Route completed';
  return {
    title: route.name,
    summary: record?.completion
      ? ending
      : `${formatDistance(kmLeft, formats.units)} left · finish ${finish.time.text}`,
    done: handled.length,
    total: stops.length,
    phase: phase(),
    upcoming,
    handled,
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
