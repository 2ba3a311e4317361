import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {Icon, type Glyph} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: Glyph;
  /** Omit it for a chip that performs an action. */
  isSelected?: boolean;
  /** Set when several chips of the group can be selected together. */
  isMultiSelect?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** Layout classes only. */
  className?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isMultiSelect = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: ChipProps): ReactElement {
  const tone = isSelected ? 'onLime' : 'ink';
  const selectionRole = isMultiSelect ? 'checkbox' : 'radio';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-lime bg-lime' : 'border-line bg-surface'} ${isDisabled ? 'opacity-40' : 'active:opacity-70'} ${className}`}>
      {icon && <Icon glyph={icon} size={20} color={tone} />}
      <AppText variant="label" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
