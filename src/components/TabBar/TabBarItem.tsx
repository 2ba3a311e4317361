import type {ReactElement} from 'react';
import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {useTransitionProgress} from '../../utils/hooks/useTransitionProgress';
import {Icon, type Glyph} from '../Icon/Icon';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';

// The native driver cannot animate layout.
const ANIMATION = {duration: 300, useNativeDriver: false};
const FLEX_GROW_RANGE = {inputRange: [0, 1], outputRange: [1, 2.8]};

interface TabBarItemProps {
  label: string;
  icon: Glyph;
  isActive: boolean;
  onPress(): void;
}

export function TabBarItem({
  label,
  icon,
  isActive,
  onPress,
}: TabBarItemProps): ReactElement {
  const progress = useTransitionProgress(isActive, ANIMATION);
  const flexGrow = progress.interpolate(FLEX_GROW_RANGE);
  return (
    <Animated.View style={[styles.item, {flexGrow}]}>
      <Animated.View style={[StyleSheet.absoluteFill, {opacity: progress}]}>
        <View className="flex-1 rounded-full bg-ink" />
      </Animated.View>
      <Pressable
        role="tab"
        aria-selected={isActive}
        aria-label={label}
        onPress={onPress}
        className="flex-1 flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full px-2 active:opacity-70">
        <Icon
          glyph={icon}
          size={22}
          color={isActive ? 'onInk' : 'soft'}
          variant={isActive ? 'Bold' : 'Linear'}
        />
        {isActive && (
          <AppText
            variant="label"
            tone="onInk"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="shrink">
            {label}
          </AppText>
        )}
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({item: {flexBasis: 0}});
