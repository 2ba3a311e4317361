import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../../domain/rules/limits';
import {MINUTE_MS, toIstClock, toIstDate} from '../../../../domain/rules/time';
import {Button} from '../../../components/Button/Button';
import {SegmentedControl} from '../../../components/Control/SegmentedControl';
import {Field, FieldError} from '../../../components/Input/Field';
import {DateStrip} from '../../../components/Picker/DateStrip';
import {TimeField} from '../../../components/Picker/TimeField';
import {
  DURATION_OPTIONS_MINUTES,
  updateFilters,
  useSearchStore,
} from '../../../store/searchStore';
import {useServerNow} from '../../../utils/hooks/Time/useServerNow';

const selectDate = (date: string): void => updateFilters({date});

export function TimeFilters(): ReactElement {
  const {t} = useTranslation();
  const {date, start, durationMinutes} = useSearchStore();
  const now = useServerNow(MINUTE_MS);
  const earliestStart = now + MINUTE_MS;
  const earliestDate = toIstDate(earliestStart);
  const startDate = date ?? earliestDate;
  const minClock =
    startDate === earliestDate ? toIstClock(earliestStart) : undefined;
  const hasStartPassed = !!start && !!minClock && start < minClock;
  return (
    <>
      <Field label={t('discovery.filters.date')}>
        <DateStrip
          firstDate={toIstDate(now)}
          dayCount={LIMITS.maxDaysAhead + 1}
          value={date ?? null}
          onChange={selectDate}
        />
      </Field>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <TimeField
            label={t('discovery.filters.start')}
            placeholder={t('discovery.filters.anyTime')}
            value={start ?? null}
            minClock={minClock}
            onChange={clock => updateFilters({date: startDate, start: clock})}
          />
        </View>
        {!!start && (
          <Button
            variant="tonal"
            label={t('discovery.filters.anyTime')}
            onPress={() => updateFilters({start: undefined})}
          />
        )}
        {!!date && !start && (
          <Button
            variant="tonal"
            label={t('discovery.filters.anyDay')}
            onPress={() => updateFilters({date: undefined})}
          />
        )}
      </View>
      {hasStartPassed && (
        <FieldError message={t('discovery.filters.startPassed')} />
      )}
      <Field label={t('discovery.filters.duration')}>
        <SegmentedControl
          label={t('discovery.filters.duration')}
          options={DURATION_OPTIONS_MINUTES.map(minutes => ({
            value: minutes,
            label: t('discovery.filters.minutes', {minutes}),
          }))}
          value={durationMinutes}
          onChange={minutes => updateFilters({durationMinutes: minutes})}
        />
      </Field>
    </>
  );
}
