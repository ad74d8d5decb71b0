import {
  defaultStopDetails,
  detailsOf,
  locatedAt,
  MAX_LENGTH,
  MAX_TAGS,
  MAX_WINDOW_DAYS,
  type Hours,
  type NewStop,
  type StopDetails,
  type TimeWindow,
} from '../model';
import { clockAfter, MINUTE, sinceMidnight, type IsoDate } from '../time';

const TEXT_FIELDS = {
  address: 'address',
  label: 'label',
  externalId: 'ID',
  phone: 'phone number',
  shipment: 'shipment key',
  note: 'note',
};

type WarningCode =
  | 'bad_time'
  | 'unclear_date'
  | 'unclear_hour'
  | 'date_without_time'
  | 'maybe_no_stop'
  | 'garbled_text'
  | 'time_zone'
  | 'window_ends_next_day'
  | 'zero_length_window'
  | 'bad_service'
  | 'service_capped'
  | 'bad_priority'
  | 'bad_load'
  | 'bad_task'
  | 'half_pair'
  | 'second_depot'
  | 'split_line'
  | 'joined_lines'
  | 'bad_coordinates'
  | 'cancelled_order'
  | 'customer_collects'
  | 'same_address'
  | 'same_id'
  | 'extra_cells'
  | 'item_row_differs'
  | 'no_street'
  | 'bad_postcode'
  | 'turned_into_date'
  | 'billing_address'
  | 'unread_column'
  | 'rounded_id'
  | 'too_long'
  | 'error_cell'
  | 'hidden_row';

export interface Warning {
  /** As a spreadsheet numbers it, from 1. */
  row: number;
  code: WarningCode;
  message: string;
}

export type Warn = (code: WarningCode, message: string) => void;

/** A stop as it was read, before the user adds it. Its windows end as they were written. */
export interface Candidate extends Omit<
  StopDetails,
  'serviceMin' | 'placement'
> {
  /** Several stops may come from one row. */
  row: number;
  /** The further rows that are part of it: items of the order, or lines of the address. */
  joinedRows: number[];
  /** The day that the row names, with or without a window. */
  date: IsoDate | null;
  /** Null means the default from Settings. */
  serviceMin: number | null;
  lat: number | null;
  lon: number | null;
}

/** A row that is no order of its own. */
export interface LeftOutRow {
  row: number;
  reason: 'remark' | 'header' | 'unticked' | 'second_depot' | 'skipped_order';
  text: string;
}

/** What any source gives the preview. Each row with content, but for the header, is in one of the first four fields. */
export interface Reading {
  stops: Candidate[];
  /** The row that the file marks as the depot. */
  start: Candidate | null;
  /** Orders without an address. */
  skippedRows: number[];
  leftOut: LeftOutRow[];
  warnings: Warning[];
  /** What concerns the source as a whole, such as the rows that were left out. */
  notices: string[];
}

/** The stop to add, which passes `validateStop`. */
export function toNewStop(
  candidate: Candidate,
  defaultServiceMin: number
): NewStop {
  const { hours, lat, lon } = candidate;
  const details = detailsOf({
    ...defaultStopDetails(),
    ...candidate,
    hours:
      hours.kind === 'any'
        ? hours
        : ({ ...hours, windows: hours.windows.map(storable) } as Hours),
    serviceMin: candidate.serviceMin ?? defaultServiceMin,
  });
  return lat === null || lon === null
    ? details
    : { ...details, location: locatedAt({ lat, lon }) };
}

/** Files write an end of 24:00, or one equal to the start. A stop holds neither. */
function storable(window: TimeWindow): TimeWindow {
  const { start, end, endsAfterDays } = window;
  if (end === '24:00')
    return start === null || endsAfterDays === MAX_WINDOW_DAYS
      ? { ...window, end: '23:59' }
      : { ...window, end: '00:00', endsAfterDays: endsAfterDays + 1 };
  if (start === null || start !== end || endsAfterDays > 0) return window;
  const later = clockAfter(sinceMidnight(start) + MINUTE);
  return { ...window, end: later, endsAfterDays: Number(later < start) };
}

/** Cuts texts that are longer than a stop can hold, and says so. Also names letters that an earlier program broke. */
export function checkTexts(candidate: Candidate, warn: Warn): void {
  if (/\ufffd|Ã[\x80-\xbfŸ–œ„]/.test(`${candidate.address} ${candidate.label}`))
    warn(
      'garbled_text',
      'Some letters are garbled in the file itself. Correct them, or export it again.'
    );
  for (const [field, name] of Object.entries(TEXT_FIELDS) as [
    keyof typeof TEXT_FIELDS,
    string,
  ][]) {
    if (candidate[field].length <= MAX_LENGTH[field]) continue;
    candidate[field] = candidate[field].slice(0, MAX_LENGTH[field]);
    warn('too_long', `The ${name} was cut to ${MAX_LENGTH[field]} characters.`);
  }
  const { tags } = candidate;
  if (
    tags.length > MAX_TAGS ||
    tags.some((tag) => tag.length > MAX_LENGTH.tag)
  ) {
    candidate.tags = tags
      .slice(0, MAX_TAGS)
      .map((tag) => tag.slice(0, MAX_LENGTH.tag));
    warn(
      'too_long',
      `The tags were cut to at most ${MAX_TAGS}, of ${MAX_LENGTH.tag} characters each.`
    );
  }
}
