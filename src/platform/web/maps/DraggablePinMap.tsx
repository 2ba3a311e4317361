import type {ReactElement} from 'react';
import {LocationPin} from '../../maps/LocationPin';
import type {DraggablePinMapProps} from '../../types';
import {MarkerPortal} from './MarkerPortal';
import {useMapboxMap} from './useMapboxMap';

export function DraggablePinMap({
  position,
  isDark,
  accessibilityLabel,
  onPositionChange,
}: DraggablePinMapProps): ReactElement {
  const {map, container} = useMapboxMap({center: position, isDark});
  return (
    <>
      {container}
      {map && (
        <MarkerPortal
          map={map}
          position={position}
          anchor="bottom"
          onDragEnd={onPositionChange}>
          <LocationPin label={accessibilityLabel} />
        </MarkerPortal>
      )}
    </>
  );
}
