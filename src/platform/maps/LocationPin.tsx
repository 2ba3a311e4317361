import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

export const LOCATION_PIN_SIZE = {width: 44, height: 56};

/** The draggable pin; its bottom centre is the position. Plain Views, which Mapbox can rasterize on Android. */
export function LocationPin({label}: {label: string}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={styles.pin}>
      <View className="h-10 w-10 items-center justify-center rounded-full border-[3px] border-ink bg-lime">
        <View className="h-3 w-3 rounded-full bg-on-lime" />
      </View>
      <View className="w-1 flex-1 rounded-b-full bg-ink" />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {...LOCATION_PIN_SIZE, alignItems: 'center'},
});
