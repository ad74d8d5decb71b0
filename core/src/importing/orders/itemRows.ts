import {
  addLoad,
  greaterLoad,
  hasLoad,
  LOAD_MEASURES,
  MAX_LENGTH,
  MAX_LOAD,
  MAX_TAGS,
} from '../../model';
import type { Candidate, Warn } from '../candidate';
import { readTags } from '../cells/values';
import { folded } from '../sheet';

/** Whether a row with an order's ID only adds to it. Another recipient, task, window or date makes another visit. */
export function isItemOf(order: Candidate, row: Candidate): boolean {
  function agree(of: (candidate: Candidate) => string | null): boolean {
    const [a, b] = [of(order), of(row)];
    return !a || !b || folded(a) === folded(b);
  }
  return (
    agree(({ label }) => label) &&
    agree(({ phone }) => phone) &&
    agree(({ address, task }) => address && task) &&
    agree(({ shipment }) => shipment) &&
    agree(({ date }) => date) &&
    agree(({ hours }) =>
      hours.kind === 'any' ? '' : JSON.stringify(hours.windows)
    )
  );
}

/** `repeatsLoad` is for exports that write the whole order's load on each of its rows. */
export function mergeItemRow(
  stop: Candidate,
  item: Candidate,
  repeatsLoad: boolean,
  warn: Warn
): void {
  stop.joinedRows.push(item.row, ...item.joinedRows);
  if (!stop.address || stop.lat === null)
    Object.assign(stop, { lat: item.lat, lon: item.lon });
  if (!stop.address)
    Object.assign(stop, { address: item.address, task: item.task });
  if (stop.hours.kind === 'any') stop.hours = item.hours;
  stop.date ??= item.date;
  if (stop.hours.kind === 'once')
    stop.hours = { ...stop.hours, date: stop.date };

  stop.serviceMin ??= item.serviceMin;
  if (item.serviceMin !== null && item.serviceMin !== stop.serviceMin)
    warn(
      'item_row_differs',
      `Row ${item.row} gives this order another service time, ${item.serviceMin} minutes, which was not used.`
    );
  mergeLoad(stop, item, repeatsLoad, warn);
  stop.label ||= item.label;
  stop.phone ||= item.phone;
  stop.shipment ||= item.shipment;
  if (stop.priority === 'normal' || item.priority === 'high')
    stop.priority = item.priority;
  if (item.tags.length > 0 && stop.tags.length <= MAX_TAGS)
    stop.tags = readTags([...stop.tags, ...item.tags]);
  stop.note = extended(stop.note, item.note, '\n');
  for (const extra of item.extras) {
    const known = stop.extras.find(({ name }) => name === extra.name);
    if (known) known.value = extended(known.value, extra.value, '; ');
    else stop.extras.push(extra);
  }
}

function mergeLoad(
  stop: Candidate,
  { load, row }: Candidate,
  repeatsLoad: boolean,
  warn: Warn
): void {
  if (!hasLoad(load)) return;
  const sum = repeatsLoad
    ? greaterLoad(stop.load, load)
    : addLoad(stop.load, load);
  if (LOAD_MEASURES.some((measure) => sum[measure] > MAX_LOAD)) {
    warn(
      'bad_load',
      `With row ${row} the load is more than any vehicle carries, so that row's was left out.`
    );
    return;
  }
  if (
    !repeatsLoad &&
    LOAD_MEASURES.every((measure) => load[measure] === stop.load[measure])
  )
    warn(
      'bad_load',
      `Row ${row} repeats this order's load, and the two were added up. Check that this is meant.`
    );
  stop.load = sum;
}

function extended(text: string, more: string, joint: string): string {
  if (!text || !more) return text || more;
  const isKnown = `${joint}${text}${joint}`.includes(`${joint}${more}${joint}`);
  return isKnown || text.length > MAX_LENGTH.note ? text : text + joint + more;
}
