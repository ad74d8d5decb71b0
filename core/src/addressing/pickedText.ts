import { addressKey } from './corrections';
import { isOneEditApart } from './spelling';

const WORD = /#?[^\s,;#]+/g;

/** "Rd" and "Roa" are both in "Road". */
function isShortFor(typed: string, word: string): boolean {
  let at = 0;
  for (const letter of word) if (letter === typed[at]) at += 1;
  return typed[0] === word[0] && at === typed.length;
}

function keysOf(text: string): string[] {
  return addressKey(text).split(/[ /-]/).filter(Boolean);
}

/** A number must be whole, but for a postcode that is half typed. */
function standsFor(typed: string, word: string, isLast: boolean): boolean {
  if (/\d/.test(typed))
    return (
      typed === word || (isLast && typed.length > 2 && word.startsWith(typed))
    );
  return (
    isShortFor(typed, word) ||
    (typed.length > 3 &&
      [word, word.slice(0, isLast ? typed.length : undefined)].some((meant) =>
        isOneEditApart(typed, meant)
      ))
  );
}

interface Stretch {
  from: number;
  to: number;
}

/** The stretches of the typed text that the suggestion does not hold. Each of its words serves once. */
function extrasIn(typed: string, suggested: string): Stretch[] {
  let unused = keysOf(suggested);
  const extras: Stretch[] = [];
  for (const { 0: word, index: from } of typed.matchAll(WORD)) {
    const to = from + word.length;
    const last = extras.at(-1);
    const gap = last ? typed.slice(last.to, from) : word;
    const left = [...unused];
    // The letter of "Apt C" is short for nothing.
    const isLabel = word[0] === '#' || (gap.trim() === '' && /^\D$/.test(word));
    const isHeld =
      !isLabel &&
      keysOf(word).every((key) => {
        const at = left.includes(key)
          ? left.indexOf(key)
          : left.findIndex((other) =>
              standsFor(key, other, to === typed.length)
            );
        return at >= 0 && left.splice(at, 1);
      });
    if (isHeld) unused = left;
    else if (last && keysOf(gap).length === 0) last.to = to;
    else extras.push({ from, to });
  }
  return extras;
}

/**
 * The suggestion, with the flat, name or note that was typed beside the address. Where the typed
 * house number is not the suggestion's, it takes that one's place: the driver needs the real one.
 */
export function textAfterPick(text: string, suggested: string): string {
  const typed = text.trim();
  const extras = extrasIn(typed, suggested);
  if (extras[0]?.from === 0 && extras[0].to === typed.length) return suggested;
  const [street, ...town] = suggested.split(', ');
  const ahead: string[] = [];
  const behind: string[] = [];
  let house = street;
  const ownNumber = /^\d\S*(?= )|\d\S*$/.exec(street)?.[0];
  let hasNumber =
    ownNumber !== undefined &&
    keysOf(withoutExtras(typed, extras)).includes(keysOf(ownNumber)[0]);
  for (const { from, to } of extras) {
    let extra = typed.slice(from, to);
    const number = (from === 0 ? /#?\d[^\s,]*$/ : /^\d[^\s,]*/).exec(extra);
    if (number && !hasNumber && !typed.slice(0, from).includes(',')) {
      hasNumber = true;
      house = ownNumber
        ? street.replace(ownNumber, () => number[0])
        : from === 0
          ? `${number[0]} ${street}`
          : `${street} ${number[0]}`;
      extra =
        extra.slice(0, number.index) +
        extra.slice(number.index + number[0].length);
    }
    (from === 0 ? ahead : behind).push(extra.replace(/^[\s,]+|[\s,]+$/g, ''));
  }
  return [...ahead, house, ...behind, ...town].filter(Boolean).join(', ');
}

function withoutExtras(typed: string, extras: Stretch[]): string {
  return extras.reduceRight(
    (rest, { from, to }) => rest.slice(0, from) + rest.slice(to),
    typed
  );
}
