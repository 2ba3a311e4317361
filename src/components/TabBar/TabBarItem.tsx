import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {Icon, type Glyph} from '../Icon/Icon';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';

const ANIMATION_MS = 300;
const ACTIVE_EXTRA_GROWTH = 1.8;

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
  const progress = useDerivedValue(() =>
    withTiming(isActive ? 1 : 0, {duration: ANIMATION_MS}),
  );
  const widthStyle = useAnimatedStyle(() => ({
    flexGrow: 1 + progress.value * ACTIVE_EXTRA_GROWTH,
  }));
  const pillStyle = useAnimatedStyle(() => ({opacity: progress.value}));
  return (
    <Animated.View style={[styles.item, widthStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, pillStyle]}>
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
