/** A number as typed, with a decimal point or comma. NaN for anything else, an empty text included. */
export function typedNumber(text: string): number {
  const plain = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
