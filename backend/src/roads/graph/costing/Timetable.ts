import { extent, groups, range } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import { contains } from '@route-optimizer/core/geo';
import type { LonLat } from '../../../common';
import type { BannedStretch, Bounds, Point } from '../../../generated';
import {
  calendarOf,
  hoursOf,
  inForceAt,
  instantOfClock,
  localClockMs,
  spansOf,
  type Span,
} from '../../rules';
import { signOf, type Rule } from '../format';
import { metresAlong, rulerFor } from '../geometry';
import { CLOSED, type Grader, type Grades } from './grades';

/** How far a drive may stray from the box round its stops: a fixed way and a share of the box. */
const STRAY_METRES = 15_000;
const STRAY_SHARE = 0.2;

/** From this time of the local clock on, these signs have this grade. */
export interface GradeChange {
  time: number;
  /** The same list in each of their changes. */
  signs: number[];
  grade: number;
}

/** A leg, with the grades of the timed signs that it has been found to meet. */
export interface TimedLeg {
  area: Bounds;
  departMs: number;
  bans: Map<number, number>;
}

export function areaAround(
  points: Point[],
  marginMetres = STRAY_METRES
): Bounds {
  const [west = 0, east = 0] = extent(points, ({ lon }) => lon);
  const [south = 0, north = 0] = extent(points, ({ lat }) => lat);
  const diagonal: LonLat[] = [
    [west, south],
    [east, north],
  ];
  const box = rulerFor(diagonal).bufferBBox(
    [west, south, east, north],
    marginMetres + STRAY_SHARE * metresAlong(diagonal)
  );
  return { west: box[0], south: box[1], east: box[2], north: box[3] };
}

/** The signs of a map that change with the hour. */
export class Timetable {
  private readonly timedRules: number[];
  private readonly schedules: string[] = [];

  constructor(private readonly rules: Rule[]) {
    this.timedRules = range(rules.length).filter((rule) => rules[rule].place);
  }

  gradeAt(grader: Grader, sign: number, instantMs: number): number {
    const { place } = this.rules[sign >> 1];
    return place
      ? grader.gradeWhen(sign, inForceAt(place, instantMs))
      : grader.mildest[sign];
  }

  /** The signs in the area at that instant, and all others at their mildest. */
  gradesAt(grader: Grader, area: Bounds, instantMs: number): Grades {
    const grades = grader.mildest.slice();
    for (const sign of this.signsIn(area))
      grades[sign] = this.gradeAt(grader, sign, instantMs);
    return grades;
  }

  signsIn(area: Bounds): number[] {
    return this.rulesIn(area).flatMap((rule) => [
      signOf(rule, 0),
      signOf(rule, 1),
    ]);
  }

  /** In order of time. Signs begin at their mildest, so those in force at the start change then. */
  changes(grader: Grader, area: Bounds, within: Span): GradeChange[] {
    return groups(this.rulesIn(area), (rule) => this.scheduleOf(rule))
      .flatMap(([, alike]) => this.changesOf(grader, alike, within))
      .sort((a, b) => a.time - b.time);
  }

  /** When a sign closes its road, in the whole local days from one instant to another. */
  closedTimes(
    grader: Grader,
    sign: number,
    instantsMs: [number, number]
  ): BannedStretch['closed'] {
    const { place } = this.rules[sign >> 1];
    if (!place) return [];
    const [from, lastDay] = instantsMs
      .map((ms) => localClockMs(place, ms))
      .map((clock) => clock - (clock % millisecondsInDay));
    const changes = this.changesOf(grader, [sign >> 1], {
      from,
      until: lastDay + millisecondsInDay,
    }).filter(({ signs }) => signs[0] === sign);
    const instants = changes.map(({ time }) =>
      new Date(instantOfClock(place, time)).toISOString()
    );
    return changes.flatMap(({ grade }, at) =>
      grade === CLOSED ? { from: instants[at], until: instants.at(at + 1) } : []
    );
  }

  /** Groups the legs that one set of grades suits, since each set has to be weighed. */
  shareGrades(
    grader: Grader,
    legs: TimedLeg[]
  ): { grades: Grades; members: number[] }[] {
    const signs = [...new Set(legs.flatMap(({ bans }) => [...bans.keys()]))];
    const groups: { agreed: Map<number, number>; members: number[] }[] = [];
    legs.forEach(({ area, departMs, bans }, index) => {
      const needs = signs
        .filter((sign) => bans.has(sign) || this.isIn(area, sign >> 1))
        .map((sign) => [
          sign,
          bans.get(sign) ?? this.gradeAt(grader, sign, departMs),
        ]);
      let group = groups.find(({ agreed }) =>
        needs.every(([sign, grade]) => (agreed.get(sign) ?? grade) === grade)
      );
      if (!group) groups.push((group = { agreed: new Map(), members: [] }));
      for (const [sign, grade] of needs) group.agreed.set(sign, grade);
      group.members.push(index);
    });
    return groups.map(({ agreed, members }) => ({
      grades: grader.mildest.map((grade, sign) => agreed.get(sign) ?? grade),
      members,
    }));
  }

  private isIn(area: Bounds, rule: number): boolean {
    return contains(area, this.rules[rule].place!);
  }

  private rulesIn(area: Bounds): number[] {
    return this.timedRules.filter((rule) => this.isIn(area, rule));
  }

  /** Equal for rules that change at the same times of their local clocks. */
  private scheduleOf(rule: number): string {
    const { original, rules, place } = this.rules[rule];
    return (this.schedules[rule] ??= [
      original,
      ...hoursOf(rules).map((hours) => calendarOf(hours, place!)),
    ].join());
  }

  private changesOf(
    grader: Grader,
    alike: number[],
    within: Span
  ): GradeChange[] {
    const [rule] = alike;
    const { rules, place } = this.rules[rule];
    const spans = new Map(
      hoursOf(rules).map((hours) => [hours, spansOf(hours, place!, within)])
    );
    const times = [...spans.values()]
      .flatMap((some) => some.flatMap(({ from, until }) => [from, until]))
      .filter((time) => time > within.from && time < within.until)
      .sort((a, b) => a - b);
    const changes: GradeChange[] = [];
    for (const side of [0, 1]) {
      const signs = alike.map((each) => signOf(each, side));
      const [sign] = signs;
      let last = grader.mildest[sign];
      for (const time of [within.from, ...times]) {
        const grade = grader.gradeWhen(sign, (hours) =>
          spans
            .get(hours)!
            .some(({ from, until }) => from <= time && time < until)
        );
        if (grade !== last) changes.push({ time, signs, grade });
        last = grade;
      }
    }
    return changes;
  }
}
