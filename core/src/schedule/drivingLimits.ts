import type { DrivingLaw, Stint } from '../model';
import { DAY, HOUR } from '../time';
import { type DutyRule, FIRST_DUTY_SLOT } from './duty';

const WEEK = 7 * DAY;

// A planning aid after EU Regulation 561/2006, Directive 2002/15/EC and US 49 CFR 395, without their exceptions.
const US_LIMITS = {
  driveToBreak: 8 * HOUR,
  workToBreak: Infinity,
  breakLength: 0.5 * HOUR,
  dayDrive: 11 * HOUR,
  daySpan: 14 * HOUR,
  dailyRest: 10 * HOUR,
  weekDrive: Infinity,
  weekWork: 70 * HOUR,
  fortnightDrive: Infinity,
  weekSpan: Infinity,
  weeklyRest: 34 * HOUR,
};
const LIMITS: Record<DrivingLaw, typeof US_LIMITS> = {
  eu: {
    driveToBreak: 4.5 * HOUR,
    workToBreak: 6 * HOUR,
    breakLength: 0.75 * HOUR,
    dayDrive: 9 * HOUR,
    daySpan: 13 * HOUR,
    dailyRest: 11 * HOUR,
    weekDrive: 56 * HOUR,
    weekWork: 60 * HOUR,
    fortnightDrive: 90 * HOUR,
    weekSpan: 6 * DAY,
    weeklyRest: 45 * HOUR,
  },
  us: US_LIMITS,
  'us-60': { ...US_LIMITS, weekWork: 60 * HOUR },
};

const DRIVE_SINCE_BREAK = FIRST_DUTY_SLOT;
const DAY_DRIVE = FIRST_DUTY_SLOT + 1;
const DAY_END = FIRST_DUTY_SLOT + 2;
const WEEK_DRIVE = FIRST_DUTY_SLOT + 3;
const WEEK_CAP = FIRST_DUTY_SLOT + 4;
const NEXT_MONDAY = FIRST_DUTY_SLOT + 5;
const WEEKLY_REST_DUE = FIRST_DUTY_SLOT + 6;
const WORK_SINCE_BREAK = FIRST_DUTY_SLOT + 7;
/** Driving and service. EU: in the calendar week. US: since the last restart. */
const WEEK_WORK = FIRST_DUTY_SLOT + 8;
const STATE_SIZE = FIRST_DUTY_SLOT + 9;

