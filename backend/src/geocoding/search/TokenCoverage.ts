import type { Span } from '../text/nameMatch';

/** Crosses off the parts of a query as they are explained. */
export class TokenCoverage {
  readonly free: boolean[];

  constructor(length: number) {
    this.free = new Array<boolean>(length).fill(true);
  }

  isFree({ start, end }: Span): boolean {
    for (let at = start; at < end; at += 1) if (!this.free[at]) return false;
    return true;
  }

  take(span: Span): boolean {
    if (!this.isFree(span)) return false;
    this.free.fill(false, span.start, span.end);
    return true;
  }
}
