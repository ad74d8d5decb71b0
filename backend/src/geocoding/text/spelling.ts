import anyAscii from 'any-ascii';

/** Lower-case Latin letters and digits, whatever the script. */
export function plain(text: string): string {
  return anyAscii(text.toLowerCase())
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Makes a spelled-out accent (ue, oe, ae, aa) the same as a dropped one. */
export function keyOf(plainText: string): string {
  return plainText.replace(/a[ae]+|oe+|ue+/g, (letters) => letters[0]);
}

/** One letter added, lost, changed or swapped with the next. */
export function isOneEditApart(a: string, b: string): boolean {
  if (a.length < b.length) return isOneEditApart(b, a);
  if (a.length - b.length > 1 || a === b) return false;
  let at = 0;
  while (a[at] === b[at]) at += 1;
  if (a.length > b.length) return a.endsWith(b.slice(at));
  return (
    a.endsWith(b.slice(at + 1)) ||
    (a[at] === b[at + 1] && a[at + 1] === b[at] && a.endsWith(b.slice(at + 2)))
  );
}

/** Two words one edit apart always share one of these. */
export function withOneLetterLess(word: string): string[] {
  return [
    word,
    ...Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1)),
  ];
}
