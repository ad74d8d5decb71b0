import { routeFiguresOf, type Figure } from '@route-optimizer/core/history';
import {
  dateOf,
  describeRest,
  closedRoadsOf,
  describeRoadGap,
  destinationOf,
  formatDistance,
  formatEta,
  formatLeg,
  formatWindow,
  roadGapsOf,
  stopName,
  type IsoInstant,
  type Leg,
  type Plan,
  type RoadTable,
  type Stop,
  type Units,
} from '@route-optimizer/core/planning';
import {
  currentStop,
  isOpen,
  type UndoStep,
} from '@route-optimizer/core/running';
import { outcomesOf, type Outcome } from '@/entities/proof';

export interface StopRow {
  id: string;
  number: string;
  status: Stop['status'];
  name: string;
  detail: string;
  /** The ETA, or the real time once there is one. */
  time: string;
  badges: Outcome[];
  /** The breaks and nights due on the way there. */
  rests: string[];
}

export interface CurrentStop extends StopRow {
  timeLabel: string;
  drive: string;
  externalId: string;
  window: string | null;
  note: string;
}

export interface Destination {
  name: string;
  /** Empty after an early finish, which plans no drive there. */
  time: string;
  rests: string[];
  action: string;
}

export type RunPhase =
  | { kind: 'driving'; stop: CurrentStop }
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

const UNDO_NAMES = {
  arrive: 'arrival at',
  deliver: 'delivery of',
  fail: 'failure of',
  skip: 'skipping of',
  'do-next': 'move of',
};

/** A day's worth: a drive of a week has a dozen. */
const RESTS_SHOWN = 3;

function restsOn(leg: Leg | null): string[] {
  const rests = leg?.rests ?? [];
  return rests.length <= RESTS_SHOWN + 1
    ? rests.map(describeRest)
    : [
        ...rests.slice(0, RESTS_SHOWN).map(describeRest),
        `${rests.length - RESTS_SHOWN} more rests on the way`,
      ];
}

export function runViewOf(
  plan: Plan,
  units: Units,
  table: RoadTable | null = null
): RunView {
  const { route, visits } = plan;
  const handled = visits.filter((stop) => !isOpen(stop)).reverse();
  const current = currentStop(plan);
  const destination = destinationOf(plan);
  // A route may be driven on another day than it was planned for.
  const day = dateOf(route.startedAt ?? route.departAt);
  const timeOf = (instant: IsoInstant | null): string =>
    instant ? formatEta(instant, day) : '–';

  function rowOf(stop: Stop): StopRow {
    const time = timeOf(stop.completedAt ?? stop.arrivedAt ?? stop.eta);
    return {
      id: stop.id,
      number: String(stop.sequence ?? '+'),
      status: stop.status,
      name: stopName(stop),
      detail: [
        stop.failReason,
        isOpen(stop) && formatWindow(stop),
        stop.label && stop.address,
        stop.externalId,
      ]
        .filter(Boolean)
        .join(' · '),
      time:
        stop.status === 'pending' && stop.leg?.estimated
          ? `about ${time}`
          : time,
      badges: outcomesOf(stop),
      rests: stop.status === 'pending' ? restsOn(stop.leg) : [],
    };
  }

  function cardOf(stop: Stop): CurrentStop {
    const { leg, status } = stop;
    const priority: Outcome[] =
      stop.priority === 'high'
        ? [{ label: 'High priority', tone: 'danger' }]
        : [];
    const metres = roadGapsOf(plan, table).get(stop.id);
    const roadNotices = [
      closedRoadsOf(plan, table).get(stop.id),
      metres && describeRoadGap(metres, units),
    ].flatMap((label): Outcome[] => (label ? [{ label, tone: 'late' }] : []));
    return {
      ...rowOf(stop),
      detail: stop.label ? stop.address : '',
      badges: [
        ...outcomesOf(stop),
        ...roadNotices,
        ...priority,
        ...stop.tags.map((label): Outcome => ({ label, tone: 'neutral' })),
      ],
      timeLabel: status === 'arrived' ? 'Here since' : 'ETA',
      drive: (status === 'pending' && formatLeg(leg, units)) || '',
      externalId: stop.externalId,
      window: formatWindow(stop),
      note: stop.note,
    };
  }

  function phase(): RunPhase {
    if (current) return { kind: 'driving', stop: cardOf(current) };
    return route.status === 'completed'
      ? { kind: 'completed', figures: routeFiguresOf(plan, units) }
      : { kind: 'emptied' };
  }

  const legsLeft = [
    ...visits
      .filter((stop) => stop.status === 'pending')
      .map((stop) => stop.leg),
    route.finalLeg,
  ];
  const kmLeft = legsLeft.reduce((km, leg) => km + (leg?.km ?? 0), 0);
  const ending = route.finishedEarly ? 'Finished early' : 'Route completed';
  return {
    title: route.name,
    summary:
      route.status === 'completed'
        ? ending
        : `${formatDistance(kmLeft, units)} left · finish ${timeOf(route.finishAt)}`,
    done: handled.length,
    total: visits.length,
    phase: phase(),
    upcoming: visits
      .filter((stop) => isOpen(stop) && stop !== current)
      .map(rowOf),
    handled: handled.map(rowOf),
    destination: destination && {
      name: `${route.returnToStart ? 'Back at' : 'End at'} ${stopName(destination)}`,
      time: route.finalLeg ? timeOf(route.finishAt) : '',
      rests: restsOn(route.finalLeg),
      action: route.returnToStart ? 'Navigate back' : 'Navigate to the end',
    },
  };
}

/** `delivery of stop 3` */
export function undoNameOf({ action, before }: UndoStep): string {
  if (!('stopId' in action))
    return action.kind === 'finish-early' ? 'early finish' : 'start';
  const stop = before.visits.find(({ id }) => id === action.stopId);
  return `${UNDO_NAMES[action.kind]} ${stop?.sequence ? `stop ${stop.sequence}` : 'the new stop'}`;
}
