import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  LOCATION_PIN_SIZE,
  LocationPin,
} from '../../src/platform/maps/LocationPin';
import type {DraggablePinMapProps} from '../../src/platform/types';
import {MapCanvas} from './MapCanvas';
import {
  getCoordinatesAt,
  type Point,
  toMercator,
  toScreenPoint,
} from './projection';
import {ScreenAnchor} from './ScreenAnchor';
import {useViewport} from './useViewport';

const ZERO_TRANSLATION = {translationX: 0, translationY: 0};

export function DraggablePinMap({
  position,
  isDark,
  accessibilityLabel,
  onPositionChange,
}: DraggablePinMapProps): ReactElement {
  const controller = useViewport(position);
  const {viewport} = controller;
  const [drag, setDrag] = useState(ZERO_TRANSLATION);

  function getPinTip({
    translationX,
    translationY,
  }: typeof ZERO_TRANSLATION): Point {
    const {x, y} = toScreenPoint(viewport, toMercator(position));
    return {x: x + translationX, y: y + translationY};
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    // Activating before the canvas's pan gesture cancels that gesture.
    .minDistance(0)
    .onUpdate(setDrag)
    .onEnd(event =>
      onPositionChange(getCoordinatesAt(viewport, getPinTip(event))),
    )
    .onFinalize(() => setDrag(ZERO_TRANSLATION));

  const tip = getPinTip(drag);
  const pinCenter = {x: tip.x, y: tip.y - LOCATION_PIN_SIZE.height / 2};

  return (
    <MapCanvas
      controller={controller}
      isDark={isDark}
      markerPoints={[pinCenter]}>
      <ScreenAnchor point={pinCenter}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <LocationPin label={accessibilityLabel} />
          </View>
        </GestureDetector>
      </ScreenAnchor>
    </MapCanvas>
  );
}
