import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {useTheme} from '../../utils/hooks/Theme/useTheme';
import {Icon, type Glyph} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

const VARIANTS = {
  filled: {classes: 'bg-ink', tone: 'onInk'},
  accent: {classes: 'bg-lime', tone: 'onLime'},
  tonal: {classes: 'bg-muted', tone: 'ink'},
  outlined: {classes: 'border border-outline', tone: 'ink'},
  text: {classes: '', tone: 'violet'},
  danger: {classes: 'bg-danger-tint', tone: 'danger'},
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  /** 44 points high with smaller text, for a button inside a card or a row. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** Layout classes only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {classes, tone} = VARIANTS[variant];
  const sizeClasses = isCompact ? 'min-h-11 px-4' : 'min-h-12 px-5';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${isDisabled ? 'opacity-40' : 'active:opacity-70'} ${sizeClasses} ${classes} ${className}`}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isLoading && <Icon glyph={icon} size={20} color={tone} />}
      <AppText
        variant={isCompact ? 'label' : 'cardTitle'}
        tone={tone}
        className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
