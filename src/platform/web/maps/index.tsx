import {lazy, Suspense} from 'react';
import type {MapViews} from '../../types';

/** mapbox-gl is larger than the rest of the app, so it downloads when a map first mounts. */
export function createMaps(accessToken: string | undefined): MapViews | null {
  if (!accessToken) {
    return null;
  }
  const loadViews = async (): Promise<MapViews> =>
    (await import('./mapboxViews')).createMapboxViews(accessToken);
  const LazyClusterMap = lazy(async () => ({
    default: (await loadViews()).ClusterMap,
  }));
  const LazyDraggablePinMap = lazy(async () => ({
    default: (await loadViews()).DraggablePinMap,
  }));

  // A style change discards a map's sources and layers, so a theme change remounts the view.
  return {
    ClusterMap: props => (
      <Suspense key={String(props.isDark)}>
        <LazyClusterMap {...props} />
      </Suspense>
    ),
    DraggablePinMap: props => (
      <Suspense key={String(props.isDark)}>
        <LazyDraggablePinMap {...props} />
      </Suspense>
    ),
  };
}
