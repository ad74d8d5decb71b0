import { isOneEditApart } from '@route-optimizer/core/addressing';

import { COST, type Name, type Wording } from './names';
import { hasRole, isLatin, type Token, type Word } from './tokens';

export interface Query {
  tokens: Token[];
  /** The user is still typing, so the text may stop anywhere. */
  open: boolean;
  /** It named a post box or a bulk-mail office, which have postcodes of their own. */
  isBusinessMail?: boolean;
}

/** Tokens `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

export function covers(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && outer.end >= inner.end;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** Where a name stands in a query. */
export interface Match extends Span {
  cost: number;
  /** The query stops before the name does. */
  unfinished: boolean;
  mistyped: boolean;
}

const SHORTEST_MISTYPED = 4;
const GREEK_OR_CYRILLIC = /^[\u0370-\u052f]/;

function isSame(typed: Word, mapped: Word): boolean {
  if (typed.key === mapped.key) return true;
  if (typed.forms.length === 1 && mapped.forms.length === 1) return false;
  // "N" and "No" may both be short for one word, yet as names they differ.
  if (
    typed.text.length <= 2 &&
    mapped.text.length <= 2 &&
    !/\d/.test(typed.key + mapped.key)
  )
    return false;
  return typed.forms.some((form) => mapped.forms.includes(form));
}

function isMistyped(typed: Word, mapped: Word): boolean {
  if (
    mapped.text.length < SHORTEST_MISTYPED ||
    (typed.forms.length === 1 &&
      Math.abs(typed.key.length - mapped.key.length) > 2)
  )
    return false;
  const close =
    isOneEditApart(typed.text, mapped.text) ||
    (typed.key.length > 6 &&
      typed.forms.some(
        (form) => form !== typed.key && isOneEditApart(form, mapped.key)
      ));
  return (
    close &&
    /^[a-z]+$/.test(typed.key + mapped.key) &&
    !/^[ivx]+$/.test(mapped.key) &&
    // "West" for "Est" is another street, not a typo.
    !(hasRole(typed, 'direction') && hasRole(mapped, 'direction'))
  );
}

/** "J." for "Josef", or "Gral." for "General". */
function isCutShort(short: Token, full: Token): boolean {
  if (
    short.kind !== 'letters' ||
    short.key[0] !== full.key[0] ||
    short.key.length >= full.key.length
  )
    return false;
  if (short.key.length === 1)
    return (
      hasRole(full, 'givenName', 'title') ||
      (short.dotted && !hasRole(full, 'direction'))
    );
  return short.dotted && full.key.startsWith(short.key);
}

/** A word with accents or in another script may be mistyped in its own letters, or spelled out. */
function isMistypedAsWritten(typed: Token, mapped: Token): boolean {
  return (
    mapped.kind === 'letters' &&
    mapped.native !== mapped.text &&
    mapped.native.length >= SHORTEST_MISTYPED &&
    (isOneEditApart(typed.native, mapped.native) ||
      isOneEditApart(typed.key, mapped.key))
  );
}

/** Follows one wording of a name through the query from `start`, by every way that they agree. */
class Alignment {
  start = 0;

  constructor(
    private readonly query: Query,
    private readonly words: Token[],
    private readonly found: Match[]
  ) {}

  /** `solid` once a word of the name has been typed in full, and `mistyped` once one had a typo. */
  follow(
    typedAt: number,
    nameAt: number,
    cost: number,
    solid: boolean,
    mistyped: boolean
  ): void {
    const { words, start, found } = this;
    const { tokens, open } = this.query;
    const typed = tokens.at(typedAt);
    const mapped = words.at(nameAt);
    if (!mapped || (!typed && open)) {
      if (solid)
        found.push({
          start,
          end: typedAt,
          cost,
          unfinished: mapped !== undefined,
          mistyped,
        });
      return;
    }
    if (!typed || (typedAt > start && typed.gap === ',' && mapped.gap !== ','))
      return;

    let same = false;
    for (let t = 0; t < typed.runs.length; t += 1)
      for (let n = 0; n < mapped.runs.length; n += 1) {
        if (same && t > 0 && n > 0) break;
        if (!isSame(typed.runs[t], mapped.runs[n])) continue;
        same = true;
        this.follow(typedAt + t + 1, nameAt + n + 1, cost, true, mistyped);
      }
    if (same) return;

    if (
      open &&
      typedAt === tokens.length - 1 &&
      mapped.runs.some((run) => run.key.startsWith(typed.key))
    )
      found.push({
        start,
        end: tokens.length,
        cost,
        unfinished: true,
        mistyped,
      });
    if (!mistyped) this.followTypos(typedAt, nameAt, cost + COST.typo);

    const eased = cost + COST.slight;
    if (nameAt < words.length - 1) {
      if (isCutShort(typed, mapped) || isCutShort(mapped, typed))
        this.follow(typedAt + 1, nameAt + 1, eased, solid, mistyped);
      if (mapped.roles.has('particle') && (nameAt > 0 || mapped.key.length > 1))
        this.follow(typedAt, nameAt + 1, eased, solid, mistyped);
    }
    if (
      nameAt === words.length - 1 &&
      typed.dotted &&
      mapped.roles.has('trailingType') &&
      !typed.roles.has('unit') &&
      isCutShort(typed, mapped)
    )
      this.follow(typedAt + 1, nameAt + 1, eased, solid, mistyped);
    if (typedAt > start && typed.roles.has('particle') && typed.key !== 'e')
      this.follow(typedAt + 1, nameAt, eased, solid, mistyped);
  }

