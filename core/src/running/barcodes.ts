import { type Plan, stateOf, type Stop } from '../model';
import { currentDoor } from './door';
import { isLoadedAtStart, loadingList } from './loading';
import { isOpen } from './progress';

export type Scan =
  | { verdict: 'unknown'; code: string }
  | {
      verdict:
        'load' | 'later-trip' | 'collected' | 'here' | 'elsewhere' | 'handled';
      stop: Stop;
    };

/** Anything shorter, such as a gate code or a row's number, would match by chance. */
const SHORTEST_ID_WITHIN = 5;
const SHORTEST_OTHER_COLUMN = 7;

/** Without what labels and scanners add. iOS drops an EAN-13's leading zero, and so do spreadsheets. */
function bare(code: string): string {
  return code
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^0+(?=\d{7,}$)/, '');
}

/**
 * The stops that a barcode names: by their ID, else by another column such as a tracking number,
 * else by an ID that is a whole part of the code, as in a link.
 */
export function stopsWithCode(stops: readonly Stop[], text: string): Stop[] {
  const code = bare(text);
  if (code === '') return [];
  const parts = text.split(/[^\p{L}\p{N}_-]+/u).map(bare);
  const tests: ((stop: Stop) => boolean)[] = [
    ({ externalId }) => externalId === text.trim(),
    ({ externalId }) => bare(externalId) === code,
    ({ extras }) =>
      code.length >= SHORTEST_OTHER_COLUMN &&
      extras.some(({ value }) => bare(value) === code),
    ({ externalId }) =>
      bare(externalId).length >= SHORTEST_ID_WITHIN &&
      parts.includes(bare(externalId)),
  ];
  const test = tests.find((matches) => stops.some(matches));
  return test ? stops.filter(test) : [];
}

/** Stops may share a code, so one that is wanted and not yet ticked goes before the others. */
function scan(
  plan: Plan,
  code: string,
  wanted: readonly Stop[],
  ticked: ReadonlySet<string>,
  judge: (stop: Stop) => Exclude<Scan['verdict'], 'unknown'>
): Scan {
  const named = stopsWithCode(plan.visits, code);
  if (named.length === 0) return { verdict: 'unknown', code };
  const fitting = named.filter((stop) => wanted.includes(stop));
  const stop =
    fitting.find(({ id }) => !ticked.has(id)) ??
    fitting[0] ??
    named.find(({ id }) => isOpen(stateOf(plan, id)));
  return stop
    ? { verdict: judge(stop), stop }
    : { verdict: 'handled', stop: named[0] };
}

export function scanForLoading(
  plan: Plan,
  code: string,
  loaded: ReadonlySet<string>
): Scan {
  const list = loadingList(plan);
  return scan(plan, code, list, loaded, (stop) => {
    if (list.includes(stop)) return 'load';
    return isLoadedAtStart(plan, stop) ? 'later-trip' : 'collected';
  });
}

export function scanAtDoor(
  plan: Plan,
  code: string,
  scanned: ReadonlySet<string>
): Scan {
  const door = currentDoor(plan);
  return scan(plan, code, door, scanned, (stop) =>
    door.includes(stop) ? 'here' : 'elsewhere'
  );
}
