import {getDistance, listSegments, type Point} from './camera';
import {getLitColour} from './lighting';
import type {Scene, Size} from './scene';
import {listSteps, type Markup} from './svg';

/** The two ends, or the two sides, of a symmetrical pitch. */
export const SIGNS = [-1, 1];

const SHADOW_DIRECTION = {x: -0.8, y: -0.6};

/** Returns a closed outline. */
export function traceRectangle([x1, y1]: Point, [x2, y2]: Point): Point[] {
  return [
    [x1, y1],
    [x2, y1],
    [x2, y2],
    [x1, y2],
    [x1, y1],
  ];
}

export function traceBoundary(
  {halfLength, halfWidth}: Size,
  margin = 0,
): Point[] {
  return traceRectangle(
    [-halfLength - margin, -halfWidth - margin],
    [halfLength + margin, halfWidth + margin],
  );
}

export function traceArc(
  [x, y]: Point,
  radius: number,
  fromDegrees = 0,
  toDegrees = 360,
): Point[] {
  return listSteps(fromDegrees, toDegrees, 6).map(degrees => [
    x + radius * Math.cos((degrees * Math.PI) / 180),
    y + radius * Math.sin((degrees * Math.PI) / 180),
  ]);
}

/** Paints a line `width` metres wide flat on the ground, so that it narrows with distance. */
export function drawMarking(
  {camera}: Scene,
  points: Point[],
  width: number,
  colour = '#f4faf0',
  opacity = 1,
): Markup {
  return listSegments(points).map(([from, to]) => {
    const scale = width / 2 / getDistance(from, to);
    const [dx, dy] = [(to[0] - from[0]) * scale, (to[1] - from[1]) * scale];
    return camera.drawPolygon(
      [
        [from[0] - dx - dy, from[1] - dy + dx],
        [to[0] + dx - dy, to[1] + dy + dx],
        [to[0] + dx + dy, to[1] + dy - dx],
        [from[0] - dx + dy, from[1] - dy - dx],
      ],
      colour,
      opacity,
    );
  });
}

/** Draws the shadow of a bar through `points`. */
export function drawShadow(
  scene: Scene,
  points: Point[],
  width: number,
): Markup {
  const {ambient, shadowLength} = scene.lighting;
  const shadowPoints = points.map(([x, y, z = 0]): Point => [
    x + z * shadowLength * SHADOW_DIRECTION.x,
    y + z * shadowLength * SHADOW_DIRECTION.y,
  ]);
  return drawMarking(scene, shadowPoints, width, ambient, 0.16);
}

export function drawSurface(
  {camera, lighting}: Scene,
  outline: Point[],
  colour: string,
): string {
  return camera.drawPolygon(outline, getLitColour(lighting, colour));
}

/** Draws grass mown in strong stripes across the pitch and faint ones along it. */
export function drawGrass(
  scene: Scene,
  size: Size,
  stripeWidth: number,
): Markup {
  const {camera, style} = scene;
  const {halfLength, halfWidth} = size;
  const listStripeStarts = (half: number): number[] =>
    listSteps(-half, half, 2 * stripeWidth).slice(0, -1);
  return [
    drawSurface(scene, traceBoundary(size), style.grass),
    listStripeStarts(halfLength).map(x =>
      camera.drawPolygon(
        traceRectangle([x, -halfWidth], [x + stripeWidth, halfWidth]),
        '#053b1e',
        0.16,
      ),
    ),
    listStripeStarts(halfWidth).map(y =>
      camera.drawPolygon(
        traceRectangle([-halfLength, y], [halfLength, y + stripeWidth]),
        '#eaffa0',
        0.045,
      ),
    ),
  ];
}
