const DEVANAGARI_BLOCK_START = 0x900;
const SCRIPT_BLOCK_SIZE = 0x80;

/** Each entry is a Latin spelling followed by the Devanagari letters and signs that it stands for. */
const LETTER_GROUPS =
  'k:कख g:गघ c:चछ j:जझ t:टठतथ d:डढदध n:ङञणनंँ p:पफ b:बभ m:म y:य r:र l:लळ v:व s:शषस h:ह ' +
  'a:अआा i:इईिी u:उऊुू ri:ऋृ e:एऎेॆॅ ai:ऐै o:ओऒऑोॊॉ au:औौ';

const LATIN_BY_LETTER = new Map(
  LETTER_GROUPS.split(' ').flatMap(group => {
    const [latin = '', letters = ''] = group.split(':');
    return [...letters].map(letter => [letter, latin] as const);
  }),
);

/** Unicode lays out the scripts from Bengali to Malayalam in the same order as Devanagari. */
function convertToDevanagari(text: string): string {
  return text.replace(/[\u0980-\u0d7f]/g, letter =>
    String.fromCharCode(
      DEVANAGARI_BLOCK_START + (letter.charCodeAt(0) % SCRIPT_BLOCK_SIZE),
    ),
  );
}

/** Spells Indian scripts in Latin letters, closely enough for fuzzy matching. Other text is kept. */
export function transliterateText(text: string): string {
  return (
    convertToDevanagari(text)
      .normalize('NFD')
      .replaceAll('\u093c', '')
      // A consonant carries the vowel "a" unless a vowel sign, a virama or the word's end follows.
      .replace(/[क-ह](?=[\u0901\u0902]|[अ-ह])/g, '$&a')
      // An anusvara is "m" before a labial and "n" elsewhere.
      .replace(/\u0902(?=[प-म])/g, 'm')
      .replace(/[\u0900-\u097f]/g, letter => LATIN_BY_LETTER.get(letter) ?? '')
  );
}
