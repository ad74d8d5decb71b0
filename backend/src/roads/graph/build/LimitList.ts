import { ALWAYS } from '../format';
import type { Sign } from './readSigns';

/** Collects the graph's `limits` and `hours`. Many roads share few sets of hours. */
export class LimitList {
  readonly limits: number[] = [];
  readonly hours: number[] = [];
  private readonly numbers = new Map<string, number>();

  add(edge: number, sign: Sign): void {
    this.limits.push(
      edge,
      sign.measure,
      sign.modes,
      sign.hundredths,
      Number(sign.exemptsDeliveries),
      sign.hours ? this.numberOf(sign.hours) : ALWAYS
    );
  }

  private numberOf(hours: number[]): number {
    const key = hours.join();
    if (!this.numbers.has(key)) {
      this.numbers.set(key, this.numbers.size);
      this.hours.push(...hours);
    }
    return this.numbers.get(key)!;
  }
}
