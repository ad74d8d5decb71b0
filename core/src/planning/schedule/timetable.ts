import {
  STATE_COST,
  STATE_ETA,
  STATE_LATE_STOPS,
  type Timetable,
} from '../../solver';
import type { Rest } from '../model';
import type { RoadTable } from '../roads/table';
import { defaultStopDetails } from '../stops';
import { instantAt, lagMin, type Zone, zoneAt } from '../zones';
import { createDrivingLimits } from './drivingLimits';
import { type DutyRule, FIRST_DUTY_SLOT } from './duty';
import { createPace, type Pace } from './pace';
import { placesOf, type Trip } from './trip';
import { createCalendar, GRACE, type Window } from './windows';
import { createWorkday } from './workday';

export const LATE_WEIGHT = 10;

/** All that times a trip except its drives, by node, in seconds from its start. */
export interface Rules {
  zones: Zone[];
  service: number[];
  windows: Window[];
  /** Of the drive that leaves each node. */
  paces: (Pace | null)[];
  duty: DutyRule | null;
  waitWeight: number;
}

/** What happened on one leg. */
export interface LegLog {
  leftAt: number;
  drive: number;
  arrival: number;
  eta: number;
  wait: number;
  late: number;
  rests: { kind: Rest['kind']; from: number; until: number }[];
}

/** The Monday of the week in which a trip starts. */
function mondayOf({ startMs }: Trip, zone: Zone): number {
  const day = new Date(startMs);
  day.setUTCDate(day.getUTCDate() - day.getUTCDay() + 1);
  return (
    (instantAt(day.toISOString().slice(0, 10), '00:00', zone) - startMs) / 1000
  );
}

export function rulesOf(trip: Trip, table: RoadTable): Rules {
  const { hours, visits, destination } = trip;
  const zones = placesOf(trip).map(zoneAt);
  if (!destination) zones.push(zones[zones.length - 1]);
  const calendar = createCalendar(trip.startMs, zones[0], trip.routeDate);
  const anytime = defaultStopDetails();
  const stops = [
    anytime,
    ...visits,
    destination?.kind === 'end' ? destination : anytime,
  ];
  const service = [0, ...visits.map((stop) => stop.serviceMin * 60), 0];
  const lags = zones.map((zone) => lagMin(trip.startMs, zone));
  const paceByLag = new Map(
    Array.from(new Set(lags), (lag) => [
      lag,
      createPace(table, trip.startMs, lag),
    ])
  );
  let duty: DutyRule | null = null;
  if (hours.kind === 'workday')
    duty = createWorkday(hours, service, zones, calendar);
  else if (hours.kind !== 'none')
    duty = createDrivingLimits(
      hours.kind,
      service,
      mondayOf(trip, zones[0]),
      trip.stints
    );
  return {
    zones,
    service,
    windows: stops.map((stop, node) => calendar.windowOf(stop, zones[node])),
    paces: lags.map((lag) => paceByLag.get(lag) ?? null),
    duty,
    waitWeight: trip.waitWeight,
  };
}

/**
 * The one clock behind every ETA, for the solver and the screen alike:
 * eta = max(previous eta + service + drive, window start), with the traffic of each hour and the
 * driver's rests. A rest costs what waiting does. With `onLeg`, it tells what happened on each leg.
 */
export function createTimetable(
  { service, windows, paces, duty, waitWeight }: Rules,
  drive: readonly ArrayLike<number>[],
  onLeg?: (log: LegLog) => void
): Timetable {
  const end = service.length - 1;
  let rests: LegLog['rests'] = [];
  let driven = 0;

  /** Gives the arrival, and leaves the time at the wheel in `driven`. */
  function driveOnDuty(
    rule: DutyRule,
    state: Float64Array,
    leftAt: number,
    base: number,
    from: number
  ): number {
    const pace = paces[from];
    let time = leftAt;
    driven = 0;
    for (let left = base; left > 0;) {
      const allowed = rule.allowance(state, time, from);
      if (allowed <= 0) {
        const until = rule.restEnd(state, time, from);
        rule.stand(state, time, until, 0, from);
        if (onLeg)
          rests.push({
            kind: rule.restKind(time, until, from),
            from: time,
            until,
          });
        time = until;
        continue;
      }
      let seconds = pace ? pace.duration(time, left) : left;
      if (seconds <= allowed) left = 0;
      else {
        seconds = allowed;
        left -= pace ? pace.progress(time, time + seconds) : seconds;
      }
      rule.drive(state, seconds);
      time += seconds;
      driven += seconds;
    }
    return time;
  }

  function advance(state: Float64Array, from: number, to: number): void {
    const leftAt = state[STATE_ETA] + service[from];
    const base = drive[from][to];
    let arrival: number;
    if (duty) arrival = driveOnDuty(duty, state, leftAt, base, from);
    else {
      const pace = paces[from];
      driven = pace ? pace.duration(leftAt, base) : base;
      arrival = leftAt + driven;
    }

    const window = windows[to];
    const daily = window.daily;
    let open = window.open;
    let close = window.close;
    if (daily) {
      const day = daily.dayAt(arrival - GRACE);
      open = daily.opens[day];
      close = daily.closes[day];
    }
    const wanted = arrival > open ? arrival : open;
    let eta = wanted;
    let resting = false;

    if (duty && to !== end) {
      eta = duty.serviceStart(state, arrival, wanted, to);
      if (daily && eta > close + GRACE) {
        // The rest outlasts this opening. The next one is taken if the driver works then.
        const day = daily.dayAt(eta - GRACE);
        const reopened = Math.max(eta, daily.opens[day]);
        const start = duty.serviceStart(state, arrival, reopened, to);
        if (start <= daily.closes[day] + GRACE) {
          eta = start;
          close = daily.closes[day];
        }
      }
      duty.stand(state, arrival, eta, service[to], to);
      if (onLeg && eta > arrival) {
        const kind = duty.restKind(arrival, eta, to);
        resting = eta > wanted || kind !== 'break';
        if (resting) rests.push({ kind, from: arrival, until: eta });
      }
    }

    const late = eta > close ? eta - close : 0;
    state[STATE_ETA] = eta;
    state[STATE_COST] +=
      driven + waitWeight * (eta - leftAt - driven) + LATE_WEIGHT * late;
    if (late > GRACE) state[STATE_LATE_STOPS]++;
    if (onLeg) {
      onLeg({
        leftAt,
        drive: driven,
        arrival,
        eta,
        wait: resting ? 0 : eta - arrival,
        late,
        rests,
      });
      rests = [];
    }
  }

  return {
    stateSize: duty?.stateSize ?? FIRST_DUTY_SLOT,
    start(state) {
      state.fill(0);
      duty?.start(state);
    },
    advance,
  };
}
