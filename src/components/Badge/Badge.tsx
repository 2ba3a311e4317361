import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from '../Icon/Icon';
import {AppText} from '../Text/AppText';
import {TINTS, type Tint} from './tints';

interface BadgeProps {
  label: string;
  tone?: Tint;
  icon?: Glyph;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const {background, textTone} = TINTS[tone];
  // The outer row keeps the pill at its content width inside a column.
  return (
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-[3px] ${background}`}>
        {icon && <Icon glyph={icon} size={14} color={textTone} />}
        <AppText variant="small" tone={textTone} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
