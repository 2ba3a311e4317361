import {
  drawElement,
  fillPath,
  listSteps,
  strokePath,
  WIDTH,
  type Markup,
} from './svg';

/** Metres from the centre of the pitch: `x` along it, `y` across it and `z` up. */
export type Point = [x: number, y: number, z?: number];

export interface Viewpoint {
  position: Required<Point>;
  target: Point;
  /** In pixels, like `horizonY`. */
  focalLength: number;
  horizonY: number;
}

/** Something that stands on the ground. Sprites are painted from the farthest to the nearest. */
export interface Sprite {
  anchor: Point;
  markup: Markup;
}

const NEAR_PLANE_METRES = 0.5;
const MIN_STROKE_PIXELS = 0.7;

export function interpolatePoint(
  [x1, y1, z1 = 0]: Point,
  [x2, y2, z2 = 0]: Point,
  amount: number,
): Point {
  return [
    x1 + (x2 - x1) * amount,
    y1 + (y2 - y1) * amount,
    z1 + (z2 - z1) * amount,
  ];
}

export function raisePoint([x, y]: Point, z: number): Point {
  return [x, y, z];
}

export function getDistance(
  [x1, y1, z1 = 0]: Point,
  [x2, y2, z2 = 0]: Point,
): number {
  return Math.hypot(x2 - x1, y2 - y1, z2 - z1);
}

export function listSegments(points: Point[]): [Point, Point][] {
  return points.slice(1).map((point, index) => [points[index] as Point, point]);
}

/** A level pinhole camera with a shifted lens, so that vertical lines stay vertical. */
export class Camera {
  readonly viewpoint: Viewpoint;
  private readonly heading: number;

  constructor(viewpoint: Viewpoint) {
    const {position, target} = viewpoint;
    this.viewpoint = viewpoint;
    this.heading = Math.atan2(target[1] - position[1], target[0] - position[0]);
  }

  getDepth([x, y]: Point): number {
    const [cameraX, cameraY] = this.viewpoint.position;
    return (
      (x - cameraX) * Math.cos(this.heading) +
      (y - cameraY) * Math.sin(this.heading)
    );
  }

  /** Returns the point on the ground `depth` metres ahead of the camera and `right` metres to its right. */
  getGroundPoint(depth: number, right: number): Point {
    const [cameraX, cameraY] = this.viewpoint.position;
    const [cos, sin] = [Math.cos(this.heading), Math.sin(this.heading)];
    return [
      cameraX + depth * cos + right * sin,
      cameraY + depth * sin - right * cos,
    ];
  }

  drawPolygon(points: Point[], fill: string, opacity = 1): string {
    const visiblePoints = listSegments([
      ...points,
      ...points.slice(0, 1),
    ]).flatMap(segment => this.clipSegment(segment));
    return fillPath(this.tracePath(visiblePoints), fill, opacity);
  }

  /** Draws a bar `diameter` metres thick through `points`. */
  drawTube(
    points: Point[],
    colour: string,
    diameter: number,
    opacity = 1,
  ): Markup {
    return listSegments(points).map(segment => {
      const [from, to] = this.clipSegment(segment);
      if (!from || !to) {
        return '';
      }
      const scale = Math.min(this.getScale(from), this.getScale(to));
      return strokePath(
        this.tracePath([from, to]),
        colour,
        Math.max(MIN_STROKE_PIXELS, diameter * scale),
        opacity,
      );
    });
  }

  /** Draws netting over a quadrilateral, with cords `meshSize` metres apart. */
  drawNet(
    [a, b, c, d]: [Point, Point, Point, Point],
    colour: string,
    meshSize: number,
    opacity: number,
  ): string {
    const traceCords = (
      first: [Point, Point],
      second: [Point, Point],
    ): string[] =>
      listSteps(0, 1, meshSize / getDistance(...first)).map(amount =>
        this.tracePath(
          this.clipSegment([
            interpolatePoint(...first, amount),
            interpolatePoint(...second, amount),
          ]),
        ),
      );
    const cords = [
      ...traceCords([a, b], [d, c]),
      ...traceCords([a, d], [b, c]),
    ];
    return strokePath(cords.join(''), colour, 1, opacity);
  }

  /** Stands a flat drawing at `anchor`, facing the camera. The drawing is in metres, with y up. */
  drawBillboard(anchor: Point, drawing: Markup, isMirrored = false): string {
    if (this.getDepth(anchor) < NEAR_PLANE_METRES) {
      return '';
    }
    const scale = this.getScale(anchor).toFixed(2);
    const transform = `translate(${this.projectPoint(anchor)}) scale(${isMirrored ? '-' : ''}${scale} -${scale})`;
    return drawElement('g', {transform}, drawing);
  }

  drawSprites(sprites: Sprite[]): Markup {
    return sprites
      .toSorted(
        (first, second) =>
          this.getDepth(second.anchor) - this.getDepth(first.anchor),
      )
      .map(sprite => sprite.markup);
  }

  /** Metres to the right of the camera's line of sight. */
  getRightOffset([x, y]: Point): number {
    const [cameraX, cameraY] = this.viewpoint.position;
    return (
      (x - cameraX) * Math.sin(this.heading) -
      (y - cameraY) * Math.cos(this.heading)
    );
  }

  /** Pixels per metre at `point`. */
  private getScale(point: Point): number {
    return this.viewpoint.focalLength / this.getDepth(point);
  }

  private projectPoint(point: Point): string {
    const {position, horizonY} = this.viewpoint;
    const scale = this.getScale(point);
    const x = WIDTH / 2 + this.getRightOffset(point) * scale;
    const y = horizonY + (position[2] - (point[2] ?? 0)) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  private tracePath(points: Point[]): string {
    return points
      .map((point, index) => `${index ? 'L' : 'M'}${this.projectPoint(point)}`)
      .join('');
  }

  /** Returns the part of a segment that is in front of the near plane. */
  private clipSegment([from, to]: [Point, Point]): Point[] {
    const fromGap = this.getDepth(from) - NEAR_PLANE_METRES;
    const toGap = this.getDepth(to) - NEAR_PLANE_METRES;
    if (fromGap < 0 && toGap < 0) {
      return [];
    }
    const crossing = interpolatePoint(from, to, fromGap / (fromGap - toGap));
    return [fromGap < 0 ? crossing : from, toGap < 0 ? crossing : to];
  }
}
