import type {Feature, FeatureCollection, Point, Position} from 'geojson';
import type {Coordinates} from '../../../domain/rules/geo';
import type {MapPin} from '../types';

export interface ClusterMarker extends Coordinates {
  kind: 'cluster';
  id: string;
  clusterId: number;
  pinCount: number;
  feature: Feature;
}

export type MapMarker = ClusterMarker | (MapPin & {kind: 'pin'});

export function toPosition({lat, lng}: Coordinates): [number, number] {
  return [lng, lat];
}

export function toCoordinates([lng = 0, lat = 0]: Position): Coordinates {
  return {lat, lng};
}

export function toFeatureCollection(
  pins: MapPin[],
): FeatureCollection<Point, {pinId: string}> {
  return {
    type: 'FeatureCollection',
    features: pins.map(pin => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: toPosition(pin)},
      properties: {pinId: pin.id},
    })),
  };
}

/** Converts the features of a clustered source to markers. A feature repeats when it spans tiles. */
export function toMarkers(features: Feature[], pins: MapPin[]): MapMarker[] {
  const pinsById = new Map(pins.map(pin => [pin.id, pin]));
  const markersById = new Map<string, MapMarker>();
  for (const feature of features) {
    const {geometry, properties} = feature;
    const pin = pinsById.get(properties?.pinId);
    if (pin) {
      markersById.set(pin.id, {...pin, kind: 'pin'});
    } else if (properties?.cluster && geometry.type === 'Point') {
      const id = `cluster-${properties.cluster_id}`;
      markersById.set(id, {
        ...toCoordinates(geometry.coordinates),
        kind: 'cluster',
        id,
        clusterId: properties.cluster_id,
        pinCount: properties.point_count,
        feature,
      });
    }
  }
  return [...markersById.values()];
}
