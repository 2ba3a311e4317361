import type {Bounds, Coordinates} from '../../domain/rules/geo';
import {MIN_ZOOM} from '../../src/platform/maps/mapStyle';

const MAX_ZOOM = 18;
/** The world's width at zoom 0. Mapbox uses the same value, so zoom levels match. */
const TILE_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are Web Mercator coordinates from 0 to 1. */
export interface Camera extends Point {
  zoom: number;
}

export interface Viewport extends Camera {
  width: number;
  height: number;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function toMercator({lat, lng}: Coordinates): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function toScreenPoint(viewport: Viewport, mercator: Point): Point {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (mercator.x - viewport.x) * worldSize + viewport.width / 2,
    y: (mercator.y - viewport.y) * worldSize + viewport.height / 2,
  };
}

export function getCoordinatesAt(
  viewport: Viewport,
  point: Point,
): Coordinates {
  const {x, y} = panCamera(viewport, getOffsetToCenter(viewport, point));
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

export function getBounds(viewport: Viewport, margin = 0): Bounds {
  const northWest = getCoordinatesAt(viewport, {x: -margin, y: -margin});
  const southEast = getCoordinatesAt(viewport, {
    x: viewport.width + margin,
    y: viewport.height + margin,
  });
  return {
    north: northWest.lat,
    west: northWest.lng,
    south: southEast.lat,
    east: southEast.lng,
  };
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function getOffsetToCenter(viewport: Viewport, point: Point): Point {
  return {x: viewport.width / 2 - point.x, y: viewport.height / 2 - point.y};
}

/** Returns the camera after the map's content moves by `offset` pixels. */
export function panCamera({x, y, zoom}: Camera, offset: Point): Camera {
  const worldSize = getWorldSize(zoom);
  return {
    x: clampNumber(x - offset.x / worldSize, 0, 1),
    y: clampNumber(y - offset.y / worldSize, 0, 1),
    zoom,
  };
}

/** Keeps the location under `focalPoint`, the centre by default, at the same screen position. */
export function zoomCamera(
  viewport: Viewport,
  zoomDelta: number,
  focalPoint: Point = {x: viewport.width / 2, y: viewport.height / 2},
): Camera {
  const offset = getOffsetToCenter(viewport, focalPoint);
  const zoom = clampNumber(viewport.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return panCamera(
    {...panCamera(viewport, offset), zoom},
    {x: -offset.x, y: -offset.y},
  );
}
