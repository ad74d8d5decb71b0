import { looksLikeAddressee } from './addressee';
import { postBoxIn, PHONE_NUMBER } from './readQuery';
import { hasRole, isNumeric, type Token, tokenize } from './tokens';

const CARE_OF = /^(c\/o|attn|z\. ?hd?)\b/i;

function isFlatWord([word, ...more]: Token[] = []): boolean {
  return (
    hasRole(word, 'unit') &&
    (word.key.length > 1 || word.key === 'm') &&
    more.length === 0 &&
    !/^(house|haus|st)$/.test(word.key) &&
    !hasRole(word, 'numberSign')
  );
}

function isFlatLabel(tokens: Token[] = []): boolean {
  return (
    tokens.length > 0 &&
    tokens.every((token) => token.text.length < (isNumeric(token) ? 5 : 2))
  );
}

/** Drops "Apt 4B", "#4" and "2nd floor", but never the only number: "Garden 4" may be a house. */
function withoutFlats(line: string, othersHaveHouse: boolean): string {
  const words = line.split(/\s+/);
  const tokens = words.map(tokenize);
  const dropped = new Set<number>();
  words.forEach((word, at) => {
    const isFloor =
      (tokens[at][0]?.kind === 'ordinal' || /^\d+[.e]$/.test(word)) &&
      isFlatWord(tokens[at + 1]) &&
      !hasRole(tokens[at + 1][0], 'trailingType');
    if (
      isFloor ||
      (isFlatWord(tokens[at]) &&
        isFlatLabel(tokens[at + 1]) &&
        !dropped.has(at))
    )
      dropped.add(at).add(at + 1);
    else if (word.startsWith('#') && at > 0 && !word.includes('-'))
      dropped.add(at);
  });
  const rest = words.filter((_, at) => !dropped.has(at)).join(' ');
  return /\d/.test(rest) || (othersHaveHouse && dropped.has(0)) ? rest : line;
}

function isHouseLine(line: string): boolean {
  return /\d/.test(line) && /\p{L}{3}/u.test(line);
}

/** The query without its addressee, flat, post box and phone, for a geocoder that wants every word to match. */
export function bareAddress(text: string): string {
  const lines = text
    .replace(PHONE_NUMBER, ',')
    .split(/[,;\n]/)
    .map((line) => line.trim())
    .filter(
      (line) =>
        line !== '' &&
        !CARE_OF.test(line) &&
        !/^#\w+$/.test(line) &&
        postBoxIn(tokenize(line))?.start !== 0
    )
    .map((line, at, all) =>
      withoutFlats(line, all.toSpliced(at, 1).some(isHouseLine))
    )
    .filter(Boolean);
  // A street's line is followed by the town's. With none, a company's name is the place itself.
  const house = lines.findIndex(
    (line) => isHouseLine(line) && /(?<!\d)\d{1,3}(?!\d)|^\d+ .* /.test(line)
  );
  const kept = lines.filter(
    (line, at) =>
      at >= house ||
      /\d/.test(line) ||
      !looksLikeAddressee(tokenize(line)) ||
      /^\d+\w?$/.test(lines[at + 1])
  );
  return kept.join(', ') || text;
}
