import { hasStreet, namesStreet } from '../cells/address';
import type { LineEntry } from './entries';
import { splitTimes } from './hoursInLine';
import { captionOf, splitPhone, splitTask } from './lineExtras';
import { addressesInLine, opensWithHouse } from './lineGroups';

export interface Entry extends LineEntry {
  /** A caption such as `Name:`, or an address of several lines, shows that lines come in blocks. */
  isInBlock: boolean;
}

const NAME_THEN_ADDRESS = /^([^\d,:]{2,40}?)(?::| [-–—]) (.+)$/;
const BEFORE_DELIVERY =
  /,? (?:(?:and|then|&|[-–]|->|→) )*(?=(?:deliver(?:y| it)?|drop(?:[ -]?off)?)(?: to| at|:) )/i;

/** The stops in one line. `Collect from … and deliver to …` is a pair. */
export function entriesOf(line: string, row: number): Entry[] {
  const { field, value } = captionOf(line);
  const legs =
    splitTask(value).task === 'collection'
      ? value.split(BEFORE_DELIVERY)
      : [value];
  const pieces = legs.flatMap(addressesInLine);
  const entries = pieces.flatMap((piece) => entriesIn(piece, row));
  for (const entry of entries) {
    entry.isInBlock = field !== null;
    if (legs.length === 2 && entries.length === 2)
      entry.shipment = `Row ${row}`;
  }
  // `3 Rose Court, 12 Mill Lane, York` may be one address.
  if (
    legs.length === 1 &&
    pieces.length === 2 &&
    !pieces[0].includes(',') &&
    pieces[1].includes(',') &&
    !line.includes(';')
  )
    entries[0].doubts.push([
      'split_line',
      'This line was read as two addresses. Check that it is not one.',
    ]);
  return entries;
}

/** One entry, unless a further house follows its hours. */
function entriesIn(piece: string, row: number): Entry[] {
  const { text: place, task, goods } = splitTask(piece);
  // The phone number may stand on either side of the times.
  const ending = splitPhone(place);
  const { text: untimed, times, note } = splitTimes(ending.text);
  const goesOn =
    /^\d/.test(note) === /^\d/.test(untimed) &&
    opensWithHouse(note.replace(/ [a-z].*/, ''));
  const { text, phone } =
    ending.phone && !goesOn
      ? { ...ending, text: untimed }
      : splitPhone(untimed);
  const [, name, rest = ''] = NAME_THEN_ADDRESS.exec(text) ?? [];
  const isNamed =
    hasStreet(rest) && (text.startsWith(`${name}:`) || !namesStreet(name));
  const entry: Entry = {
    address: isNamed ? rest : text,
    label: isNamed ? name : '',
    phone,
    task,
    note: goesOn ? goods : `${goods}\n${note}`.trim(),
    times,
    rows: [row],
    isInBlock: false,
    doubts: [],
  };
  return goesOn
    ? [entry, ...entriesIn(place.slice(place.lastIndexOf(note)), row)]
    : [entry];
}
