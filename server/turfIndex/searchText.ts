import {toAsciiDigits} from '../../domain/rules/digits';

// Latin accents, the Devanagari nukta, joiners and apostrophes, all of which people often omit.
const IGNORED_PATTERN = /[\u0300-\u036f]|\u093c|\p{Cf}|['’]/gu;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const CHANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';

/** Splits `text` into terms at spaces, and each term into words at punctuation. */
function splitTerms(text: string): string[][] {
  return toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replaceAll(CHANDRABINDU, ANUSVARA)
    .split(/\s+/)
    .map(term => term.match(WORD_PATTERN) ?? [])
    .filter(words => words.length > 0);
}

/** The words of `text`, each after a space. `Kick-Off` gives `kick`, `off` and `kickoff`. */
export function buildSearchText(text: string): string {
  const words = splitTerms(text).flatMap(term => [...term, term.join('')]);
  return ['', ...new Set(words)].join(' ');
}

/** Prefixes that a search text has whenever it matches `query`. */
export function listRequiredPrefixes(query: string): string[] {
  return splitTerms(query).map(words => words[0]!);
}

/** Returns a test of whether each word of `query` is a prefix of some word of a search text. */
export function createTextMatcher(
  query: string,
): (searchText: string) => boolean {
  const terms = splitTerms(query).map(words => ({
    joinedPrefix: ` ${words.join('')}`,
    prefixes: words.map(word => ` ${word}`),
  }));
  return searchText =>
    terms.every(
      ({joinedPrefix, prefixes}) =>
        searchText.includes(joinedPrefix) ||
        (prefixes.length > 1 &&
          prefixes.every(prefix => searchText.includes(prefix))),
    );
}
