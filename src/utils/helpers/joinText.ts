/** A falsy part is omitted. */
type TextPart = string | false | null | undefined;

/** `North · Football · Weekly` */
export function joinDetails(parts: TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinLines(parts: TextPart[]): string {
  return parts.filter(Boolean).join('\n');
}
