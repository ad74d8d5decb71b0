import type { Query, Span } from './nameMatch';
import { hasRole, relinked, type Token, tokenize } from './tokens';

export const PHONE_NUMBER =
  /(?:\+|\b(?:tel|phone|mob|cell)[a-z]*[.:]* ?\+?)\(?\d[\d ()./-]{6,}\d|\(?\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b/gi;

const DOOR_CODE =
  /\b(?:(?:gate|door|entry|access|buzzer) ?code|digicode|buzzer|t(?:ü|ue)rcode|portkod|ovikoodi)[ :#]*[a-z]?\d[\da-z]*[#*]?/gi;

/** "1204 - 224 Tern Street". Elsewhere in a query such a dash is a comma. */
const SPACED_DASH = /^(\s*\d{1,4}) \p{Pd} (?=\d)/u;

/** "PO Box 44", "CS 91704", "Postfach 10 20 30". */
export function postBoxIn(tokens: Token[]): Span | null {
  for (const [start, { runs }] of tokens.entries()) {
    let at = start + 1 + runs.findLastIndex((run) => run.roles.has('postBox'));
    if (at === start) continue;
    if (hasRole(tokens[at], 'numberSign')) at += 1;
    if (tokens[at]?.kind !== 'number' || tokens[at].gap === ',') continue;
    let end = at + 1;
    while (/^\d{2,3}$/.test(tokens[end]?.text ?? '') && tokens[end].gap !== ',')
      end += 1;
    // In "Box 12 40 Main Street" the last number is the house's.
    const runsIntoName =
      tokens[end]?.kind === 'letters' && tokens[end].gap !== ',';
    return { start, end: runsIntoName ? at + 1 : end };
  }
  return null;
}

/** The text's tokens, less the phone number, the door code and the post box, which say nothing of the door. */
export function readQuery(text: string, open: boolean): Query {
  const tokens = tokenize(
    text
      .replace(PHONE_NUMBER, ',')
      .replace(DOOR_CODE, ',')
      .replace(SPACED_DASH, '$1-')
  );
  const box = postBoxIn(tokens);
  if (!box)
    return {
      tokens,
      open,
      isBusinessMail: tokens.some(({ key }) => key === 'cedex'),
    };
  const rest = tokens
    .slice(box.end)
    .map((token, at): Token => (at === 0 ? { ...token, gap: ',' } : token));
  return {
    tokens: relinked([...tokens.slice(0, box.start), ...rest]),
    open,
    isBusinessMail: true,
  };
}
