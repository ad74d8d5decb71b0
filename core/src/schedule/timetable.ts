import type { Rest } from '../model';
import { DAY, type Seconds } from '../time';
import type { Ban } from '../travel';
import { spanAround } from './bans';
import { FIRST_DUTY_SLOT } from './duty';
import { GRACE } from './openings';
import type { Rules } from './rules';

export const LATE_WEIGHT = 10;

/** Slots of a timetable's state. Those past them belong to the driver's hours. */
export const STATE_ETA = 0;
/** Driving, waiting and lateness so far. Priority is left to the solver. */
export const STATE_COST = 1;
export const STATE_LATE_STOPS = 2;

/** Times a route one leg at a time. */
export interface Timetable {
  stateSize: number;
  /** Writes the state at departure. */
  start(state: Float64Array): void;
  /** Serves the place `from`, drives to the place `to` and waits for it to open. */
  advance(state: Float64Array, from: number, to: number): void;
}

/** The drive between two places, on empty roads. */
export interface DriveTimes {
  seconds(from: number, to: number): Seconds;
  urban(from: number, to: number): number;
  /** Known only for a leg that has been routed. The search goes by the openings alone. */
  bans?: readonly Ban[];
}

/** Stands in for a pair with no road, so that the clock goes on. A result that uses one is refused. */
const NO_ROAD = 10 * DAY;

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

/**
 * The one clock behind every ETA, for the solver and the screen alike:
 * eta = max(previous eta + service + drive, window start), with the traffic of each hour and the
 * driver's rests. A rest costs what waiting does. With `onLeg`, it tells what happened on each leg.
 */
export function createTimetable(
  { service, openings, slowdowns, duty, waitWeight, closed, isUnderWay }: Rules,
  drives: DriveTimes,
  onLeg?: (log: LegLog) => void
): Timetable {
  const end = service.length - 2;
  let rests: LegLog['rests'] = [];
  let driven = 0;
  const leavesAt = isUnderWay ? 0 : (spanAround(closed[0], 0)?.[1] ?? 0);

  /** Gives the arrival, and adds the time at the wheel to `driven`. */
  function drive(
    state: Float64Array,
    leftAt: number,
    base: number,
    urban: number,
    from: number
  ): number {
    const slowdown = slowdowns[from];
    if (!duty) {
      const seconds = slowdown ? slowdown.duration(leftAt, base, urban) : base;
      driven += seconds;
      return leftAt + seconds;
    }
    let time = leftAt;
    for (let left = base; left > 0;) {
      const allowed = duty.allowance(state, time, from);
      if (allowed <= 0) {
        const until = duty.restEnd(state, time, from);
        duty.stand(state, time, until, 0, from);
        if (onLeg)
          rests.push({
            kind: duty.restKind(time, until, from),
            from: time,
            until,
          });
        time = until;
        continue;
      }
      let seconds = slowdown ? slowdown.duration(time, left, urban) : left;
      if (seconds <= allowed) left = 0;
      else {
        seconds = allowed;
        left -= slowdown
          ? slowdown.progress(time, time + seconds, urban)
          : seconds;
      }
      duty.drive(state, seconds);
      time += seconds;
      driven += seconds;
    }
    return time;
  }

  function waitAtBan(
    state: Float64Array,
    from: number,
    until: number,
    node: number
  ): number {
    duty?.stand(state, from, until, 0, node);
    if (onLeg) rests.push({ kind: 'ban', from, until });
    return until;
  }

  /** Like `drive`, but stops before each stretch that it could not pass while it is open. */
  function drivePastBans(
    state: Float64Array,
    leftAt: number,
    base: number,
    urban: number,
    from: number,
    bans: readonly Ban[]
  ): number {
    let [time, done] = [leftAt, 0];
    for (const ban of bans) {
      time = drive(state, time, ban.start - done, urban, from);
      done = ban.start;
      const length = ban.end - ban.start;
      for (const [begins, ends] of ban.closed) {
        const takes = slowdowns[from]?.duration(time, length, urban) ?? length;
        if (time < ends && time + takes > begins)
          time = waitAtBan(state, time, ends, from);
      }
    }
    return drive(state, time, base - done, urban, from);
  }

  function advance(
    state: Float64Array,
    fromPlace: number,
    toPlace: number
  ): void {
    const from = fromPlace >> 1;
    const to = toPlace >> 1;
    const leftAt = state[STATE_ETA] + service[from];
    const seconds = drives.seconds(fromPlace, toPlace);
    const base = seconds < Infinity ? seconds : NO_ROAD;
    const urban = drives.urban(fromPlace, toPlace);
    driven = 0;
    const setOff =
      from === 0 && leavesAt > 0
        ? waitAtBan(state, leftAt, leavesAt, from)
        : leftAt;
    const arrival = drives.bans
      ? drivePastBans(state, setOff, base, urban, from, drives.bans)
      : drive(state, setOff, base, urban, from);

    const { opens, closes, nextAt } = openings[to];
    const opening = closes[0] < arrival - GRACE ? nextAt(arrival - GRACE) : 0;
    const open = opens[opening];
    let close = closes[opening];
    const wanted = arrival > open ? arrival : open;
    let eta = wanted;
    let resting = false;

    if (duty && to !== end) {
      eta = duty.serviceStart(state, arrival, wanted, to);
      if (eta > close + GRACE) {
        // The rest outlasts this opening. The next one is taken if the driver works then.
        const next = nextAt(eta - GRACE);
        const reopened = Math.max(eta, opens[next]);
        const start = duty.serviceStart(state, arrival, reopened, to);
        if (nextAt(start - GRACE) === next) {
          eta = start;
          close = closes[next];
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
