import {
  clockFromMinutes,
  defaultStopDetails,
  detailsOf,
  MAX_LENGTH,
  MAX_TAGS,
  minutesFromClock,
  type NewStop,
  type StopDetails,
  type TimeWindow,
} from '../planning';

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

/** A stop as it was read, before the user adds it. */
export interface Candidate extends Omit<
  StopDetails,
  'serviceMin' | 'placement' | 'windowDaily'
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
    ...storedEnd(candidate),
    serviceMin,
  });
  return { ...details, lat: candidate.lat, lon: candidate.lon };
}

/** Files write an end of 24:00, or one equal to the start. A stop holds neither. */
function storedEnd({
  windowStart,
  windowEnd,
  windowEndsNextDay,
}: Candidate): Partial<TimeWindow> {
  if (windowStart === null)
    return windowEnd === '24:00' ? { windowEnd: '23:59' } : {};
  const isInstant = windowStart === windowEnd && !windowEndsNextDay;
  if (!isInstant && windowEnd !== '24:00') return {};
  const end = isInstant
    ? clockFromMinutes(minutesFromClock(windowStart) + 1)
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
