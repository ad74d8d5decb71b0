import { Buffer } from 'buffer';

interface OldTable {
  vehicle: object;
  departAt: string;
  conditions: { hourlyFactors: number[] };
  wide: boolean;
  points: object[];
  roadGaps?: Record<string, number>;
  closures?: object;
  /** The minutes of every pair, and then their kilometres. */
  cells: Float32Array;
}

const PREFIX_BYTES = 8;

/** Null for one that is cut short, which is fetched again. */
export function readOldTable(stored: Uint8Array): OldTable | null {
  const { buffer } = new Uint8Array(stored);
  try {
    const cells = new Float32Array(
      buffer,
      PREFIX_BYTES,
      2 * new Uint32Array(buffer, 0, 2)[1]
    );
    return {
      ...JSON.parse(
        Buffer.from(buffer, PREFIX_BYTES + cells.byteLength).toString()
      ),
      cells,
    };
  } catch {
    return null;
  }
}

/** The same drives with one approach for each point, so that the route can still be timed offline. */
export function newTable({
  vehicle,
  departAt,
  conditions,
  wide,
  points,
  roadGaps = {},
  closures = {},
  cells,
}: OldTable): Uint8Array {
  const { hourlyFactors, ...weather } = conditions;
  const factors = hourlyFactors.length > 0 ? hourlyFactors : [1];
  const facts = Buffer.from(
    JSON.stringify({
      vehicle,
      departAt,
      fetchedAt: 0,
      checkedAt: 0,
      capabilities: null,
      conditions: {
        ...weather,
        trafficByHour: { urban: factors, rural: factors },
      },
      trafficFrom: departAt,
      isWide: wide,
      points,
      roadGaps,
      closures,
      banDepths: {},
      changesAt: [],
      laterRoads: {},
    })
  );
  const pairs = points.length ** 2;
  const figures = new Float32Array(8 * pairs).fill(Infinity);
  for (let pair = 0; pair < pairs; pair++) {
    const cell = 4 * pair - 2 * (pair % points.length);
    figures[cell] = cells[pair] * 60;
    figures[4 * pairs + cell] = cells[pairs + pair] * 1000;
  }
  const bytes = new Uint8Array(
    PREFIX_BYTES + facts.length + figures.byteLength + 4 * pairs
  );
  new Uint32Array(bytes.buffer, 0, 2).set([2, facts.length]);
  bytes.set(facts, PREFIX_BYTES);
  bytes.set(new Uint8Array(figures.buffer), PREFIX_BYTES + facts.length);
  return bytes;
}

/** Null for lines that were fetched for another vehicle or departure than the route's. */
export function newLines(
  text: string,
  departAt: string,
  table: OldTable | null
): object | null {
  const { edition, lines } = JSON.parse(text) as {
    edition: string;
    lines: object;
  };
  const [vehicle, leftAt] = JSON.parse(edition) as [object, string];
  if (
    leftAt !== departAt ||
    JSON.stringify(vehicle) !== JSON.stringify(table?.vehicle)
  )
    return null;
  return Object.fromEntries(
    Object.entries(lines).map(([key, line]) => [key, { line, steps: [] }])
  );
}