  private followTypos(typedAt: number, nameAt: number, cost: number): void {
    const { tokens } = this.query;
    const typed = tokens[typedAt];
    const mapped = this.words[nameAt];
    // Greek and Cyrillic are romanized in several ways. Other scripts lose too much to allow a typo.
    if (
      typed.kind !== 'letters' ||
      mapped.kind !== 'letters' ||
      (isLatin(typed) !== isLatin(mapped) &&
        !GREEK_OR_CYRILLIC.test(mapped.native))
    )
      return;
    for (let n = 0; n < mapped.runs.length; n += 1)
      if (
        (isMistyped(typed, mapped.runs[n]) ||
          (n === 0 && isMistypedAsWritten(typed, mapped))) &&
        isEveryWordTyped(this.words, nameAt, n)
      )
        this.follow(typedAt + 1, nameAt + n + 1, cost, true, true);
    if (
      typed.runs.length > 1 &&
      isMistyped(typed.runs[1], mapped) &&
      isEveryWordTyped(tokens, typedAt, 1)
    )
      this.follow(typedAt + 2, nameAt + 1, cost, true, true);
  }
}

/** The one edit between joined words must not be a whole word, such as the N of "N Main". */
function isEveryWordTyped(words: Token[], from: number, more: number): boolean {
  return (
    more === 0 ||
    words.slice(from, from + more + 1).every((word) => word.text.length > 1)
  );
}

/** Polish, Czech and Greek maps leave out the word for street that people write. */
function withSilentType(match: Match, tokens: Token[], name: Name): Match {
  const before = tokens[match.start - 1];
  const silent =
    hasRole(before, 'silentType') &&
    // In "12 C Main Street" the letter is the house's.
    (before.key.length > 1 ||
      tokens[match.start - 2]?.kind !== 'number' ||
      before.gap === ',') &&
    tokens[match.start].gap !== ',' &&
    (!hasRole(name.words[0], 'leadingType') ||
      (before.key === 'ul' && match.cost < COST.omitted));
  return silent ? { ...match, start: match.start - 1 } : match;
}

function matchWording(
  query: Query,
  { words, cost }: Wording,
  found: Match[]
): void {
  if (words.length === 0) return;
  const alignment = new Alignment(query, words, found);
  for (; alignment.start < query.tokens.length; alignment.start += 1)
    alignment.follow(alignment.start, 0, cost, false, false);
}

/** Every place where the whole name stands in the query, less those that a better one covers. */
export function findName(query: Query, name: Name): Match[] {
  const found: Match[] = [];
  for (const wording of name.wordings) matchWording(query, wording, found);
  if (found.length === 0) return found;
  const matches =
    name.kind === 'street'
      ? found.map((match) => withSilentType(match, query.tokens, name))
      : found;
  const kept: Match[] = [];
  const order = (a: Match, b: Match): number =>
    a.cost - b.cost ||
    b.end - b.start - (a.end - a.start) ||
    Number(a.unfinished) - Number(b.unfinished);
  for (const match of matches.sort(order))
    if (!kept.some((other) => covers(other, match))) kept.push(match);
  return kept;
}

/** Some telling words of the name, in any order: enough to suggest it, never to accept it. */
export function findNameLoosely(
  { tokens, open }: Query,
  name: Name
): Match | null {
  const last = tokens.at(-1);
  const isTyped = (token: Token, word: Token): boolean =>
    token.key === word.key ||
    (token.key.length > SHORTEST_MISTYPED && isMistyped(token, word)) ||
    ((token.key.length >= SHORTEST_MISTYPED || (open && token === last)) &&
      word.key.startsWith(token.key));
  const start = tokens.findIndex(
    (token) =>
      token.kind !== 'number' &&
      (token.key.length > 2 || token.kind === 'glyph') &&
      name.telling.some((word) => isTyped(token, word))
  );
  if (start < 0) return null;
  const belongs = (token: Token | undefined): boolean =>
    token?.segment === tokens[start].segment &&
    name.words.some((word) => isTyped(token, word) || isSame(token, word));
  let [from, end] = [start, start + 1];
  while (belongs(tokens[from - 1])) from -= 1;
  while (belongs(tokens[end])) end += 1;
  const missing = Math.max(0, name.words.length - (end - from));
  return {
    start: from,
    end,
    cost: COST.loose + missing,
    unfinished: false,
    mistyped: false,
  };
}
