import SearchableMap from 'minisearch/SearchableMap';
import type {Phrase} from './phrases';
import {createNameKey, splitWords} from './searchKey';

const EXACT_QUALITY = 1;
const PREFIX_QUALITY = 0.7;
const PARTIAL_QUALITY = 0.5;
const QUALITY_PER_EDIT = 0.6;
const ALIAS_FACTOR = 0.9;
const STREET_NAME_FACTOR = 0.5;
const SCORE_PER_LETTER = 0.1;
const MIN_PREFIX_LENGTH = 3;
const MIN_INFIX_LENGTH = 4;

interface NamedItem {
  name: string;
  aliases: string[];
}

interface Entry<Item> {
  item: Item;
  isAlias: boolean;
}

export interface Match {
  phrase: Phrase;
  score: number;
  isExact: boolean;
}

/** Returns the best match among `phrases` for each item that has one. */
type NameMatcher<Item> = (phrases: Phrase[]) => Map<Item, Match>;

/** A word inside an address gets fewer edits than a whole query, as most such words name no place. */
function getMaxEditDistance(
  {key, start, end, isWholeQuery}: Phrase,
  isKnownName: boolean,
): number {
  if (isWholeQuery) {
    // A known name can still be a typo for a larger place, as Kanur is for Kanpur.
    return Math.min(isKnownName ? 1 : 2, Math.floor(key.length / 3));
  }
  const wordCount = end - start;
  return isKnownName || wordCount > 2
    ? 0
    : Math.min(2, Math.floor(key.length / 5));
}

function isPartOfName({letters}: Phrase, nameLetters: string): boolean {
  return letters.length < MIN_INFIX_LENGTH
    ? nameLetters.startsWith(letters)
    : nameLetters.includes(letters);
}

export function createNameMatcher<Item extends NamedItem>(
  items: Item[],
): NameMatcher<Item> {
  const entriesByKey = new SearchableMap<Entry<Item>[]>();
  const names: {letters: string; key: string}[] = [];
  for (const item of items) {
    const nameKey = createNameKey(item.name);
    names.push({letters: splitWords(item.name).join(''), key: nameKey});
    for (const key of new Set([nameKey, ...item.aliases.map(createNameKey)])) {
      entriesByKey.fetch(key, () => []).push({item, isAlias: key !== nameKey});
    }
  }

  function* findKeys(phrase: Phrase): Iterable<[key: string, quality: number]> {
    yield [phrase.key, EXACT_QUALITY];
    if (phrase.isPossiblePrefix && phrase.letters.length >= MIN_PREFIX_LENGTH) {
      for (const key of entriesByKey.atPrefix(phrase.key).keys()) {
        yield [key, PREFIX_QUALITY];
      }
    }
    if (phrase.isWholeQuery) {
      for (const {key} of names.filter(({letters}) =>
        isPartOfName(phrase, letters),
      )) {
        yield [key, PARTIAL_QUALITY];
      }
    }
    const maxEditDistance = getMaxEditDistance(
      phrase,
      entriesByKey.has(phrase.key),
    );
    if (maxEditDistance > 0) {
      const results = entriesByKey.fuzzyGet(phrase.key, maxEditDistance);
      for (const [key, [, editDistance]] of results) {
        yield [key, QUALITY_PER_EDIT ** editDistance];
      }
    }
  }

  return phrases => {
    const matches = new Map<Item, Match>();
    for (const phrase of phrases) {
      const phraseScore =
        (1 + SCORE_PER_LETTER * phrase.key.length) *
        (phrase.isStreetName ? STREET_NAME_FACTOR : 1);
      for (const [key, quality] of findKeys(phrase)) {
        for (const {item, isAlias} of entriesByKey.get(key) ?? []) {
          const score = phraseScore * quality * (isAlias ? ALIAS_FACTOR : 1);
          if (score > (matches.get(item)?.score ?? 0)) {
            matches.set(item, {phrase, score, isExact: key === phrase.key});
          }
        }
      }
    }
    return matches;
  };
}
