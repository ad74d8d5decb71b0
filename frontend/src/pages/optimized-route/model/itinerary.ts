import {
  clockOf,
  dateOf,
  describeRest,
  describeRoadGap,
  destinationOf,
  formatDay,
  formatDuration,
  formatLeg,
  formatWindow,
  interludesOf,
  stopName,
  type Interlude,
  type IsoDate,
  type IsoInstant,
  type Plan,
  type Rest,
  type ClosedRoads,
  type RoadGaps,
  type Stop,
  type Units,
} from '@route-optimizer/core/planning';
import type { Tone } from '@/shared/ui/tones';

export interface InterludeLine {
  kind: 'day' | 'clocks' | Rest['kind'];
  text: string;
}

/** What lies between one stop and the next. */
export interface Approach {
  interludes: InterludeLine[];
  /** Null when the two share a door. */
  drive: string | null;
}

export interface Arrival {
  clock: string;
  /** The day when it is not the route's, and "about" after a leg that is not routed yet. */
  note: string;
}

export interface StopRow extends Approach, Arrival {
  id: string;
  position: number;
  name: string;
  detail: string;
  isLate: boolean;
  badges: { label: string; tone: Tone }[];
}

export interface Itinerary {
  /** The heading over the start, on a route of several days. */
  firstDay: string | null;
  start: Arrival & { name: string };
  stops: StopRow[];
  finish: Approach & Arrival & { name: string };
}

/** A shorter part, such as a flat or a house number, does not name a place. */
const STREET_AND_TOWN = /^(.{10,}?),\s*(.*[a-z].*)$/i;

function lineOf(interlude: Interlude): InterludeLine {
  switch (interlude.kind) {
    case 'day':
      return { kind: 'day', text: formatDay(interlude.date) };
    case 'rest':
      return { kind: interlude.rest.kind, text: describeRest(interlude.rest) };
    case 'clocks': {
      const { forwardMin } = interlude;
      return {
        kind: 'clocks',
        text: `Clocks go ${forwardMin > 0 ? 'forward' : 'back'} ${formatDuration(Math.abs(forwardMin))}`,
      };
    }
  }
}

function arrivalOf(
  eta: IsoInstant | null,
  routeDate: IsoDate,
  isRough: boolean
): Arrival {
  if (!eta) return { clock: '–', note: '' };
  const day = dateOf(eta) === routeDate ? '' : formatDay(dateOf(eta));
  return {
    clock: clockOf(eta),
    note: `${isRough ? 'about' : ''} ${day}`.trim(),
  };
}

function badgesOf(
  stop: Stop,
  isOutOfReach: boolean,
  roadNotices: (string | undefined)[]
): StopRow['badges'] {
  const badges: StopRow['badges'] = [];
  if (stop.late)
    badges.push({
      label: `${formatDuration(stop.lateMin)} late${isOutOfReach ? ', even if first' : ''}`,
      tone: 'late',
    });
  for (const label of roadNotices)
    if (label) badges.push({ label, tone: 'late' });
  if (stop.waitMin >= 0.5)
    badges.push({
      label: `Wait ${formatDuration(stop.waitMin)}`,
      tone: 'info',
    });
  if (stop.placement !== 'any')
    badges.push({ label: `Go ${stop.placement}`, tone: 'neutral' });
  if (stop.priority === 'high')
    badges.push({ label: 'High priority', tone: 'danger' });
  return badges;
}

/** Without a label the street is the name, and the town moves to the second line. */
function wordsOf(stop: Stop): Pick<StopRow, 'name' | 'detail'> {
  const [, street = stop.address, town] =
    STREET_AND_TOWN.exec(stop.address) ?? [];
  const facts = [
    formatWindow(stop),
    stop.externalId,
    stop.label ? stop.address : town,
    ...stop.tags,
  ];
  return {
    name: stop.label || street,
    detail:
      facts.filter(Boolean).join(' · ') ||
      `${formatDuration(stop.serviceMin)} at the stop`,
  };
}

/** The words of every row of a timed route. */
export function itineraryOf(
  plan: Plan,
  units: Units,
  gaps?: RoadGaps,
  closed?: ClosedRoads
): Itinerary {
  const { route, start, visits } = plan;
  function gapOf({ id }: Stop): string | undefined {
    const metres = gaps?.get(id);
    return metres ? describeRoadGap(metres, units) : undefined;
  }
  const allLines = interludesOf(plan).map((list) => list.map(lineOf));
  const firstDay = allLines.flat().some(({ kind }) => kind === 'day')
    ? formatDay(route.date)
    : null;
  const interludes = allLines.map((list, index) =>
    list.filter(({ text }) => index > 0 || text !== firstDay)
  );
  const firstRough = [
    ...visits.map((stop) => stop.leg),
    route.finalLeg,
  ].findIndex((leg) => leg?.estimated);
  const destination = destinationOf(plan);
  return {
    firstDay,
    start: {
      name: `Leave ${stopName(start)}`,
      ...arrivalOf(route.departAt, route.date, false),
    },
    stops: visits.map((stop, index) => ({
      id: stop.id,
      position: index + 1,
      ...wordsOf(stop),
      isLate: stop.late,
      badges: badgesOf(
        stop,
        route.report?.outOfReachIds.includes(stop.id) ?? false,
        [closed?.get(stop.id), gapOf(stop)]
      ),
      interludes: interludes[index],
      drive: formatLeg(stop.leg, units),
      ...arrivalOf(
        stop.eta,
        route.date,
        firstRough >= 0 && index >= firstRough
      ),
    })),
    finish: {
      name: destination
        ? `${route.returnToStart ? 'Back at' : 'End at'} ${stopName(destination)}`
        : 'Finish at the last stop',
      interludes: interludes[visits.length],
      drive: formatLeg(route.finalLeg, units),
      ...arrivalOf(route.finishAt, route.date, firstRough >= 0),
    },
  };
}
