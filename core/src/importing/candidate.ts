import {
  between,
  defaultStopDetails,
  detailsOf,
  type Hours,
  locatedAt,
  MAX_LENGTH,
  MAX_TAGS,
  type NewStop,
  type StopDetails,
} from '../model';
import {
  clockAfter,
  type ClockTime,
  type IsoDate,
  MINUTE,
  sinceMidnight,
} from '../time';

const TEXT_FIELDS = {
  address: 'address',
  label: 'label',
  externalId: 'ID',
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
  | 'bad_coordinates'
  | 'cancelled_order'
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

export interface ImportedWindow {
  windowStart: ClockTime | null;
  windowEnd: ClockTime | null;
  windowDate: IsoDate | null;
  windowEndsNextDay: boolean;
}

/** A stop as it was read, before the user adds it. */
export interface Candidate
  extends
    ImportedWindow,
    Pick<
      StopDetails,
      'address' | 'label' | 'externalId' | 'priority' | 'tags' | 'note'
    > {
  row: number;
  /** Null means the default from Settings. */
  serviceMin: number | null;
  lat: number | null;
  lon: number | null;
}

/** What any source gives the preview. */
export interface Reading {
  stops: Candidate[];
  /** The row that the file marks as the depot. */
  start: Candidate | null;
  /** Orders without an address. Blank, title, total and further item rows are not among them. */
  skippedRows: number[];
  warnings: Warning[];
  /** What concerns the source as a whole, such as the rows that were taken for titles. */
  notices: string[];
}

/** The stop to add, which passes `validateStop`. */
export function toNewStop(
  candidate: Candidate,
  defaultServiceMin: number
): NewStop {
  const serviceMin = candidate.serviceMin ?? defaultServiceMin;
  const details = detailsOf({
    ...defaultStopDetails(),
    ...candidate,
    hours: hoursOf(candidate),
    serviceMin,
  });
  const { lat, lon } = candidate;
  return lat === null || lon === null
    ? details
    : { ...details, location: locatedAt({ lat, lon }) };
}

function hoursOf(candidate: Candidate): Hours {
  const window = { ...candidate, ...storedEnd(candidate) };
  const hours = between(
    window.windowStart,
    window.windowEnd,
    window.windowEndsNextDay ? 1 : 0
  );
  return hours.kind === 'once' ? { ...hours, date: window.windowDate } : hours;
}

/** Files write an end of 24:00, or one equal to the start. A stop holds neither. */
function storedEnd({
  windowStart,
  windowEnd,
  windowEndsNextDay,
}: Candidate): Partial<ImportedWindow> {
  if (windowStart === null)
    return windowEnd === '24:00' ? { windowEnd: '23:59' } : {};
  const isInstant = windowStart === windowEnd && !windowEndsNextDay;
  if (!isInstant && windowEnd !== '24:00') return {};
  const end = isInstant
    ? clockAfter(sinceMidnight(windowStart) + MINUTE)
    : '00:00';
  return { windowEnd: end, windowEndsNextDay: end <= windowStart };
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
