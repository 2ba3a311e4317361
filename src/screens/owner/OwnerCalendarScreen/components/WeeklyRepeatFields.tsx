import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDay} from '../../../../../domain/rules/format';
import {LIMITS} from '../../../../../domain/rules/limits';
import {WEEK_MS, type Interval} from '../../../../../domain/rules/time';
import {Stepper} from '../../../../components/Control/Stepper';
import {SwitchRow} from '../../../../components/Control/SwitchRow';
import {Chip} from '../../../../components/Chip/Chip';

const DEFAULT_WEEK_COUNT = 4;
const PRESET_WEEK_COUNTS = [DEFAULT_WEEK_COUNT, 8, 12, LIMITS.maxRepeatWeeks];

interface WeeklyRepeatFieldsProps {
  firstWeek: Interval;
  /** 1 means that the booking does not repeat. */
  weekCount: number;
  onChange(weekCount: number): void;
}

export function WeeklyRepeatFields({
  firstWeek,
  weekCount,
  onChange,
}: WeeklyRepeatFieldsProps): ReactElement {
  const {t} = useTranslation();
  const isWeekly = weekCount > 1;
  const lastDay = formatDay(firstWeek.start + (weekCount - 1) * WEEK_MS);
  return (
    <View className="gap-3">
      <SwitchRow
        icon={Repeat}
        title={t('calendar.repeat.title')}
        description={
          isWeekly ? t('calendar.repeat.until', {lastDay}) : undefined
        }
        isOn={isWeekly}
        onChange={isOn => onChange(isOn ? DEFAULT_WEEK_COUNT : 1)}
      />
      {isWeekly && (
        <>
          <Stepper
            label={t('calendar.repeat.weeks')}
            value={weekCount}
            min={2}
            max={LIMITS.maxRepeatWeeks}
            onChange={onChange}
          />
          <View className="flex-row gap-2">
            {PRESET_WEEK_COUNTS.map(count => (
              <Chip
                key={count}
                label={String(count)}
                accessibilityLabel={t('calendar.repeat.weekCount', {count})}
                isSelected={count === weekCount}
                className="flex-1"
                onPress={() => onChange(count)}
              />
            ))}
          </View>
        </>
      )}
    </View>
  );
}
