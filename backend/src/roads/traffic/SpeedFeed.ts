import { readFile } from 'node:fs/promises';
import axios from 'axios';
import { millisecondsInHour } from 'date-fns/constants';
import Papa from 'papaparse';
import { z } from 'zod';
import { contains } from '@route-optimizer/core/geo';
import type { Logger } from '../../common';
import type { Bounds } from '../../generated';
import type { RoadReport } from '../roadEngine';
import { typicalFactors, type TrafficProfile } from './typicalTraffic';

const POLL_MS = 20_000;
const TIMEOUT_MS = 10_000;
const MAX_BYTES = 5_000_000;
const MAX_AGE_MS = 15 * 60_000;
/** How far from now a departure still meets today's jams, and today's closures. */
const JAM_MS = millisecondsInHour;
const CLOSURE_MS = 12 * millisecondsInHour;
const CHANGE_STEP_MS = 5 * 60_000;

const NONE: readonly RoadReport[] = [];

function numberCell(min: number, max: number): z.ZodType<number> {
  return z.string().min(1).transform(Number).pipe(z.number().min(min).max(max));
}

const Row = z.object({
  from_lat: numberCell(-90, 90),
  from_lon: numberCell(-180, 180),
  to_lat: numberCell(-90, 90),
  to_lon: numberCell(-180, 180),
  speed_kmh: numberCell(0, 250),
  observed_at: z.iso.datetime({ offset: true }).transform(Date.parse),
});

type Observation = RoadReport & { observedMs: number };

/** Current speeds and closures from a CSV file or URL. A failed read keeps the last good one until it ages. */
export class SpeedFeed {
  private observations: Observation[] = [];
  private fresh: Observation[] = [];
  private closures: Observation[] = [];
  private text = '';
  private complaint = '';
  private timer?: NodeJS.Timeout;
  private readonly closing = new AbortController();

  constructor(
    private readonly source: string,
    private readonly bounds: Bounds,
    private readonly profile: TrafficProfile,
    private readonly logger: Logger
  ) {}

  /** Reads now and keeps reading. It never rejects. */
  async poll(): Promise<void> {
    clearTimeout(this.timer);
    try {
      const text = await this.read();
      if (text !== this.text) this.take(text);
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      if (!this.closing.signal.aborted)
        this.complain(`The speed feed could not be read: ${code ?? message}`);
    }
    if (!this.closing.signal.aborted)
      this.timer = setTimeout(() => this.poll(), POLL_MS).unref();
  }

  /** What holds for a departure. The same array comes back until something changes. */
  reportsAt(departMs: number): readonly RoadReport[] {
    const now = Date.now();
    const fresh = this.observations.filter(
      ({ observedMs }) => Math.abs(now - observedMs) <= MAX_AGE_MS
    );
    if (
      fresh.length !== this.fresh.length ||
      fresh.some((report, index) => report !== this.fresh[index])
    ) {
      this.fresh = fresh;
      this.closures = fresh.filter(({ speedKmh }) => speedKmh === 0);
    }
    if (Math.abs(departMs - now) <= JAM_MS) return this.fresh;
    return Math.abs(departMs - now) <= CLOSURE_MS ? this.closures : NONE;
  }

  /** The instants at which today's jams and closures begin and cease to apply to a departure. */
  changes(): number[] {
    // Rounded, so that the blocks of one route are told the same instants.
    const now = CHANGE_STEP_MS * (Math.floor(Date.now() / CHANGE_STEP_MS) + 1);
    const reaches = this.reportsAt(Date.now()).map(({ speedKmh }) =>
      speedKmh === 0 ? CLOSURE_MS : JAM_MS
    );
    return [...new Set(reaches)].flatMap((ms) => [now - ms, now + ms]);
  }

  close(): void {
    this.closing.abort();
    clearTimeout(this.timer);
  }

  private async read(): Promise<string> {
    if (!/^https?:\/\//i.test(this.source))
      return readFile(this.source, 'utf8');
    const signal = AbortSignal.any([
      this.closing.signal,
      AbortSignal.timeout(TIMEOUT_MS),
    ]);
    const { data } = await axios.get<string>(this.source, {
      responseType: 'text',
      maxContentLength: MAX_BYTES,
      signal,
    });
    return data;
  }

  private take(text: string): void {
    if (text.length > MAX_BYTES) throw new Error('it is larger than 5 MB');
    const { data, meta } = Papa.parse(text, {
      header: true,
      skipEmptyLines: 'greedy',
      transform: (cell) => cell.trim(),
    });
    const missing = Row.keyof().options.filter(
      (column) => !meta.fields?.includes(column)
    );
    if (missing.length > 0)
      throw new Error(`it lacks the columns ${missing.join(', ')}`);

    // Rows of another region, or with latitude and longitude swapped, must not pass for live traffic.
    const Local = Row.refine((row) =>
      contains(this.bounds, { lat: row.from_lat, lon: row.from_lon })
    );
    const rows = data.map((row) => Local.safeParse(row).data);
    this.observations = rows
      .filter((row) => row !== undefined)
      .map((row) => {
        const from = { lat: row.from_lat, lon: row.from_lon };
        return {
          from,
          to: { lat: row.to_lat, lon: row.to_lon },
          speedKmh: row.speed_kmh,
          typical: typicalFactors(this.profile, from, row.observed_at),
          observedMs: row.observed_at,
        };
      });
    this.text = text;
    const bad = rows.length - this.observations.length;
    this.complain(
      bad > 0
        ? `The speed feed has rows that are unreadable or outside the region: ${bad}, the first being row ${rows.indexOf(undefined) + 2}.`
        : ''
    );
  }

  private complain(complaint: string): void {
    if (complaint && complaint !== this.complaint) this.logger.warn(complaint);
    this.complaint = complaint;
  }
}
