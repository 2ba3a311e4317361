import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatIst} from '../../../../../domain/rules/format';
import {addDays, parseDayStart} from '../../../../../domain/rules/time';
import {Button} from '../../../../components/Button/Button';
import {Icon} from '../../../../components/Icon/Icon';
import {DateStrip} from '../../../../components/Picker/DateStrip';
import {MonthCalendar} from '../../../../components/Picker/MonthCalendar';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText, COMPACT_FONT_SCALE} from '../../../../components/Text/AppText';

const STRIP_DAY_COUNT = 35;
const PAST_DAY_COUNT = 3;

interface DateBarProps {
  date: string;
  currentDate: string;
  onChange(date: string): void;
}

/** A strip of nearby days, and a month calendar for any other date. */
export const DateBar = memo(function DateBarContent({
  date,
  currentDate,
  onChange,
}: DateBarProps): ReactElement {
  const {t} = useTranslation();
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const [firstDate, setFirstDate] = useState(addDays(date, -PAST_DAY_COUNT));
  if (date < firstDate || date >= addDays(firstDate, STRIP_DAY_COUNT)) {
    setFirstDate(addDays(date, -PAST_DAY_COUNT));
  }

  const month = formatIst(parseDayStart(date), 'MMM');
  const selectDate = (value: string): void => {
    setIsMonthOpen(false);
    onChange(value);
  };

  return (
    <View className="flex-row gap-2 pl-gutter">
      <Pressable
        role="button"
        aria-label={`${t('calendar.header.chooseDate')}: ${month}`}
        onPress={() => setIsMonthOpen(true)}
        className="w-12 items-center justify-center gap-0.5 rounded-[20px] bg-ink active:opacity-70">
        <Icon glyph={Calendar} size={20} color="onInk" />
        <AppText
          variant="small"
          tone="onInk"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {month}
        </AppText>
      </Pressable>
      <View className="flex-1 overflow-hidden rounded-l-[20px] pr-gutter">
        <DateStrip
          isCompact
          firstDate={firstDate}
          dayCount={STRIP_DAY_COUNT}
          value={date}
          onChange={onChange}
        />
      </View>
      <Sheet
        isOpen={isMonthOpen}
        title={t('calendar.header.chooseDate')}
        onClose={() => setIsMonthOpen(false)}
        footer={
          <Button
            label={t('calendar.header.goToToday')}
            variant="tonal"
            onPress={() => selectDate(currentDate)}
          />
        }>
        <MonthCalendar value={date} onChange={selectDate} />
      </Sheet>
    </View>
  );
});
