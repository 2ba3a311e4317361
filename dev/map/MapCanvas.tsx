import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import {IconButton} from '../../src/components/Button/IconButton';
import {PlaceLabels} from './PlaceLabels';
import {panCamera, type Point, zoomCamera} from './projection';
import {StreetTexture} from './StreetTexture';
import type {ViewportController} from './useViewport';

interface MapCanvasProps {
  controller: ViewportController;
  isDark: boolean;
  /** Screen positions that place labels must not overlap. */
  markerPoints: Point[];
  children: ReactNode;
  onPanningChange?(isPanning: boolean): void;
}

export function MapCanvas({
  controller: {viewport, updateViewport, animateCamera, stopAnimation},
  isDark,
  markerPoints,
  children,
  onPanningChange,
}: MapCanvasProps): ReactElement {
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onStart(() => {
      stopAnimation();
      onPanningChange?.(true);
    })
    // Deferred past the click that a browser fires when a drag ends on a marker.
    .onEnd(() => {
      setTimeout(() => onPanningChange?.(false), 0);
    })
    .onChange(({changeX, changeY}) =>
      updateViewport(current => panCamera(current, {x: changeX, y: changeY})),
    );
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onStart(stopAnimation)
    .onChange(({scaleChange, focalX, focalY}) =>
      updateViewport(current =>
        zoomCamera(current, Math.log2(scaleChange), {x: focalX, y: focalY}),
      ),
    );

  const buttonVariant = isDark ? 'filled' : 'surface';

  return (
    <View
      // With `hidden`, a browser scrolls the canvas when a marker at its edge takes focus.
      className="flex-1 overflow-hidden web:overflow-clip"
      onLayout={({nativeEvent: {layout}}) =>
        updateViewport(() => ({width: layout.width, height: layout.height}))
      }>
      <GestureHandlerRootView>
        <GestureDetector
          gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
          <View collapsable={false} className="flex-1">
            <View aria-hidden style={styles.background}>
              <StreetTexture viewport={viewport} isDark={isDark} />
              <PlaceLabels viewport={viewport} markerPoints={markerPoints} />
              <Text
                allowFontScaling={false}
                className="absolute bottom-1.5 left-4 rounded-full bg-surface/80 px-2 font-regular text-[10px] text-soft">
                Illustrative streets · Places © GeoNames
              </Text>
            </View>
            {children}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <View className="absolute right-3 top-1/2 -mt-12 gap-2">
        <IconButton
          icon={Add}
          variant={buttonVariant}
          label="Zoom in"
          onPress={() => animateCamera(zoomCamera(viewport, 1))}
        />
        <IconButton
          icon={Minus}
          variant={buttonVariant}
          label="Zoom out"
          onPress={() => animateCamera(zoomCamera(viewport, -1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {flex: 1, pointerEvents: 'none'},
});
