import type {Interval} from '../../../../../domain/rules/time';

export const ROW_HEIGHT = 52;
export const TIME_AXIS_WIDTH = 60;
/** The space on each side of a cell. */
export const CELL_MARGIN = 2;

const MIN_COLUMN_WIDTH = 100;
/** The visible part of the first column that does not fit, which shows that the grid scrolls. */
const PARTIAL_COLUMN_FRACTION = 0.3;

export function getColumnWidth(
  availableWidth: number,
  pitchCount: number,
): number {
  const fittingCount = Math.floor(availableWidth / MIN_COLUMN_WIDTH);
  return (
    availableWidth /
    (pitchCount <= fittingCount
      ? pitchCount
      : fittingCount + PARTIAL_COLUMN_FRACTION)
  );
}

/** The distance of `instant` from the top of the grid, clamped to the grid. */
export function getGridOffset(rows: Interval[], instant: number): number {
  const elapsedRowCount = rows.reduce(
    (total, {start, end}) =>
      total + Math.min(1, Math.max(0, (instant - start) / (end - start))),
    0,
  );
  return elapsedRowCount * ROW_HEIGHT;
}

/** The inverse of `getGridOffset`. Rows are contiguous and of equal length. */
export function getInstantAtOffset(
  [firstRow]: Interval[],
  offset: number,
): number {
  return firstRow
    ? firstRow.start + (offset / ROW_HEIGHT) * (firstRow.end - firstRow.start)
    : 0;
}

export function getCellFrame(
  rows: Interval[],
  {start, end}: Interval,
): {top: number; height: number} {
  const top = getGridOffset(rows, start) + CELL_MARGIN;
  return {top, height: getGridOffset(rows, end) - CELL_MARGIN - top};
}
