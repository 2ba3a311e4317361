import {createSearchKey, splitWords} from './searchKey';

const MAX_PHRASE_WORDS = 4;
const STREET_WORDS = new Set(
  'road rd marg highway expressway bypass street st lane'.split(' '),
);
const ADDRESS_WORDS = new Set([
  ...STREET_WORDS,
  ...'no plot flat floor block sector phase stage main cross layout colony nagar'.split(
    ' ',
  ),
  ...'near opp opposite behind next to the of in east west north south india'.split(
    ' ',
  ),
]);

/** Consecutive words of a query that may name a place. `start` and `end` are word indexes. */
export interface Phrase {
  letters: string;
  key: string;
  start: number;
  end: number;
  isWholeQuery: boolean;
  /** The user may still be typing this phrase, or may have shortened it. */
  isPossiblePrefix: boolean;
  /** A street is often named after another place, as Mysore Road is in Bengaluru. */
  isStreetName: boolean;
}

export function listPhrases(query: string): Phrase[] {
  const words = splitWords(query);
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start++) {
    const maxEnd = Math.min(start + MAX_PHRASE_WORDS, words.length);
    for (let end = start + 1; end <= maxEnd; end++) {
      const phraseWords = words.slice(start, end);
      const isWholeQuery = phraseWords.length === words.length;
      if (isWholeQuery || phraseWords.some(word => !ADDRESS_WORDS.has(word))) {
        phrases.push({
          letters: phraseWords.join(''),
          key: createSearchKey(phraseWords),
          start,
          end,
          isWholeQuery,
          isPossiblePrefix: end === words.length || words.length === 2,
          isStreetName: STREET_WORDS.has(words[end] ?? ''),
        });
      }
    }
  }
  return phrases;
}
