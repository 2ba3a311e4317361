import {
  getDistance,
  interpolatePoint,
  listSegments,
  raisePoint,
  type Point,
  type Sprite,
} from './camera';
import {drawShadow, drawSurface, SIGNS, traceBoundary} from './ground';
import {getLitColour, getUnlitColour} from './lighting';
import type {Layers, Scene, Size} from './scene';
import {
  drawCircle,
  drawElement,
  drawRect,
  fillPath,
  listSteps,
  strokePath,
  type Markup,
} from './svg';
import {drawTrees} from './trees';

const POST_SPACING = 4;
const BOARD_HEIGHT = 0.9;
const STEEL = '#33454e';

export function traceWall(
  from: Point,
  to: Point,
  bottom: number,
  top: number,
): [Point, Point, Point, Point] {
  return [
    raisePoint(from, bottom),
    raisePoint(to, bottom),
    raisePoint(to, top),
    raisePoint(from, top),
  ];
}

/** Draws a perimeter board with slanted stripes. Odd and even boards swap colours. */
export function drawBoard(
  scene: Scene,
  from: Point,
  to: Point,
  index: number,
): Markup {
  const {accent} = scene.style;
  const [background, stripe] =
    index % 2 ? [accent, '#17262b'] : ['#17262b', accent];
  const getPoint = (amount: number, z: number): Point =>
    raisePoint(interpolatePoint(from, to, amount), z);
  return [
    drawSurface(scene, traceWall(from, to, 0, BOARD_HEIGHT), background),
    [0.33, 0.45, 0.57].map(start =>
      drawSurface(
        scene,
        [
          getPoint(start, 0.24),
          getPoint(start + 0.06, 0.24),
          getPoint(start + 0.12, 0.66),
          getPoint(start + 0.06, 0.66),
        ],
        stripe,
      ),
    ),
  ];
}

export function drawFloodlight(
  scene: Scene,
  anchor: Point,
  height: number,
): Sprite {
  const {camera, lighting} = scene;
  const isOn = lighting.timeOfDay !== 'day';
  // The mast is drawn 10 units tall and scaled to `height`. Its beam leans towards the centre spot.
  const scale = height / 10;
  const lean =
    ((camera.getRightOffset([0, 0]) - camera.getRightOffset(anchor)) * 0.45) /
    scale;
  const mast = [
    isOn
      ? [7.5, 5.5, 3.5].map(spread =>
          fillPath(
            `M-.8 10H.8L${lean + spread} -2.5H${lean - spread}z`,
            'url(#beam)',
            lighting.darkness * 0.3,
          ),
        )
      : '',
    fillPath('M-.13 0H.13L.07 10H-.07z', getLitColour(lighting, '#71848e')),
    drawRect([-0.95, 9.5, 1.9, 1], getUnlitColour(lighting, STEEL)),
    isOn ? drawCircle(0, 10, 5, 'url(#glow)') : '',
    [-0.66, -0.22, 0.22, 0.66].map(x =>
      [9.77, 10.23].map(y =>
        drawCircle(x, y, 0.18, isOn ? '#ffffff' : '#dfe9ee'),
      ),
    ),
    isOn ? strokePath('M-2.6 10H2.6', '#ffffff', 0.05, 0.35) : '',
  ];
  return {
    anchor,
    markup: [
      isOn ? '' : drawShadow(scene, [anchor, raisePoint(anchor, height)], 0.2),
      camera.drawBillboard(
        anchor,
        drawElement('g', {transform: `scale(${scale})`}, mast),
      ),
    ],
  };
}

function drawFence(
  scene: Scene,
  [start, end]: [Point, Point],
  height: number,
): Markup {
  const {camera, lighting} = scene;
  const steel =
    lighting.timeOfDay === 'night' ? '#4f6675' : getLitColour(lighting, STEEL);
  const posts = listSteps(0, 1, POST_SPACING / getDistance(start, end)).map(
    amount => interpolatePoint(start, end, amount),
  );
  const netting = traceWall(start, end, BOARD_HEIGHT, height);
  return [
    camera.drawPolygon(netting, lighting.ambient, 0.07),
    camera.drawNet(
      netting,
      lighting.timeOfDay === 'night' ? '#b5cfdc' : steel,
      0.4,
      0.17,
    ),
    listSegments(posts).map(([from, to], index) => [
      drawBoard(scene, from, to, index),
      camera.drawTube(
        [from, raisePoint(from, height), raisePoint(to, height), to],
        steel,
        0.075,
      ),
    ]),
  ];
}

/** Draws a netted, floodlit cage of `size` around `floor`, leaving out what would block the view. */
export function drawCage(
  scene: Scene,
  size: Size,
  height: number,
  floor: Markup,
): Layers {
  const {camera, lighting} = scene;
  const [cameraX, cameraY] = camera.viewpoint.position;
  const isFarSide = ([from, to]: [Point, Point]): boolean =>
    from[0] === to[0] ? cameraX / from[0] < 1 : cameraY / from[1] < 1;
  const sides = listSegments(traceBoundary(size));
  const masts = SIGNS.flatMap(side =>
    [-1, 0, 1].map((position): Point => [
      position * size.halfLength,
      side * size.halfWidth,
    ]),
  ).filter(
    mast => camera.getDepth(mast) > Math.max(8, camera.getDepth([0, 0]) - 6),
  );
  const trees = drawTrees(scene, size);
  return {
    surfaces: [
      camera.drawPolygon(
        traceBoundary(size, 2),
        getUnlitColour(lighting, '#b9b8a6'),
      ),
      camera.drawSprites(trees),
      floor,
      sides.filter(isFarSide).map(side => drawFence(scene, side, height)),
    ],
    sprites: masts.map(mast => drawFloodlight(scene, mast, height + 3.6)),
  };
}
