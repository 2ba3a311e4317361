import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';
import {SHADOWS} from '../../constants/theme';
import type {ClusterMarker, MapMarker} from './markers';

const MAX_FONT_SCALE = 1.3;

interface MarkerButtonProps {
  marker: MapMarker;
  isSelected: boolean;
  onPinPress(pinId: string): void;
  onClusterPress(cluster: ClusterMarker): void;
}

/** A price pin or a cluster, as every map draws it. */
export function MarkerButton({
  marker,
  isSelected,
  onPinPress,
  onClusterPress,
}: MarkerButtonProps): ReactElement {
  const {t} = useTranslation();

  if (marker.kind === 'cluster') {
    return (
      <Pressable
        role="button"
        aria-label={t('platform.mapCluster', {pinCount: marker.pinCount})}
        className="rounded-full bg-lime/40 p-1.5 active:opacity-70"
        onPress={() => onClusterPress(marker)}>
        <View className="h-10 min-w-10 items-center justify-center rounded-full border-2 border-on-lime bg-lime px-2">
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="font-semibold text-sm text-on-lime">
            {marker.pinCount}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={marker.accessibilityLabel}
      accessibilityState={{selected: isSelected}}
      aria-pressed={isSelected}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
      onPress={() => onPinPress(marker.id)}>
      <View
        style={SHADOWS.floating}
        className={`rounded-full px-3 py-1.5 ${isSelected ? 'border-2 border-on-lime bg-lime' : 'bg-ink'}`}>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`font-semibold text-sm ${isSelected ? 'text-on-lime' : 'text-on-ink'}`}>
          {marker.label}
        </Text>
      </View>
    </Pressable>
  );
}
