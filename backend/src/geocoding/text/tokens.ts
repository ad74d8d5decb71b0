import { remembered } from '../remembered';
import { lexicon, type Role } from './lexicon';
import { keyOf, plain } from './spelling';

export interface Word {
  /** Plain spelling, with accents dropped. */
  text: string;
  key: string;
  /** The key, then everything it may be short for. */
  forms: string[];
  roles: ReadonlySet<Role>;
}

export interface Token extends Word {
  /** An `ordinal` (5th) is never a house number. A `glyph` is one sign of a script without spaces. */
  kind: 'letters' | 'number' | 'ordinal' | 'glyph';
  /** What parts it from the token before. */
  gap: '' | ' ' | '-' | '/' | '#' | ',';
  /** Counts the commas and line breaks before it. */
  segment: number;
  /** Followed by a full stop, so perhaps cut short. */
  dotted: boolean;
  /** This token alone, then joined with the next one, two and three. */
  runs: Word[];
  /** As written, in lower case: ß and ж are one letter here and two in plain spelling. */
  native: string;
}

const GLYPH =
  '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー\\p{sc=Hangul}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}';
const TOKEN = new RegExp(
  `(\\p{Nd}+)(°|(?:st|nd|rd|th|er|[eè]re|[eè]me|-?[аыо]?[йя])(?!\\p{L}))?|([${GLYPH}])|(?:(?![${GLYPH}])[\\p{L}\\p{M}])+`,
  'giu'
);
const KANJI_DIGITS = '一二三四五六七八九';
const LONGEST_RUN = 4;

function kanjiNumber(text: string): number {
  const value = (digit: string): number =>
    digit ? KANJI_DIGITS.indexOf(digit) + 1 : 0;
  const [tens, ones] = text.split('十');
  return ones === undefined
    ? value(tens)
    : (value(tens) || 1) * 10 + value(ones);
}

function tidy(text: string): string {
  if (/^[ -&(-_a-~]*$/.test(text)) return text;
  return text
    .replace(/(\d)\.?[ºª]/g, '$1°')
    .replace(/\bn\.? ?[º°]/gi, 'no ')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/['’`´ʼ](?=s(?!\p{L}))/giu, '')
    .replace(/[一二三四五六七八九十]+(?=丁目)/g, (n) => `${kanjiNumber(n)}`)
    .replace(/(?<=\d)(?:丁目|番地?|[のー−之])(?=\d)/g, '-')
    .replace(/(?<=\d)(?:丁目|番地?|[号號]|번지)/g, ' ');
}

function gapOf(between: string): Token['gap'] {
  if (between === '') return '';
  if (/[,;|\n\t()、،]|\s\p{Pd}\s/u.test(between)) return ',';
  if (between.includes('#')) return '#';
  if (/[/⁄\\]/.test(between)) return '/';
  return /\p{Pd}/u.test(between) ? '-' : ' ';
}

const wordOf = remembered(50_000, (text: string): Word => {
  const key = keyOf(text);
  const forms = [...new Set([key, ...lexicon().fullForms(key)])];
  return { text, key, forms, roles: lexicon().rolesOf(key) };
});

export function isNumeric({ kind }: Token): boolean {
  return kind === 'number' || kind === 'ordinal';
}

const LAST_LATIN_LETTER = '\u02af';

export function isLatin({ native }: Token): boolean {
  return (
    native[0] <= LAST_LATIN_LETTER ||
    (native[0] >= '\u1e00' && native[0] <= '\u1eff')
  );
}

/** The same tokens in a new order or with some left out, with their runs worked out anew. */
export function relinked(tokens: Token[]): Token[] {
  return tokens.map((token, start) => {
    const runs = [wordOf(token.text)];
    let text = token.text;
    for (const next of tokens.slice(start + 1, start + LONGEST_RUN)) {
      if (next.gap === ',' || (isNumeric(next) && /\d$/.test(text))) break;
      text += next.text;
      runs.push(wordOf(text));
    }
    const { key, forms, roles, kind, gap, segment, dotted, native } = token;
    return {
      text: token.text,
      key,
      forms,
      roles,
      kind,
      gap,
      segment,
      dotted,
      native,
      runs,
    };
  });
}

/** Names on the map and queries are cut up the same way. */
export function tokenize(source: string): Token[] {
  const text = tidy(source);
  const tokens: Token[] = [];
  let end = 0;
  let segment = 0;
  for (const match of text.matchAll(TOKEN)) {
    const [whole, digits, ordinal, glyph] = match;
    const spelling = glyph ?? plain(digits ?? whole);
    if (spelling === '') continue;
    const between = gapOf(text.slice(end, match.index));
    const gap = tokens.length > 0 || between === '#' ? between : ' ';
    if (gap === ',') segment += 1;
    end = match.index + whole.length;
    const numeric = ordinal ? 'ordinal' : 'number';
    const { key, forms, roles } = wordOf(spelling);
    tokens.push({
      text: spelling,
      key,
      forms,
      roles,
      kind: digits ? numeric : glyph ? 'glyph' : 'letters',
      gap,
      segment,
      dotted: text[end] === '.',
      native: whole.toLowerCase(),
      runs: [],
    });
  }
  return relinked(tokens);
}

export function hasRole(token: Word | undefined, ...roles: Role[]): boolean {
  return token !== undefined && roles.some((role) => token.roles.has(role));
}

/** One text for all spellings of a name that differ in case, accents or spacing. */
export function signatureOf(name: string): string {
  return keyOf(
    tokenize(name)
      .map((token) => token.text)
      .join('')
  );
}
