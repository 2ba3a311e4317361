import {transliterateText} from './transliteration';

/** Splits `text` into lower-case Latin words. House numbers and PIN codes are dropped. */
export function splitWords(text: string): string[] {
  return (
    transliterateText(text)
      .toLowerCase()
      .replace(/\p{M}|\p{Cf}|['’]/gu, '')
      .replace(/\d(st|nd|rd|th)\b/g, ' ')
      .match(/[a-z]+/g) ?? []
  );
}

/** Joins `words` and folds the spellings that vary in Indian place names, as in Sholapur and Solapur. */
export function createSearchKey(words: string[]): string {
  return words
    .join('')
    .replace(/(?<=.)h/g, '')
    .replace(/ee|y/g, 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replaceAll('z', 'j')
    .replaceAll('f', 'p')
    .replace(/(.)\1+/g, '$1');
}

export function createNameKey(name: string): string {
  return createSearchKey(splitWords(name));
}
