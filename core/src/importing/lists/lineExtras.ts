import type { StopTask } from '../../model';
import { hasStreet } from '../cells/address';

/** What a messenger puts before each copied message: `[25/03/2027, 08:12] Sam: `. */
const CHAT_STAMP =
  /^(?:\[(?=[^\]]*\d:\d\d)[\d/.,:\sapm]{5,28}\]|\d\d?[/.]\d\d?[/.]\d{2,4}, \d\d?:\d\d(?: ?[ap]m)? -) [^:]{1,40}: /i;
const CAPTIONS = {
  name: /^(?:name|customer|client|recipient|company|kunde|empfänger|firma)$/i,
  address:
    /^(?:(?:delivery |shipping )?address|(?:deliver|ship) to|(?:liefer)?(?:adresse|anschrift))$/i,
  times:
    /^(?:(?:delivery )?time|(?:time )?window|slot|hours|zeit(?:fenster)?)$/i,
  note: /^(?:notes?|instructions|comments?|e-?mail|hinweis|bemerkung|notiz)$/i,
};
const PHONE = String.raw`(?:(?:tel|phone|mob|cell|call)[a-z]*\.?:? ?)?(\+?\(?\d(?:[()/ -]{0,3}\d){8,14}|\d{3}\.\d{3}\.\d{4}|(?:\d\d\.){4}\d\d)`;
const PHONE_LINE = new RegExp(`^${PHONE}$`, 'i');
const TRAILING_PHONE = new RegExp(
  String.raw`(?:,| [-–|]| (?=[+(a-z])) ?${PHONE}$`,
  'i'
);
const LONG_ZIP = /^\d{5}-\d{4}$/;
const INSTRUCTION =
  /^(?:[Ll]eave|[Rr]ing|[Cc]all|[Kk]nock|[Bb]uzz|[Pp]lease|[Uu]se|[Bb]eware|[Dd]o|[Dd]on't|[Bb]itte) [a-z]|^(?:[Gg]ate |[Dd]oor )?[Cc]ode:? #?\d/;
const COLLECT =
  'pick[ -]?up|p/?u|collect(?:ion)?|abhol(?:ung|en)|enl[eè]vement|recog(?:ida|er)|coleta|recolha|ritiro|ophalen|odbi[oó]r|(?:upp)?hämtning|afhentning|henting|nouto';
const DELIVER =
  'deliver(?:y| it)?|drop(?:[ -]?off)?|lieferung|livraison|entrega|consegna|bezorgen|dostawa|leverans|levering|toimitus';
const TASK = `(?:(${COLLECT})|${DELIVER})`;
const LEADING_TASK = new RegExp(
  String.raw`^${TASK}(?:(?: (\d+ [a-z]+))?( (?:from|to|at|bei|an|en|em|bij|chez)|:| [-–]):?)? (.+)$`,
  'i'
);
const TRAILING_TASK = new RegExp(
  String.raw`^(.+?)(?:, | [-–] | \()${TASK}\)?$`,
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

/** The number, if the line holds nothing else. */
export function phoneIn(line: string): string {
  return LONG_ZIP.test(line) ? '' : (PHONE_LINE.exec(line)?.[1] ?? '');
}

export function splitPhone(line: string): { text: string; phone: string } {
  const match = TRAILING_PHONE.exec(line);
  return match && match.index > 0 && match[1].replace(/\D/g, '').length > 9
    ? { text: line.slice(0, match.index), phone: match[1] }
    : { text: line, phone: '' };
}

/** `Leave at the back door`, under an address. */
export function isInstruction(line: string): boolean {
  return INSTRUCTION.test(line);
}

/** Reads `Pick up 3 boxes from 5 Oak Street` and `5 Oak Street (pickup)`. */
export function splitTask(line: string): {
  text: string;
  task: StopTask;
  goods: string;
} {
  const [, collects, goods = '', joint, place] = LEADING_TASK.exec(line) ?? [];
  // `Collection Road 5` and `Pickup Truck Parts` are names.
  if (
    place &&
    (joint ||
      (hasStreet(place.split(',')[0]) && !/^[a-z]{2,6} \d/i.test(place)))
  )
    return { text: place, task: collects ? 'collection' : 'delivery', goods };
  const [, text = line, isCollected] = TRAILING_TASK.exec(line) ?? [];
  return { text, task: isCollected ? 'collection' : 'delivery', goods: '' };
}
