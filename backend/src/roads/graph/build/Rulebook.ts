import type { LonLat } from '../../../common';
import { hoursOf } from '../../rules';
import type { Rule } from '../format';
import { pointOf } from '../geometry';

/** A district is about 5 km across: near enough for one clock, and for one side of the road. */
const DISTRICTS_PER_DEGREE = 20;

export function districtOf([lon, lat]: LonLat): number {
  const row = Math.floor((lat + 90) * DISTRICTS_PER_DEGREE);
  return (
    row * 360 * DISTRICTS_PER_DEGREE +
    Math.floor((lon + 180) * DISTRICTS_PER_DEGREE)
  );
}

/** Numbers the distinct rules of a map, so that each is judged once for a vehicle. */
export class Rulebook {
  readonly rules: Rule[] = [];
  private readonly isTimed: boolean[] = [];
  /** Equal tags give the same object, which then need not be turned into a key. */
  private readonly seen = new WeakMap<Rule['rules'], number>();
  private readonly numbers = new Map<string, number>();

  add(rule: Rule): number {
    const number =
      this.seen.get(rule.rules) ?? this.numberOf(rule, JSON.stringify(rule));
    this.seen.set(rule.rules, number);
    return number;
  }

  private numberOf(rule: Rule, key: string): number {
    let number = this.numbers.get(key);
    if (number === undefined) {
      number = this.rules.push(rule) - 1;
      this.isTimed.push(hoursOf(rule.rules).length > 0);
      this.numbers.set(key, number);
    }
    return number;
  }

  /** A rule with hours is one rule in each district, which can then change by itself. */
  placed(number: number, place: LonLat): number {
    if (!this.isTimed[number]) return number;
    return this.numberOf(
      { ...this.rules[number], place: pointOf(place), original: number },
      `${number} ${districtOf(place)}`
    );
  }
}
