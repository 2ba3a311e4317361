import {Camera, MapView, type MapState} from '@rnmapbox/maps';
import {type ReactElement, type ReactNode, type Ref, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import type {Coordinates} from '../../../../domain/rules/geo';
import {
  CAMERA_ANIMATION_MS,
  getMapTheme,
  MIN_ZOOM,
  STREET_ZOOM,
} from '../../maps/mapStyle';
import {toPosition} from '../../maps/markers';

const ORNAMENT_MARGIN = 8;

interface MapboxCanvasProps {
  center: Coordinates;
  /** Without it, the map opens at `STREET_ZOOM` and keeps the user's zoom when `center` changes. */
  zoom?: number;
  isDark: boolean;
  children: ReactNode;
  /** Raises the logo and the attribution button. */
  bottomInset?: number;
  mapRef?: Ref<MapView>;
  cameraRef?: Ref<Camera>;
  onIdle?(state: MapState): void;
}

/** Keeps Mapbox's logo and attribution button, which holds the required telemetry opt-out. */
export function MapboxCanvas({
  center: {lat, lng},
  zoom,
  isDark,
  children,
  bottomInset = 0,
  mapRef,
  cameraRef,
  onIdle,
}: MapboxCanvasProps): ReactElement {
  const cameraStop = useMemo(
    () => ({centerCoordinate: toPosition({lat, lng}), zoomLevel: zoom}),
    [lat, lng, zoom],
  );
  const bottom = bottomInset + ORNAMENT_MARGIN;
  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      styleURL={getMapTheme(isDark).styleUrl}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{bottom, left: ORNAMENT_MARGIN}}
      attributionPosition={{bottom, right: ORNAMENT_MARGIN}}
      // On Android, a SurfaceView ignores rounded corners and a parent ScrollView takes over drags.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onMapIdle={onIdle}>
      <Camera
        ref={cameraRef}
        {...cameraStop}
        defaultSettings={{...cameraStop, zoomLevel: zoom ?? STREET_ZOOM}}
        minZoomLevel={MIN_ZOOM}
        animationMode="easeTo"
        animationDuration={CAMERA_ANIMATION_MS}
      />
      {children}
    </MapView>
  );
}

const styles = StyleSheet.create({map: {flex: 1}});
