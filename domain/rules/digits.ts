// The Unicode blocks from Devanagari to Malayalam are 128 code points long, with zero at offset 0x66.
const INDIC_DIGIT_PATTERN = /(?=\p{Nd})[\u0900-\u0d7f]/gu;
const BLOCK_SIZE = 0x80;
const ZERO_OFFSET = 0x66;

/** Replaces digits typed on an Indian-language keyboard with ASCII digits. */
export function toAsciiDigits(text: string): string {
  return text.replace(INDIC_DIGIT_PATTERN, digit =>
    String((digit.charCodeAt(0) % BLOCK_SIZE) - ZERO_OFFSET),
  );
}
