import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import Supercluster from 'supercluster';
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS,
} from '../../src/platform/maps/mapStyle';
import {MarkerButton} from '../../src/platform/maps/MarkerButton';
import {
  type ClusterMarker,
  toFeatureCollection,
  toMarkers,
} from '../../src/platform/maps/markers';
import type {ClusterMapProps} from '../../src/platform/types';
import {MapCanvas} from './MapCanvas';
import {getBounds, toMercator, toScreenPoint} from './projection';
import {ScreenAnchor} from './ScreenAnchor';
import {useViewport} from './useViewport';

const BOUNDS_DEBOUNCE_MS = 150;
/** Keeps a marker mounted until it has left the view completely. */
const MARKER_MARGIN = 30;

export function ClusterMap({
  center,
  zoom,
  pins,
  selectedPinId,
  isDark,
  onPinPress,
  onBoundsChange,
}: ClusterMapProps): ReactElement {
  const controller = useViewport(center, zoom);
  const {viewport, animateCamera} = controller;
  const isPanningRef = useRef(false);
  const clusterIndex = useMemo(
    () =>
      new Supercluster({
        radius: CLUSTER_RADIUS,
        maxZoom: CLUSTER_MAX_ZOOM,
      }).load(toFeatureCollection(pins).features),
    [pins],
  );

  const reportBounds = useEffectEvent(() =>
    onBoundsChange(getBounds(viewport)),
  );
  useEffect(() => {
    if (viewport.width > 0) {
      const timer = setTimeout(() => reportBounds(), BOUNDS_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [viewport]);

  function selectPin(pinId: string): void {
    if (!isPanningRef.current) {
      onPinPress(pinId);
    }
  }

  function expandCluster(cluster: ClusterMarker): void {
    if (!isPanningRef.current) {
      animateCamera({
        ...toMercator(cluster),
        zoom: clusterIndex.getClusterExpansionZoom(cluster.clusterId),
      });
    }
  }

  const {west, south, east, north} = getBounds(viewport, MARKER_MARGIN);
  const features = clusterIndex.getClusters(
    [west, south, east, north],
    viewport.zoom,
  );
  const markers = toMarkers(features, pins).map(marker => ({
    ...marker,
    ...toScreenPoint(viewport, toMercator(marker)),
  }));

  return (
    <MapCanvas
      controller={controller}
      isDark={isDark}
      markerPoints={markers}
      onPanningChange={isPanning => {
        isPanningRef.current = isPanning;
      }}>
      {markers.map(marker => {
        const isSelected = marker.id === selectedPinId;
        return (
          <ScreenAnchor
            key={marker.id}
            point={marker}
            zIndex={isSelected ? 1 : 0}>
            <MarkerButton
              marker={marker}
              isSelected={isSelected}
              onPinPress={selectPin}
              onClusterPress={expandCluster}
            />
          </ScreenAnchor>
        );
      })}
    </MapCanvas>
  );
}
