import type { LonLat } from '../common';

function keyOf([lon, lat]: LonLat): string {
  return `${lon},${lat}`;
}

export function isClosed(line: LonLat[]): boolean {
  return line.length > 3 && keyOf(line[0]) === keyOf(line[line.length - 1]);
}

/**
 * Chains lines that meet end to end. OpenStreetMap cuts a road at every bridge
 * and speed sign, into pieces too short to carry a name or to survive zooming out.
 */
export function joinLines(lines: LonLat[][]): LonLat[][] {
  if (lines.length < 2) return lines;
  const unused = new Set(lines);
  const byEnd = new Map<string, LonLat[][]>();
  for (const line of lines) {
    for (const end of [line[0], line[line.length - 1]]) {
      const key = keyOf(end);
      const meeting = byEnd.get(key);
      if (meeting) meeting.push(line);
      else byEnd.set(key, [line]);
    }
  }

  function extend(chain: LonLat[]): LonLat[] {
    while (!isClosed(chain)) {
      const key = keyOf(chain[chain.length - 1]);
      const next = byEnd.get(key)?.find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      const onward = keyOf(next[0]) === key ? next : next.toReversed();
      for (let i = 1; i < onward.length; i++) chain.push(onward[i]);
    }
    return chain;
  }

  const chains: LonLat[][] = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend(line.toReversed()).reverse()));
  }
  return chains;
}
