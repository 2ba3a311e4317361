import mapboxgl from 'mapbox-gl';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import type {Coordinates} from '../../../../domain/rules/geo';
import {
  CAMERA_ANIMATION_MS,
  getMapTheme,
  MIN_ZOOM,
  STREET_ZOOM,
} from '../../maps/mapStyle';

const CONTAINER_STYLE = {flex: 1};

interface MapOptions {
  center: Coordinates;
  /** Without it, the map opens at `STREET_ZOOM` and keeps the user's zoom when `center` changes. */
  zoom?: number;
  isDark: boolean;
}

/** Creates a map in `container`, which the caller renders. `map` is `null` on the first render. */
export function useMapboxMap({center: {lat, lng}, zoom, isDark}: MapOptions): {
  map: mapboxgl.Map | null;
  container: ReactElement;
} {
  const containerRef = useRef<HTMLDivElement>(null);
  const [initialOptions] = useState({
    center: {lat, lng},
    zoom: zoom ?? STREET_ZOOM,
    style: getMapTheme(isDark).styleUrl,
  });
  const [map, setMap] = useState<mapboxgl.Map | null>(null);

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const createdMap = new mapboxgl.Map({
      ...initialOptions,
      container: containerRef.current,
      projection: 'mercator',
      minZoom: MIN_ZOOM,
      dragRotate: false,
      touchPitch: false,
      performanceMetricsCollection: false,
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.addControl(
      new mapboxgl.NavigationControl({showCompass: false}),
      'right',
    );
    setMap(createdMap);
    return () => createdMap.remove();
  }, [initialOptions]);

  useEffect(() => {
    map?.easeTo({
      center: {lat, lng},
      zoom: zoom ?? map.getZoom(),
      duration: CAMERA_ANIMATION_MS,
    });
  }, [map, lat, lng, zoom]);

  return {map, container: <div ref={containerRef} style={CONTAINER_STYLE} />};
}
