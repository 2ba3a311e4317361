export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function buildWebDirectionsUrl({lat, lng}: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const lngScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 *
    EARTH_RADIUS_KM *
    Math.asin(Math.sqrt(latTerm * latTerm + lngScale * lngTerm * lngTerm))
  );
}

/** The first of the `points` that are nearest to `origin`. */
export function findNearestPoint<Point extends Coordinates>(
  points: Point[],
  origin: Coordinates,
): Point | undefined {
  let nearest: Point | undefined;
  let minDistanceKm = Infinity;
  for (const point of points) {
    // A lower bound of the distance that needs no trigonometry.
    const latDistanceKm =
      Math.abs(point.lat - origin.lat) * RADIANS_PER_DEGREE * EARTH_RADIUS_KM;
    if (latDistanceKm >= minDistanceKm) {
      continue;
    }
    const distanceKm = getDistanceKm(origin, point);
    if (distanceKm < minDistanceKm) {
      nearest = point;
      minDistanceKm = distanceKm;
    }
  }
  return nearest;
}

/** Bounds that contain every point within `radiusKm` of `centre`. */
export function getCircleBounds(centre: Coordinates, radiusKm: number): Bounds {
  const radiusRadians = radiusKm / EARTH_RADIUS_KM;
  const latSpan = radiusRadians / RADIANS_PER_DEGREE;
  const lngSpan =
    Math.asin(
      Math.sin(radiusRadians) / Math.cos(centre.lat * RADIANS_PER_DEGREE),
    ) / RADIANS_PER_DEGREE;
  const hasPole = Math.abs(centre.lat) + latSpan >= 90;
  const hasLngRange = !hasPole && Math.abs(centre.lng) + lngSpan <= 180;
  return {
    north: centre.lat + latSpan,
    south: centre.lat - latSpan,
    east: hasLngRange ? centre.lng + lngSpan : 180,
    west: hasLngRange ? centre.lng - lngSpan : -180,
  };
}

/** Bounds whose `west` is greater than their `east` cross the antimeridian. */
export function isInBounds(
  lat: number,
  lng: number,
  {north, south, east, west}: Bounds,
): boolean {
  // Positive between the two longitudes. One comparison instead of two keeps a scan's branch predictable.
  const edgeProduct = (lng - west) * (east - lng);
  const isInLongitude = west <= east ? edgeProduct >= 0 : edgeProduct <= 0;
  return isInLongitude && lat >= south && lat <= north;
}
