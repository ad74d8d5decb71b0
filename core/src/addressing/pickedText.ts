import { addressKey } from './corrections';

/** "Rd" and "Roa" are both in "Road", but a number must be whole. */
function isShortFor(typed: string, word: string): boolean {
  if (/\d/.test(typed)) return typed === word;
  let at = 0;
  for (const letter of word) if (letter === typed[at]) at += 1;
  return typed[0] === word[0] && at === typed.length;
}

/** A picked suggestion completes the text, unless that would lose a flat, a number or a name. */
export function textAfterPick(typed: string, suggested: string): string {
  const wordsOf = (text: string): string[] => addressKey(text).split(/[ -]/);
  const known = wordsOf(suggested);
  const losesNothing = wordsOf(typed).every(
    (word, at, all) =>
      known.some((other) => isShortFor(word, other)) ||
      // A postcode may be half typed.
      (at === all.length - 1 &&
        word.length > 2 &&
        known.some((other) => other.startsWith(word)))
  );
  return losesNothing ? suggested : typed;
}
