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
