import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatDay} from '../../../domain/rules/format';
import {addDays, parseDayStart} from '../../../domain/rules/time';
import {useToday} from '../../utils/hooks/Time/useToday';
import {IconButton} from '../Button/IconButton';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';

const CELL_CLASSES = 'w-[14.28%] items-center';

/** Dates are `YYYY-MM-DD`. */
export interface MonthCalendarProps {
  value: string | null;
  onChange(date: string): void;
  minDate?: string;
}

const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`;

export function MonthCalendar({
  value,
  onChange,
  minDate = '2000-01-01',
}: MonthCalendarProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(
    getMonthStart(value ?? (today < minDate ? minDate : today)),
  );
  const month = moment.utc(monthStart);
  const dates = Array.from({length: month.daysInMonth()}, (_, index) =>
    addDays(monthStart, index),
  );
  const nextMonthStart = addDays(monthStart, dates.length);

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ArrowLeft2}
          label={t('common.calendar.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <AppText variant="cardTitle" aria-live="polite">
          {month.format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon={ArrowRight2}
          label={t('common.calendar.nextMonth')}

          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      {/* The minimum height fits six weeks, so the month buttons stay in place. */}
      <View className="-mx-3.5 min-h-[292px] flex-row flex-wrap content-start">
        {moment.weekdaysMin().map(weekday => (
          <View key={weekday} aria-hidden className={`h-7 ${CELL_CLASSES}`}>
            <AppText
              variant="small"
              tone="soft"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {weekday}
            </AppText>
          </View>
        ))}
        {Array.from({length: month.day()}, (_, index) => (
          <View key={index} className={CELL_CLASSES} />
        ))}
        {dates.map(date => (
          <DayCell
            key={date}
            date={date}
            isToday={date === today}
            isSelected={date === value}
            isDisabled={date < minDate}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function DayCell({
  date,
  isToday,
  isSelected,
  isDisabled,
  onPress,
}: DayCellProps): ReactElement {
  return (
    <View className={CELL_CLASSES}>
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDay(parseDayStart(date))}
        disabled={isDisabled}
        onPress={onPress}
        className={`h-11 w-11 items-center justify-center rounded-full ${isSelected ? 'bg-lime' : ''} ${isToday && !isSelected ? 'border border-outline' : ''} ${isDisabled ? 'opacity-30' : 'active:opacity-60'}`}>
        <AppText
          variant={isSelected ? 'label' : 'body'}
          tone={isSelected ? 'onLime' : 'ink'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {Number(date.slice(8))}
        </AppText>
      </Pressable>
    </View>
  );
}
