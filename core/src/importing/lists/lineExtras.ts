import { parseMoment, parseRange } from '../cells/times';

/** What a messenger puts before each copied message: `[25/03/2027, 08:12] Sam: `. */
const CHAT_STAMP =
  /^(?:\[(?=[^\]]*\d:\d\d)[\d/.,:\sapm]{5,28}\]|\d\d?[/.]\d\d?[/.]\d{2,4}, \d\d?:\d\d(?: ?[ap]m)? -) [^:]{1,40}: /i;
const CAPTIONS = {
  name: /^(?:name|customer|client|recipient|company|kunde|empfänger|firma)$/i,
  address:
    /^(?:(?:delivery |shipping )?address|(?:deliver|ship) to|(?:liefer)?(?:adresse|anschrift))$/i,
  times: /^(?:(?:delivery )?time|(?:time )?window|slot|zeit(?:fenster)?)$/i,
  note: /^(?:notes?|instructions|comments?|e-?mail|telefon|hinweis|bemerkung|notiz)$/i,
};
const CLOCK = String.raw`\d\d?(?::\d\d(?: ?[ap]m| uhr)?| ?[ap]m| uhr)`;
const LEADING_TIMES = new RegExp(
  String.raw`^((?:(?:${CLOCK}|\d\d?) ?[-–] ?)?${CLOCK})(?::|,| [-–])? (.+)$`,
  'i'
);
const TRAILING_TIMES = new RegExp(
  String.raw`^(.+?)(?: \(|, | [-–] )([^(),]{0,16}?${CLOCK})\)?$`,
  'i'
);

type CaptionedField = keyof typeof CAPTIONS;

export function withoutChatStamp(line: string): string {
  return line.replace(CHAT_STAMP, '');
}

/** Reads `Address: 5 Oak Street`. Without a known caption, the value is the whole line. */
export function captionOf(line: string): {
  field: CaptionedField | null;
  value: string;
} {
  const [, caption = '', value] = /^([^:]{4,20}): (.+)$/.exec(line) ?? [];
  const field = (Object.keys(CAPTIONS) as CaptionedField[]).find((name) =>
    CAPTIONS[name].test(caption)
  );
  return field ? { field, value } : { field: null, value: line };
}

/** Parts a time or a window from the address before or after it. A bare `9-11` stays, as it may be house numbers. */
export function splitTimes(line: string): { text: string; times: string } {
  const leading = LEADING_TIMES.exec(line);
  const trailing = leading ? null : TRAILING_TIMES.exec(line);
  const times = leading?.[1] ?? trailing?.[2];
  return times && (parseRange(times, null) ?? parseMoment(times, null))
    ? { text: leading?.[2] ?? trailing?.[1] ?? line, times }
    : { text: line, times: '' };
}
