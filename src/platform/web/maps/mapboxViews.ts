import 'mapbox-gl/dist/mapbox-gl.css';
import mapboxgl from 'mapbox-gl';
import type {MapViews} from '../../types';
import {ClusterMap} from './ClusterMap';
import {DraggablePinMap} from './DraggablePinMap';

export function createMapboxViews(accessToken: string): MapViews {
  mapboxgl.accessToken = accessToken;
  return {ClusterMap, DraggablePinMap};
}
