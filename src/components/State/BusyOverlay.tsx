import type {ReactElement} from 'react';
import {View} from 'react-native';

/**
 * Dims its earlier siblings and takes their touches while their replacement loads. Setting
 * `opacity` and `pointerEvents` on the parent would restyle and repaint every descendant.
 */
export function BusyOverlay(): ReactElement {
  return <View className="absolute inset-0 bg-ground/60" />;
}
