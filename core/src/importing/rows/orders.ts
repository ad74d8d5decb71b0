import { MAX_LENGTH, MAX_TAGS } from '../../model';
import {
  checkTexts,
  type Candidate,
  type Reading,
  type Warning,
} from '../candidate';
import { isRoundedId } from './rowReader';
import { readTags } from '../cells/values';

export interface OrderRow {
  candidate: Candidate;
  warnings: Warning[];
}

interface OrderBook {
  add(order: OrderRow): void;
  addDepot(order: OrderRow): void;
  close(notices: string[]): Reading;
}

/** Gathers rows into stops: the item rows of one order become one stop, and one without an address is skipped once. */
export function createOrderBook(): OrderBook {
  const orders: OrderRow[] = [];
  const firstById = new Map<string, OrderRow>();
  const byIdAndAddress = new Map<string, OrderRow>();
  const firstRowAt = new Map<string, number>();
  let depot: OrderRow | null = null;

  function add(order: OrderRow): void {
    const { candidate } = order;
    const id = isRoundedId(candidate.externalId) ? '' : candidate.externalId;
    const first = id ? firstById.get(id) : undefined;
    const place = addressIdentity(candidate);
    const key = `${id}\n${place}`;
    const earlier =
      first &&
      (!place || !first.candidate.address ? first : byIdAndAddress.get(key));
    const isItemRow = earlier && !isAnotherVisit(earlier.candidate, candidate);

    if (isItemRow) mergeItemRow(earlier, order);
    else {
      orders.push(order);
      if (first)
        warn(order, 'same_id', `Row ${first.candidate.row} has the same ID.`);
      else if (id) firstById.set(id, order);
    }
    if (!place) return;
    const stop = isItemRow ? earlier : order;
    if (id) byIdAndAddress.set(key, stop);
    const sameDoor = firstRowAt.get(place);
    if (sameDoor === undefined) firstRowAt.set(place, stop.candidate.row);
    else if (!isItemRow)
      warn(order, 'same_address', `Row ${sameDoor} has the same address.`);
  }

  function addDepot(order: OrderRow): void {
    if (depot) add(order);
    else depot = order;
  }

  function close(notices: string[]): Reading {
    const located = orders.filter(({ candidate }) => candidate.address);
    for (const order of depot ? [depot, ...located] : located) {
      checkTexts(order.candidate, (code, message) =>
        warn(order, code, message)
      );
    }
    const dateNotices = checkDates(located);
    return {
      notices: [...notices, ...dateNotices],
      stops: located.map(({ candidate }) => candidate),
      start: depot?.candidate ?? null,
      skippedRows: orders
        .filter(({ candidate }) => !candidate.address)
        .map(({ candidate }) => candidate.row),
      warnings: [
        ...(depot?.warnings ?? []),
        // Of a skipped row, only what explains the skipping.
        ...orders.flatMap(({ candidate, warnings }) =>
          candidate.address
            ? warnings
            : warnings.filter(({ code }) => code === 'bad_coordinates')
        ),
      ],
    };
  }

  return { add, addDepot, close };
}

function warn(
  { candidate, warnings }: OrderRow,
  code: Warning['code'],
  message: string
): void {
  warnings.push({ row: candidate.row, code, message });
}

/** An order of many items would repeat a warning for each. */
function warnOnce(
  order: OrderRow,
  code: Warning['code'],
  message: string
): void {
  if (!order.warnings.some((known) => known.code === code))
    warn(order, code, message);
}

function addressIdentity({ address }: Candidate): string {
  return address.toLowerCase().replace(/[\s,]+/g, ' ');
}

function hasWindow({ windowStart, windowEnd }: Candidate): boolean {
  return windowStart !== null || windowEnd !== null;
}

/** The same ID with another window or date is a second visit, such as a pickup and a later return. */
function isAnotherVisit(a: Candidate, b: Candidate): boolean {
  const timesDiffer =
    a.windowStart !== b.windowStart || a.windowEnd !== b.windowEnd;
  const datesDiffer = a.windowDate !== b.windowDate;
  return hasWindow(a) && hasWindow(b)
    ? timesDiffer || datesDiffer
    : datesDiffer && a.windowDate !== null && b.windowDate !== null;
}

/** Only a window holds a stop to its date. One date for the whole file is worth a single notice. */
function checkDates(orders: OrderRow[]): string[] {
  const dates = new Set(
    orders.flatMap(({ candidate }) => candidate.windowDate ?? [])
  );
  const timeless = orders.filter(
    ({ candidate }) => candidate.windowDate && !hasWindow(candidate)
  );
  if (dates.size === 1 && timeless.length > 0)
    return [
      `The file is for ${[...dates][0]}. Stops without a time window are planned on the route's date.`,
    ];
  for (const order of timeless) {
    warn(
      order,
      'date_without_time',
      `This stop is for ${order.candidate.windowDate} but has no time window, so it is planned on the route's date.`
    );
  }
  return [];
}

function mergeItemRow(
  order: OrderRow,
  { candidate: item, warnings }: OrderRow
): void {
  const stop = order.candidate;
  if (!stop.address || stop.lat === null)
    Object.assign(stop, {
      address: stop.address || item.address,
      lat: item.lat,
      lon: item.lon,
    });
  if (!hasWindow(stop)) {
    const { windowStart, windowEnd, windowEndsNextDay } = item;
    Object.assign(stop, { windowStart, windowEnd, windowEndsNextDay });
    stop.windowDate ??= item.windowDate;
  }
  if (
    item.serviceMin !== null &&
    stop.serviceMin !== null &&
    item.serviceMin !== stop.serviceMin
  ) {
    warnOnce(
      order,
      'item_row_differs',
      `Row ${item.row} gives this order another service time, ${item.serviceMin} minutes, which was not used.`
    );
  }
  stop.serviceMin ??= item.serviceMin;
  stop.label ||= item.label;
  if (stop.priority === 'normal' || item.priority === 'high')
    stop.priority = item.priority;
  if (item.tags.length > 0 && stop.tags.length <= MAX_TAGS)
    stop.tags = readTags([...stop.tags, ...item.tags]);
  if (stop.note.length <= MAX_LENGTH.note && !stop.note.includes(item.note))
    stop.note = stop.note ? `${stop.note}\n${item.note}` : item.note;
  for (const { code, message } of warnings) {
    warnOnce(order, code, message);
  }
}
