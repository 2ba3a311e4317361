import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {StarGlyph} from '../Icon/glyphs';
import {Icon} from '../Icon/Icon';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function Star({
  isFilled,
  size,
}: {
  isFilled: boolean;
  size: number;
}): ReactElement {
  return (
    <Icon
      glyph={StarGlyph}
      size={size}
      color={isFilled ? 'star' : 'outline'}
      variant={isFilled ? 'Bold' : 'Linear'}
    />
  );
}

export function Stars({
  value,
  size = 16,
}: {
  value: number;
  size?: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating.outOfFive', {
        value: Number(value.toFixed(1)),
      })}
      className="flex-row gap-0.5">
      {STAR_COUNTS.map(count => (
        <Star key={count} isFilled={count <= Math.round(value)} size={size} />
      ))}
    </View>
  );
}

interface StarsInputProps {
  /** 0 when nothing is selected. */
  value: number;
  onChange(value: number): void;
}

export function StarsInput({value, onChange}: StarsInputProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('common.rating.label')}
      className="flex-row justify-center">
      {STAR_COUNTS.map(count => (
        <Pressable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('common.rating.stars', {count})}
          onPress={() => onChange(count)}
          className="h-12 w-12 items-center justify-center rounded-full active:opacity-60">
          <Star isFilled={count <= value} size={38} />
        </Pressable>
      ))}
    </View>
  );
}
