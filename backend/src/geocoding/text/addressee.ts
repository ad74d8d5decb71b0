import { hasRole, type Token } from './tokens';

/** A person or a company. */
export function looksLikeAddressee(words: Token[]): boolean {
  return (
    words.some((word) => hasRole(word, 'company')) ||
    (words.length > 1 &&
      words.some((word) => hasRole(word, 'givenName', 'title')) &&
      !words.some((word) => hasRole(word, 'modifier')))
  );
}
