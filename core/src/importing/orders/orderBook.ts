import { formatCount, shipmentsOf } from '../../model';
import {
  checkTexts,
  type Candidate,
  type LeftOutRow,
  type Reading,
  type Warn,
  type Warning,
} from '../candidate';
import { isRoundedId } from '../cells/values';
import { isItemOf, mergeItemRow } from './itemRows';
import { linkPairs } from './linkedOrders';
import { leftOutNotices, namedRows } from './rowNames';

/** More repeats than this are how the list is, and no slip. */
const MAX_REPEAT_WARNINGS = 3;
/** How many earlier orders with its ID a row is compared with. */
const MAX_NAMESAKES = 20;

export interface OrderRow {
  candidate: Candidate;
  warnings: Warning[];
}

/** What a file's headers tell about its rows. */
export interface RowStyle {
  /** The IDs count each driver's stops, and name no order. */
  countsStops?: boolean;
  /** A row without an ID, a name or an address is then an item of the order above. */
  listsItems?: boolean;
  repeatsLoad?: boolean;
}

export interface OrderBook {
  add(order: OrderRow, style?: RowStyle): void;
  addDepot(order: OrderRow): void;
  leaveOut(row: LeftOutRow): void;
  close(): Reading;
}

function warnerOf({ candidate, warnings }: OrderRow): Warn {
  return (code, message) =>
    warnings.push({ row: candidate.row, code, message });
}

export function addressIdentity({ address }: { address: string }): string {
  return address.toLowerCase().replace(/[\s,]+/g, ' ');
}

/** Every source hands each of its rows to one of these, so that none goes uncounted. */
export function createOrderBook(): OrderBook {
  const orders: OrderRow[] = [];
  const leftOut: LeftOutRow[] = [];
  const latestById = new Map<string, OrderRow[]>();
  const numbered = new Set<OrderRow>();
  const depotWarnings: Warning[] = [];
  let depot: OrderRow | null = null;

  function add(order: OrderRow, style: RowStyle = {}): void {
    const { candidate } = order;
    const { externalId, address, label } = candidate;
    const isOrderId =
      externalId !== '0' && !isRoundedId(externalId) && !style.countsStops;
    const id = isOrderId ? externalId : '';
    const namesakes = (id && latestById.get(id)) || [];
    const place = namesakes.length > 0 ? addressIdentity(candidate) : '';
    const whole =
      style.listsItems && !externalId && !address && !label
        ? orders[orders.length - 1]
        : namesakes.find(
            ({ candidate: other }) =>
              (!place || !other.address || place === addressIdentity(other)) &&
              isItemOf(other, candidate)
          );
    if (whole) return addItem(whole, order, style);
    orders.push(order);
    if (!id) return;
    numbered.add(order);
    latestById.set(id, [order, ...namesakes.slice(0, MAX_NAMESAKES)]);
  }

  function addDepot(order: OrderRow): void {
    depot ??= order;
    if (depot === order) return;
    const { row, joinedRows, address: text } = order.candidate;
    for (const each of [row, ...joinedRows])
      leftOut.push({ row: each, reason: 'second_depot', text });
    const message = `A route has one start, so the further depot "${text}" was left out. Make it the end address if the route ends there.`;
    depotWarnings.push({ row, code: 'second_depot', message });
  }

  function close(): Reading {
    const located = orders.filter(({ candidate }) => candidate.address);
    const skipped = orders.filter(({ candidate }) => !candidate.address);
    for (const order of depot ? [depot, ...located] : located)
      checkTexts(order.candidate, warnerOf(order));
    for (const { candidate } of skipped) {
      for (const row of candidate.joinedRows)
        leftOut.push({
          row,
          reason: 'skipped_order',
          text: candidate.externalId,
        });
    }
    const withIds = located.filter((order) => numbered.has(order));
    linkPairs(withIds.map(({ candidate }) => candidate));
    checkPairs(located);
    const notices = [
      ...leftOutNotices(leftOut),
      ...checkRepeats(
        withIds,
        'ID',
        ({ externalId, task }) => `${task} ${externalId}`
      ),
      ...checkRepeats(located, 'address', addressIdentity),
      ...checkDates(located),
    ];
    return {
      stops: located.map(({ candidate }) => candidate),
      start: depot?.candidate ?? null,
      skippedRows: skipped.map(({ candidate }) => candidate.row),
      leftOut,
      notices,
      warnings: [
        ...(depot?.warnings ?? []),
        ...depotWarnings,
        // Of a skipped row, only what explains the skipping.
        ...orders.flatMap(({ candidate, warnings }) =>
          candidate.address
            ? warnings
            : warnings.filter(({ code }) => code === 'bad_coordinates')
        ),
      ],
    };
  }

  return { add, addDepot, leaveOut: (row) => leftOut.push(row), close };
}

function addItem(
  order: OrderRow,
  item: OrderRow,
  { repeatsLoad = false }: RowStyle
): void {
  // An order of many items would repeat a warning for each.
  const warnOnce: Warn = (code, message) => {
    if (!order.warnings.some((known) => known.code === code))
      warnerOf(order)(code, message);
  };
  mergeItemRow(order.candidate, item.candidate, repeatsLoad, warnOnce);
  for (const { code, message } of item.warnings) warnOnce(code, message);
}

function checkRepeats(
  orders: OrderRow[],
  what: 'ID' | 'address',
  keyOf: (candidate: Candidate) => string
): string[] {
  const firstRows = new Map<string, number>();
  const repeats: [OrderRow, number][] = [];
  for (const order of orders) {
    const key = keyOf(order.candidate);
    const firstRow = firstRows.get(key);
    if (firstRow === undefined) firstRows.set(key, order.candidate.row);
    else if (firstRow !== order.candidate.row) repeats.push([order, firstRow]);
  }
  if (repeats.length > MAX_REPEAT_WARNINGS) {
    const rows = namedRows(repeats.map(([{ candidate }]) => candidate.row));
    return [
      `${formatCount(repeats.length, 'stop')} have the same ${what} as an earlier one (${rows}).`,
    ];
  }
  for (const [order, firstRow] of repeats)
    warnerOf(order)(
      what === 'ID' ? 'same_id' : 'same_address',
      `Row ${firstRow} has the same ${what}.`
    );
  return [];
}

function checkPairs(orders: OrderRow[]): void {
  const halves = orders
    .filter(({ candidate }) => candidate.shipment)
    .map((order) => ({ ...order.candidate, warn: warnerOf(order) }));
  for (const stops of shipmentsOf(halves).unmatched) {
    const [{ shipment, task, warn }] = stops;
    const fault =
      stops.length > 1
        ? `${stops.length} stops`
        : `no ${task === 'delivery' ? 'collection' : 'delivery'}`;
    warn(
      'half_pair',
      `Shipment ${shipment} has ${fault} here. It needs one collection and one delivery.`
    );
  }
}

/** Only a window holds a stop to its date. One date for the whole file is worth a single notice. */
function checkDates(orders: OrderRow[]): string[] {
  const dates = new Set(
    orders.flatMap(({ candidate }) => candidate.date ?? [])
  );
  const timeless = orders.filter(
    ({ candidate }) => candidate.date && candidate.hours.kind !== 'once'
  );
  if (dates.size === 1 && timeless.length > 0)
    return [
      `The file is for ${[...dates][0]}. Stops without a time window are planned on the route's date.`,
    ];
  for (const order of timeless)
    warnerOf(order)(
      'date_without_time',
      `This stop is for ${order.candidate.date} but has no time window, so it is planned on the route's date.`
    );
  return [];
}
