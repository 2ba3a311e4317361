import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {ColorName} from '../../constants/theme';
import {Icon, type Glyph, type GlyphProps} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

const VARIANTS = {
  surface: {classes: 'border border-line bg-surface', color: 'ink'},
  tonal: {classes: 'bg-muted', color: 'ink'},
  filled: {classes: 'bg-ink', color: 'onInk'},
  plain: {classes: '', color: 'ink'},
} as const;

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: Glyph;
  /** Read by screen readers. Include `badgeCount` in it. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  iconColor?: ColorName;
  iconVariant?: GlyphProps['variant'];
  badgeCount?: number;
  isDisabled?: boolean;
  /** Layout classes only. */
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  iconColor,
  iconVariant,
  badgeCount = 0,
  isDisabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  const {classes, color} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${isDisabled ? 'opacity-40' : 'active:opacity-70'} ${classes} ${className}`}>
      <Icon
        glyph={icon}
        size={22}
        color={iconColor ?? color}
        variant={iconVariant}
      />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-lime px-1">
          <AppText variant="small" tone="onLime" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
