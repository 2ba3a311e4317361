import {t} from 'i18next';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {FreeTime} from '../../../domain/api/turfs';
import {formatTime} from '../../../domain/rules/format';
import {toIstDate} from '../../../domain/rules/time';
import {formatRelativeDate} from '../../utils/helpers/dateLabels';
import {useToday} from '../../utils/hooks/Time/useToday';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';

interface FreeTimeChipsProps {
  turfName: string;
  freeTimes: FreeTime[];
  onSelect(freeTime: FreeTime): void;
}

export function FreeTimeChips({
  turfName,
  freeTimes,
  onSelect,
}: FreeTimeChipsProps): ReactElement {
  const today = useToday();
  return (
    <View className="flex-row gap-2">
      {freeTimes.map((freeTime, index) => {
        const start = Date.parse(freeTime.start);
        const day = formatRelativeDate(toIstDate(start), today);
        const time = formatTime(start);
        return (
          // An index key lets a recycled card reuse its chips.
          <Pressable
            key={index}
            role="button"
            aria-label={t('common.turf.freeTime', {day, time, name: turfName})}
            onPress={() => onSelect(freeTime)}
            className="min-h-12 flex-1 items-center justify-center rounded-2xl bg-lime-tint py-1 active:opacity-70">
            <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {time}
            </AppText>
            <AppText
              variant="small"
              tone="soft"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {day}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
