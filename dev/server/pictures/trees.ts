import type {Sprite} from './camera';
import {getUnlitColour} from './lighting';
import type {Scene, Size} from './scene';
import {
  drawCircle,
  fillPath,
  listSteps,
  mixColours,
  strokePath,
  WIDTH,
  type Markup,
} from './svg';

const LEAF_COLOURS = ['#2b7d4a', '#37904c', '#1f6f4c', '#4c9a45'];
const CLEARANCE_METRES = 5;
const CROWN_LOBES = [
  [-0.3, 0.5, 0.22],
  [0.3, 0.52, 0.23],
  [0, 0.48, 0.24],
  [0.14, 0.74, 0.24],
  [-0.13, 0.75, 0.22],
] as const;
const FROND_ANGLES = [-0.45, 0.1, 0.6, 1.15, 1.9, 2.5, 3.05, 3.6];

function drawBroadleaf(
  {lighting, random}: Scene,
  leaf: string,
  bark: string,
): Markup {
  const height = random.nextFloat(4.2, 7);
  const highlight = mixColours(leaf, '#e4f58a', 0.2 * (1 - lighting.darkness));
  return [
    strokePath(`M0 0V${height * 0.5}`, bark, 0.36),
    CROWN_LOBES.map(([x, y, radius]) =>
      drawCircle(x * height, y * height, radius * height, leaf),
    ),
    CROWN_LOBES.filter(() => random.nextBoolean(0.7)).map(([x, y, radius]) =>
      drawCircle(
        (x - 0.04) * height,
        (y + 0.05) * height,
        radius * height * 0.68,
        highlight,
      ),
    ),
  ];
}

function drawPalm({random}: Scene, leaf: string, bark: string): Markup {
  const height = random.nextFloat(7, 11);
  const lean = random.nextFloat(-1.6, 1.6);
  const fronds = FROND_ANGLES.map(angle => {
    const length = random.nextFloat(2.5, 3.2);
    const [x, y] = [length * Math.cos(angle), length * Math.sin(angle) - 0.7];
    return `M${lean} ${height}q${x * 0.5} ${y * 0.5 + 1.5} ${x} ${y}q${-x * 0.45} ${0.3 - y * 0.5} ${-x} ${-y}`;
  });
  return [
    strokePath(`M0 0Q0 ${height * 0.6} ${lean} ${height}`, bark, 0.28),
    fronds.map(frond => fillPath(frond, leaf)),
  ];
}

/** Draws rows of trees behind a playing area of `size`, hazier with distance. */
export function drawTrees(
  scene: Scene,
  {halfLength, halfWidth}: Size,
): Sprite[] {
  const {camera, lighting, random, style} = scene;
  const centreDepth = Math.max(camera.getDepth([0, 0]), 12);
  return [0.6, 1.1, 1.7, 2.6, 4].flatMap((row, rowIndex) => {
    const depth = centreDepth + row * halfLength;
    const halfSpan = (depth * WIDTH) / 2 / camera.viewpoint.focalLength;
    const tintColour = (colour: string): string =>
      mixColours(
        getUnlitColour(lighting, colour),
        lighting.silhouette,
        rowIndex * 0.11,
      );
    return listSteps(-halfSpan, halfSpan, 5.5)
      .filter(() => random.nextBoolean(0.35 + rowIndex * 0.15))
      .map(right =>
        camera.getGroundPoint(
          depth + random.nextFloat(-3, 3),
          right + random.nextFloat(-2, 2),
        ),
      )
      .filter(
        ([x, y]) =>
          Math.abs(x) > halfLength + CLEARANCE_METRES ||
          Math.abs(y) > halfWidth + CLEARANCE_METRES,
      )
      .map(anchor => {
        const drawTree =
          style.hasPalms && random.nextBoolean(0.7 - rowIndex * 0.15)
            ? drawPalm
            : drawBroadleaf;
        const tree = drawTree(
          scene,
          tintColour(random.pickItem(LEAF_COLOURS)),
          tintColour('#5d4a3a'),
        );
        return {anchor, markup: camera.drawBillboard(anchor, tree)};
      });
  });
}
