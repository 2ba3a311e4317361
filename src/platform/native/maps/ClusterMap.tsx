import {
  type Camera,
  CircleLayer,
  type MapState,
  type MapView,
  MarkerView,
  ShapeSource,
} from '@rnmapbox/maps';
import type {Feature} from 'geojson';
import {type ReactElement, useMemo, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  CAMERA_ANIMATION_MS,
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
  toCoordinates,
  toFeatureCollection,
  toMarkers,
  toPosition,
} from '../../maps/markers';
import type {ClusterMapProps} from '../../types';
import {MapboxCanvas} from './MapboxCanvas';

/** Mapbox clusters the pins; the markers are views, so that screen readers can reach them. */
export function ClusterMap({
  pins,
  selectedPinId,
  onPinPress,
  onBoundsChange,
  ...canvasProps
}: ClusterMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);
  const sourceRef = useRef<ShapeSource>(null);
  const [visibleFeatures, setVisibleFeatures] = useState<Feature[]>([]);
  const shape = useMemo(() => toFeatureCollection(pins), [pins]);
  const dotStyle = {
    circleRadius: PIN_DOT_RADIUS,
    circleColor: getMapTheme(canvasProps.isDark).palette.ink,
  };

  async function handleIdle({properties: {bounds}}: MapState): Promise<void> {
    const {lat: north, lng: east} = toCoordinates(bounds.ne);
    const {lat: south, lng: west} = toCoordinates(bounds.sw);
    onBoundsChange({north, south, east, west});
    // An empty rectangle selects the whole viewport.
    const rendered = await mapRef.current?.queryRenderedFeaturesInRect(
      [],
      [],
      [PIN_LAYER_ID],
    );
    setVisibleFeatures(rendered?.features ?? []);
  }

  async function expandCluster(cluster: ClusterMarker): Promise<void> {
    const zoomLevel = await sourceRef.current?.getClusterExpansionZoom(
      cluster.feature,
    );
    cameraRef.current?.setCamera({
      centerCoordinate: toPosition(cluster),
      zoomLevel,
      animationMode: 'easeTo',
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }

  return (
    <MapboxCanvas
      {...canvasProps}
      // Mapbox applies the safe area insets on iOS only.
      bottomInset={Platform.OS === 'android' ? insets.bottom : 0}
      mapRef={mapRef}
      cameraRef={cameraRef}
      onIdle={handleIdle}>
      <ShapeSource
        ref={sourceRef}
        id={PIN_SOURCE_ID}
        shape={shape}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={CLUSTER_MAX_ZOOM}>
        <CircleLayer id={PIN_LAYER_ID} style={dotStyle} />
      </ShapeSource>
      {toMarkers(visibleFeatures, pins).map(marker => (
        <MarkerView
          key={marker.id}
          coordinate={toPosition(marker)}
          isSelected={marker.id === selectedPinId}
          allowOverlap>
          <MarkerButton
            marker={marker}
            isSelected={marker.id === selectedPinId}
            onPinPress={onPinPress}
            onClusterPress={expandCluster}
          />
        </MarkerView>
      ))}
    </MapboxCanvas>
  );
}
