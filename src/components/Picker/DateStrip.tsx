import {memo, useCallback, useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, type ScrollView} from 'react-native';
import {formatIst} from '../../../domain/rules/format';
import {addDays, parseDayStart} from '../../../domain/rules/time';
import {useToday} from '../../utils/hooks/Time/useToday';
import {ChipRow} from '../Chip/ChipRow';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';

/** A day's width plus the gap after it. */
const DAY_STRIDE = 64;

/** Dates are `YYYY-MM-DD`. */
interface DateStripProps {
  firstDate: string;
  dayCount: number;
  value: string | null;
  onChange(date: string): void;
  /** Omits the month, for a strip beside a control that shows it. */
  isCompact?: boolean;
}

export const DateStrip = memo(function DateStripContent({
  firstDate,
  dayCount,
  value,
  onChange,
  isCompact = false,
}: DateStripProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const dates = Array.from({length: dayCount}, (_, index) =>
    addDays(firstDate, index),
  );
  const selectedIndex = dates.findIndex(date => date === value);
  const leadingDayCount = isCompact ? 1 : 2;

  const scrollToSelection = useCallback(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedIndex - leadingDayCount) * DAY_STRIDE,
    });
  }, [selectedIndex, leadingDayCount]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <ChipRow ref={scrollRef} onContentSizeChange={scrollToSelection}>
      {dates.map(date => {
        const dayStart = parseDayStart(date);
        const isSelected = date === value;
        const dayName =
          date === today ? t('common.today') : formatIst(dayStart, 'ddd');
        const captionProps = {
          variant: 'small',
          tone: isSelected ? 'onLime' : 'soft',
          maxFontSizeMultiplier: COMPACT_FONT_SCALE,
        } as const;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${dayName} ${formatIst(dayStart, 'D MMM')}`}
            onPress={() => onChange(date)}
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
      })}
    </ChipRow>
  );
});
