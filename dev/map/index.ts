import type {MapViews} from '../../src/platform/types';
import {ClusterMap} from './ClusterMap';
import {DraggablePinMap} from './DraggablePinMap';

/** Maps that need no Mapbox token or network. Place names are real; streets, parks and lakes are generated. */
export const offlineMaps: MapViews = {ClusterMap, DraggablePinMap};
