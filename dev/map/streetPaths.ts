import type {Point} from './projection';

export const CELL_SIZE = 200;
/** The furthest that `warpPoint` moves a point, plus half of the widest stroke. */
export const CELL_MARGIN = 56;

const SAMPLES_PER_CELL = 14;
const LAKE_VERTEX_COUNT = 40;
const LAKE_PROBABILITY = 0.14;
const PARK_PROBABILITY = 0.06;

export interface Cell {
  column: number;
  row: number;
}

/** SVG path data, in pixels from the cell's top left corner. */
interface CellPaths {
  mainRoads: string;
  streets: string;
  parks: string;
  lake: string;
}

/** A deterministic value from 0 to 1. */
function hashCell({column, row}: Cell, salt: number): number {
  return (
    Math.abs(
      Math.sin(column * 12.9898 + row * 78.233 + salt * 37.719) * 43758.5453,
    ) % 1
  );
}

/** Bends the square grid. The offset depends on the world position only, so adjacent cells join. */
function warpPoint({column, row}: Cell, point: Point): Point {
  const x = column + point.x;
  const y = row + point.y;
  return {
    x:
      CELL_SIZE *
      (point.x +
        0.2 * Math.sin(y * 1.3 + x * 0.9) +
        0.04 * Math.sin(y * 3.7 - x * 2.3)),
    y:
      CELL_SIZE *
      (point.y +
        0.2 * Math.sin(x * 1.1 - y * 1.2) +
        0.04 * Math.sin(x * 4.1 + y * 1.9)),
  };
}

function listFractions(stepCount: number): number[] {
  return Array.from({length: stepCount + 1}, (_, index) => index / stepCount);
}

function sampleLine(from: Point, to: Point): Point[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return listFractions(Math.ceil(length * SAMPLES_PER_CELL)).map(fraction => ({
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  }));
}

function sampleRectangle(
  left: number,
  top: number,
  right: number,
  bottom: number,
): Point[] {
  return [
    ...sampleLine({x: left, y: top}, {x: right, y: top}),
    ...sampleLine({x: right, y: top}, {x: right, y: bottom}),
    ...sampleLine({x: right, y: bottom}, {x: left, y: bottom}),
    ...sampleLine({x: left, y: bottom}, {x: left, y: top}),
  ];
}

function sampleLake(phase: number): Point[] {
  return listFractions(LAKE_VERTEX_COUNT).map(fraction => {
    const angle = fraction * 2 * Math.PI;
    const radius =
      0.2 +
      0.05 * Math.sin(2 * angle + phase) +
      0.03 * Math.sin(3 * angle - phase);
    return {
      x: 0.5 + radius * Math.cos(angle),
      y: 0.5 + radius * Math.sin(angle),
    };
  });
}

/** Splits a rectangle along its longer side until the parts are the size of city blocks. */
function splitIntoBlocks(
  cell: Cell,
  [left, top, right, bottom]: [number, number, number, number],
  salt: number,
): Point[][] {
  const width = right - left;
  const height = bottom - top;
  if (width * height < 0.015 + 0.09 * hashCell(cell, -salt) ** 2) {
    return [sampleRectangle(left, top, right, bottom)];
  }
  const fraction = 0.35 + 0.3 * hashCell(cell, salt);
  const x = left + width * fraction;
  const y = top + height * fraction;
  const isWide = width > height;
  return [
    ...splitIntoBlocks(
      cell,
      isWide ? [left, top, x, bottom] : [left, top, right, y],
      2 * salt,
    ),
    ...splitIntoBlocks(
      cell,
      isWide ? [x, top, right, bottom] : [left, y, right, bottom],
      2 * salt + 1,
    ),
  ];
}

export function buildCellPaths(cell: Cell): CellPaths {
  const toPathData = (points: Point[]): string =>
    `M${points
      .map(point => warpPoint(cell, point))
      .map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}Z`;
  const blocks = splitIntoBlocks(cell, [0, 0, 1, 1], 1).map(toPathData);
  const lakeHash = hashCell(cell, 0);
  return {
    mainRoads: toPathData(sampleRectangle(0, 0, 1, 1)),
    streets: blocks.join(''),
    parks: blocks
      .filter((_, index) => hashCell(cell, index + 0.5) < PARK_PROBABILITY)
      .join(''),
    lake:
      lakeHash < LAKE_PROBABILITY ? toPathData(sampleLake(lakeHash * 100)) : '',
  };
}
