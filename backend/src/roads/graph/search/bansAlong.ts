import { isDeepStrictEqual } from 'node:util';
import { millisecondsInDay } from 'date-fns/constants';
import type { BannedStretch, Point } from '../../../generated';
import type { Hop } from '../../roadEngine';
import type { Grader, Grades } from '../costing/grades';
import { areaAround, type Timetable } from '../costing/Timetable';
import type { PassedSign } from './signsPassed';

/** Past the arrival: enough to tell a weekend's ban from a long closure. */
const LOOK_AHEAD_MS = 4 * millisecondsInDay;

/** A route, and when it is driven. */
export interface Passage extends Pick<Hop, 'departMs' | 'arriveMs'> {
  passed: PassedSign[];
  /** On empty roads. */
  seconds: number;
}

function arrivalOf({ departMs, arriveMs, seconds }: Passage): number {
  return Math.max(arriveMs ?? -Infinity, departMs + 1000 * seconds);
}

/**
 * The signs that are stricter than `grades` when the leg begins, or when the vehicle gets to them.
 * That is counted from both ends, as traffic or a rest may come before a sign or after it.
 */
export function signsRunInto(
  timetable: Timetable,
  grader: Grader,
  grades: Grades,
  passage: Passage
): Map<number, number> {
  const { departMs, passed } = passage;
  const latestStartMs = arrivalOf(passage) - 1000 * passage.seconds;
  const stricter = new Map<number, number>();
  passed.forEach(({ sign, seconds }, at) => {
    const leftAfter = (passed.at(at + 1) ?? passage).seconds;
    for (const instantMs of [
      departMs,
      departMs + 1000 * seconds,
      latestStartMs + 1000 * leftAfter,
    ]) {
      const grade = timetable.gradeAt(grader, sign, instantMs);
      if (grade > (stricter.get(sign) ?? grades[sign]))
        stricter.set(sign, grade);
    }
  });
  return stricter;
}

/** The signs round a leg's ends that are stricter than `grades` when it begins or ends. */
export function signsAround(
  timetable: Timetable,
  grader: Grader,
  grades: Grades,
  passage: Passage & Record<'from' | 'to', Point>
): Map<number, number> {
  const stricter = new Map<number, number>();
  for (const end of [passage.from, passage.to])
    for (const sign of timetable.signsIn(areaAround([end]))) {
      const grade = Math.max(
        timetable.gradeAt(grader, sign, passage.departMs),
        timetable.gradeAt(grader, sign, arrivalOf(passage))
      );
      if (grade > grades[sign]) stricter.set(sign, grade);
    }
  return stricter;
}

/** The parts of a route that are closed at some time while it is driven, or in the days after. */
export function bansAlong(
  timetable: Timetable,
  grader: Grader,
  passage: Passage
): BannedStretch[] {
  const { departMs, passed } = passage;
  const untilMs = arrivalOf(passage) + LOOK_AHEAD_MS;
  const closedBySign: Record<number, BannedStretch['closed']> = {};
  const stretches: BannedStretch[] = [];
  passed.forEach(({ sign, seconds }, at) => {
    const closed = (closedBySign[sign] ??= timetable.closedTimes(grader, sign, [
      departMs,
      untilMs,
    ]));
    if (closed.length === 0) return;
    const start = at === 0 ? 0 : seconds;
    const end = (passed.at(at + 1) ?? passage).seconds;
    const last = stretches.at(-1);
    if (last?.end === start && isDeepStrictEqual(last.closed, closed))
      last.end = end;
    else stretches.push({ start, end, closed });
  });
  return stretches;
}
