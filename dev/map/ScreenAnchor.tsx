import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Point} from './projection';

/** Larger than any child, because Android's accessibility services skip views outside their parent. */
const ANCHOR_SIZE = 200;

interface ScreenAnchorProps {
  point: Point;
  zIndex?: number;
  children: ReactNode;
}

/** Centres `children` on `point`. */
export function ScreenAnchor({
  point,
  zIndex,
  children,
}: ScreenAnchorProps): ReactElement {
  const transform = [
    {translateX: Math.round(point.x) - ANCHOR_SIZE / 2},
    {translateY: Math.round(point.y) - ANCHOR_SIZE / 2},
  ];
  return <View style={[styles.anchor, {transform, zIndex}]}>{children}</View>;
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
