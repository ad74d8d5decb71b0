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

/** Two words one edit apart always share one of these. */
export function withOneLetterLess(word: string): string[] {
  return [
    word,
    ...Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1)),
  ];
}
