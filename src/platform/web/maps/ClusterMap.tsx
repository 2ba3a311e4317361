import type {Feature} from 'geojson';
import type {GeoJSONSource, Map as MapboxMap} from 'mapbox-gl';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS,
  getMapTheme,
  PIN_DOT_RADIUS,
  PIN_LAYER_ID,
  PIN_SOURCE_ID,
} from '../../maps/mapStyle';
import {MarkerButton} from '../../maps/MarkerButton';
import {
  type ClusterMarker,
  toFeatureCollection,
  toMarkers,
  toPosition,
} from '../../maps/markers';
import type {ClusterMapProps} from '../../types';
import {MarkerPortal} from './MarkerPortal';
import {useMapboxMap} from './useMapboxMap';

function getPinSource(map: MapboxMap | null): GeoJSONSource | undefined {
  return map?.getSource<GeoJSONSource>(PIN_SOURCE_ID);
}

/** Mapbox clusters the pins; the markers are buttons, so that keyboards and screen readers can reach them. */
export function ClusterMap({
  pins,
  selectedPinId,
  onPinPress,
  onBoundsChange,
  ...mapOptions
}: ClusterMapProps): ReactElement {
  const {map, container} = useMapboxMap(mapOptions);
  const [visibleFeatures, setVisibleFeatures] = useState<Feature[]>([]);

  const addPinLayer = useEffectEvent((target: MapboxMap) => {
    target.addSource(PIN_SOURCE_ID, {
      type: 'geojson',
      data: toFeatureCollection(pins),
      cluster: true,
      clusterRadius: CLUSTER_RADIUS,
      clusterMaxZoom: CLUSTER_MAX_ZOOM,
    });
    target.addLayer({
      id: PIN_LAYER_ID,
      type: 'circle',
      source: PIN_SOURCE_ID,
      paint: {
        'circle-radius': PIN_DOT_RADIUS,
        'circle-color': getMapTheme(mapOptions.isDark).palette.ink,
      },
    });
  });

  const reportBounds = useEffectEvent((target: MapboxMap) => {
    const bounds = target.getBounds();
    if (bounds) {
      onBoundsChange({
        north: bounds.getNorth(),
        south: bounds.getSouth(),
        east: bounds.getEast(),
        west: bounds.getWest(),
      });
    }
  });

  // Removing the map also removes these listeners.
  useEffect(() => {
    if (map) {
      reportBounds(map);
      map.on('style.load', () => addPinLayer(map));
      map.on('moveend', () => reportBounds(map));
      map.on('idle', () =>
        setVisibleFeatures(map.queryRenderedFeatures({layers: [PIN_LAYER_ID]})),
      );
    }
  }, [map]);

  useEffect(() => {
    getPinSource(map)?.setData(toFeatureCollection(pins));
  }, [map, pins]);

  function expandCluster(cluster: ClusterMarker): void {
    getPinSource(map)?.getClusterExpansionZoom(
      cluster.clusterId,
      (_error, zoom) => {
        // `zoom` is absent when new pins have replaced the cluster.
        if (typeof zoom === 'number') {
          map?.easeTo({center: toPosition(cluster), zoom});
        }
      },
    );
  }

  return (
    <>
      {container}
      {map &&
        toMarkers(visibleFeatures, pins).map(marker => (
          <MarkerPortal
            key={marker.id}
            map={map}
            position={marker}
            anchor="center">
            <MarkerButton
              marker={marker}
              isSelected={marker.id === selectedPinId}
              onPinPress={onPinPress}
              onClusterPress={expandCluster}
            />
          </MarkerPortal>
        ))}
    </>
  );
}
