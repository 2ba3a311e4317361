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

  return {
    ClusterMap: props => (
      <Suspense>
        <LazyClusterMap {...props} />
      </Suspense>
    ),
    DraggablePinMap: props => (
      <Suspense>
        <LazyDraggablePinMap {...props} />
      </Suspense>
    ),
  };
}
