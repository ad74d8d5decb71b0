import { parseCoordinates } from '../../geo';
import { defaultStopDetails, type StopTask } from '../../model';
import type { Reading, Warn, Warning } from '../candidate';
import { addressLine } from '../cells/address';
import { readWrittenHours } from '../hours/readHours';
import { createOrderBook, type OrderRow } from '../orders/orderBook';
import { cellLine } from '../sheet';
import { mentionsTime, splitTimes } from './hoursInLine';

/** One stop from a source that has no columns. */
export interface ListEntry {
  address: string;
  label: string;
  phone?: string;
}

export interface LineEntry extends ListEntry {
  /** The lines that it is made of. */
  rows: number[];
  task?: StopTask;
  shipment?: string;
  note: string;
  /** The window or hours written beside the address. */
  times: string;
  doubts: Parameters<Warn>[];
}

/** The lines of a photo, or chosen contacts. */
export function readEntries(
  entries: (ListEntry & { isAddress?: boolean })[]
): Reading {
  const book = createOrderBook();
  entries.forEach(({ address, label, phone, isAddress = true }, index) => {
    const row = index + 1;
    const { text, times, note } = splitTimes(addressLine(address));
    if (isAddress)
      book.add(
        orderOf({
          address: text,
          label: cellLine(label),
          phone,
          rows: [row],
          note,
          times,
          doubts: [],
        })
      );
    else book.leaveOut({ row, reason: 'unticked', text: address });
  });
  return book.close();
}

export function orderOf({
  rows,
  address,
  label,
  phone = '',
  task = 'delivery',
  shipment = '',
  note,
  times,
  doubts,
}: LineEntry): OrderRow {
  const [row, ...joinedRows] = rows;
  const warnings: Warning[] = [];
  const warn: Warn = (code, message) => warnings.push({ row, code, message });
  const point = parseCoordinates(address);
  for (const doubt of doubts) warn(...doubt);
  if (!point && mentionsTime(address))
    warn(
      'bad_time',
      'The address seems to hold a time, which was not understood as a window.'
    );
  return {
    warnings,
    candidate: {
      ...defaultStopDetails(),
      ...readWrittenHours(times, '', warn),
      row,
      joinedRows,
      address,
      label,
      phone,
      task,
      shipment,
      note,
      serviceMin: null,
      lat: point?.lat ?? null,
      lon: point?.lon ?? null,
    },
  };
}