/** `monday` is any Monday's first second. The driver is rested before the first of `stints`. */
export function createDrivingLimits(
  law: DrivingLaw,
  service: readonly number[],
  monday: number,
  stints: readonly Stint[]
): DutyRule {
  const {
    driveToBreak,
    workToBreak,
    breakLength,
    dayDrive,
    daySpan,
    dailyRest,
    weekDrive,
    weekWork,
    fortnightDrive,
    weekSpan,
    weeklyRest,
  } = LIMITS[law];
  const isEu = law === 'eu';
  const initial = new Float64Array(STATE_SIZE);

  function passMondays(state: Float64Array, time: number): void {
    while (time >= state[NEXT_MONDAY]) {
      state[WEEK_CAP] = Math.min(weekDrive, fortnightDrive - state[WEEK_DRIVE]);
      state[WEEK_DRIVE] = state[WEEK_WORK] = 0;
      state[NEXT_MONDAY] += WEEK;
    }
  }

  function allowance(state: Float64Array, time: number): number {
    passMondays(state, time);
    return Math.min(
      driveToBreak - state[DRIVE_SINCE_BREAK],
      workToBreak - state[WORK_SINCE_BREAK],
      weekWork - state[WEEK_WORK],
      dayDrive - state[DAY_DRIVE],
      state[DAY_END] - time,
      state[WEEK_CAP] - state[WEEK_DRIVE],
      state[NEXT_MONDAY] - time,
      state[WEEKLY_REST_DUE] - time
    );
  }

  function nightEnd(state: Float64Array, time: number): number {
    return (
      time +
      (time + dailyRest >= state[WEEKLY_REST_DUE] ? weeklyRest : dailyRest)
    );
  }

  function weekEnd(state: Float64Array, time: number): number {
    return Math.max(time + weeklyRest, isEu ? state[NEXT_MONDAY] : time);
  }

  function restEnd(state: Float64Array, time: number): number {
    if (state[WEEK_DRIVE] >= state[WEEK_CAP] || state[WEEK_WORK] >= weekWork)
      return weekEnd(state, time);
    const resumed = time + breakLength;
    const dayIsOver =
      state[DAY_DRIVE] >= dayDrive ||
      resumed >= state[DAY_END] ||
      resumed >= state[WEEKLY_REST_DUE];
    return dayIsOver ? nightEnd(state, time) : resumed;
  }

  /** Only the EU's rests bind work other than driving. */
  function serviceStart(
    state: Float64Array,
    arrival: number,
    opens: number,
    node: number
  ): number {
    if (!isEu) return opens;
    if (
      state[WEEK_WORK] + service[node] > weekWork &&
      opens < state[NEXT_MONDAY]
    )
      return Math.max(opens, weekEnd(state, arrival));
    const worked = state[WORK_SINCE_BREAK];
    const needsBreak = worked > 0 && worked + service[node] > workToBreak;
    const wanted = needsBreak ? Math.max(opens, arrival + breakLength) : opens;
    const done = wanted + service[node];
    if (done > state[WEEKLY_REST_DUE])
      return Math.max(wanted, arrival + weeklyRest);
    if (done <= state[DAY_END]) return wanted;
    const rested = Math.max(wanted, arrival + dailyRest);
    return rested + service[node] > state[WEEKLY_REST_DUE]
      ? Math.max(wanted, arrival + weeklyRest)
      : rested;
  }

  function drive(state: Float64Array, seconds: number): void {
    state[DRIVE_SINCE_BREAK] += seconds;
    state[DAY_DRIVE] += seconds;
    state[WEEK_DRIVE] += seconds;
    state[WORK_SINCE_BREAK] += seconds;
    state[WEEK_WORK] += seconds;
  }

  function stand(
    state: Float64Array,
    from: number,
    until: number,
    work: number
  ): void {
    const idle = until - from;
    if ((isEu ? idle : idle + work) >= breakLength)
      state[DRIVE_SINCE_BREAK] = state[WORK_SINCE_BREAK] = 0;
    if (idle >= dailyRest) {
      state[DAY_DRIVE] = 0;
      state[DAY_END] = until + daySpan;
    }
    if (idle >= weeklyRest) {
      state[WEEKLY_REST_DUE] = until + weekSpan;
      if (!isEu) state[WEEK_WORK] = 0;
    }
    passMondays(state, until);
    state[WORK_SINCE_BREAK] += work;
    state[WEEK_WORK] += work;
  }

  /** Credits a rest where one was due and the leg took long enough to hold it. */
  function replay({ leftAt, drive: driven, arrivedAt, doneAt }: Stint): void {
    let time = leftAt;
    for (let left = driven; left > 0;) {
      const allowed = allowance(initial, time);
      const rested = allowed > 0 ? time : restEnd(initial, time);
      const fits = rested + left <= arrivedAt;
      if (fits) {
        stand(initial, time, rested, 0);
        time = rested;
      }
      const seconds = fits ? Math.min(left, Math.max(0, allowed)) : left;
      drive(initial, seconds);
      time += seconds;
      left -= seconds;
    }
    stand(initial, Math.min(time, arrivedAt), arrivedAt, doneAt - arrivedAt);
  }

  const began = stints[0]?.leftAt ?? 0;
  initial[DAY_END] = began + daySpan;
  initial[WEEK_CAP] = weekDrive;
  initial[NEXT_MONDAY] = isEu
    ? monday + (Math.floor((began - monday) / WEEK) + 1) * WEEK
    : Infinity;
  initial[WEEKLY_REST_DUE] = began + weekSpan;
  stints.forEach((stint, index) => {
    replay(stint);
    stand(initial, stint.doneAt, stints[index + 1]?.leftAt ?? 0, 0);
  });

  return {
    stateSize: STATE_SIZE,
    start: (state) => state.set(initial),
    allowance,
    restEnd,
    serviceStart,
    drive,
    stand,
    restKind: (from, until) =>
      until - from >= weeklyRest
        ? 'weekly'
        : until - from >= dailyRest
          ? 'daily'
          : 'break',
  };
}
