import {memo, type ReactElement} from 'react';
import {Pressable} from 'react-native';
import {formatIst} from '../../../domain/rules/format';
import {parseDayStart} from '../../../domain/rules/time';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';

interface DateStripDayProps {
  date: string;
  /** Replaces the weekday. */
  caption: string | undefined;
  isSelected: boolean;
  isCompact: boolean;
  onPress(date: string): void;
}

export const DateStripDay = memo(function DateStripDayContent({
  date,
  caption,
  isSelected,
  isCompact,
  onPress,
}: DateStripDayProps): ReactElement {
  const dayStart = parseDayStart(date);
  const dayName = caption ?? formatIst(dayStart, 'ddd');
  const captionProps = {
    variant: 'small',
    tone: isSelected ? 'onLime' : 'soft',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${dayName} ${formatIst(dayStart, 'D MMM')}`}
      onPress={() => onPress(date)}
      className={`w-14 items-center rounded-[20px] border py-2 active:opacity-70 ${isSelected ? 'border-lime bg-lime' : 'border-line bg-surface'}`}>
      <AppText {...captionProps}>{dayName}</AppText>
      <AppText
        variant="subheading"
        tone={isSelected ? 'onLime' : 'ink'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatIst(dayStart, 'D')}
      </AppText>
      {!isCompact && (
        <AppText {...captionProps}>{formatIst(dayStart, 'MMM')}</AppText>
      )}
    </Pressable>
  );
});
