import mapboxgl from 'mapbox-gl';
import {type ReactNode, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import type {Coordinates} from '../../../../domain/rules/geo';

interface MarkerPortalProps {
  map: mapboxgl.Map;
  position: Coordinates;
  anchor: 'center' | 'bottom';
  children: ReactNode;
  /** Makes the marker draggable. */
  onDragEnd?(position: Coordinates): void;
}

/** Renders `children` inside a mapbox-gl marker. */
export function MarkerPortal({
  map,
  position: {lat, lng},
  anchor,
  children,
  onDragEnd,
}: MarkerPortalProps): ReactNode {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    // The default role, img, hides the children from screen readers.
    element.setAttribute('role', 'group');
    const draggable = onDragEnd !== undefined;
    return new mapboxgl.Marker({element, anchor, draggable});
  });

  useEffect(() => {
    marker.setLngLat({lat, lng}).addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker, lat, lng]);

  useEffect(() => {
    function handleDragEnd(): void {
      const position = marker.getLngLat().wrap();
      onDragEnd?.({lat: position.lat, lng: position.lng});
    }
    marker.on('dragend', handleDragEnd);
    return () => {
      marker.off('dragend', handleDragEnd);
    };
  }, [marker, onDragEnd]);

  return createPortal(children, marker.getElement());
}
