import {PointAnnotation} from '@rnmapbox/maps';
import type {ReactElement} from 'react';
import {LocationPin} from '../../maps/LocationPin';
import {toCoordinates, toPosition} from '../../maps/markers';
import type {DraggablePinMapProps} from '../../types';
import {MapboxCanvas} from './MapboxCanvas';

const BOTTOM_CENTER = {x: 0.5, y: 1};

export function DraggablePinMap({
  position,
  isDark,
  accessibilityLabel,
  onPositionChange,
}: DraggablePinMapProps): ReactElement {
  return (
    <MapboxCanvas center={position} isDark={isDark}>
      <PointAnnotation
        id="turf-position"
        coordinate={toPosition(position)}
        anchor={BOTTOM_CENTER}
        draggable
        onDragEnd={({geometry}) =>
          onPositionChange(toCoordinates(geometry.coordinates))
        }>
        <LocationPin label={accessibilityLabel} />
      </PointAnnotation>
    </MapboxCanvas>
  );
}
