/** Control characters, line separators and bidirectional overrides. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/** Keeps users' text from moving the cursor, reordering a row or forging a new one. */
export function sanitiseLine(line: string): string {
  return line.replace(UNSAFE_CHARACTERS, ' ');
}

/** Aligns `rows` in columns, with their keys as the header. */
export function formatTable(
  rows: Record<string, string | number>[],
  emptyMessage: string,
): string[] {
  const [firstRow] = rows;
  if (!firstRow) {
    return [emptyMessage];
  }
  const header = Object.keys(firstRow);
  const lines = [header, ...rows.map(row => Object.values(row).map(String))];
  const widths = header.map((_, index) =>
    lines.reduce(
      (width, cells) => Math.max(width, cells[index]?.length ?? 0),
      0,
    ),
  );
  return lines.map(cells =>
    cells
      .map((cell, index) => cell.padEnd(widths[index] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}
