import {setAccessToken} from '@rnmapbox/maps';
import type {MapViews} from '../../types';
import {ClusterMap} from './ClusterMap';
import {DraggablePinMap} from './DraggablePinMap';

export function createMaps(accessToken: string | undefined): MapViews | null {
  // A map view without a token crashes on Android.
  if (!accessToken) {
    return null;
  }
  void setAccessToken(accessToken);
  return {ClusterMap, DraggablePinMap};
}
