import {memo, useCallback, useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {addDays} from '../../../domain/rules/time';
import {useToday} from '../../utils/hooks/Time/useToday';
import {ChipRow} from '../Chip/ChipRow';
import {useDeferredItems} from '../State/useDeferredMount';
import {DateStripDay} from './DateStripDay';

/** A day's width plus the gap after it. */
const DAY_STRIDE = 64;
const VISIBLE_DAY_COUNT = 8;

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
  const mountedDates = useDeferredItems(
    dates,
    selectedIndex + VISIBLE_DAY_COUNT,
  );
  const leadingDayCount = isCompact ? 1 : 2;

  const scrollToSelection = useCallback(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedIndex - leadingDayCount) * DAY_STRIDE,
    });
  }, [selectedIndex, leadingDayCount]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <ChipRow ref={scrollRef} onContentSizeChange={scrollToSelection}>
      {mountedDates.map(date => (
        <DateStripDay
          key={date}
          date={date}
          caption={date === today ? t('common.today') : undefined}
          isSelected={date === value}
          isCompact={isCompact}
          onPress={onChange}
        />
      ))}
    </ChipRow>
  );
});
