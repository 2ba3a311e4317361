import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  DAY_MINUTES,
  getDayStart,
  MINUTE_MS,
  toIstClock,
} from '../../../domain/rules/time';
import {formatClock} from '../../utils/helpers/dateLabels';
import {Chip} from '../Chip/Chip';
import {SegmentedControl} from '../Control/SegmentedControl';

const HALF_DAYS = ['am', 'pm'] as const;
const STEP_MINUTES = 30;
const NOON = '12:00';

export interface TimeGridProps {
  /** `HH:mm` */
  value: string | null;
  onChange(clock: string): void;
  /** Earlier times are disabled. */
  minClock?: string;
}

function listClocks(): string[] {
  return Array.from({length: DAY_MINUTES / STEP_MINUTES}, (_, index) =>
    toIstClock(getDayStart(0) + index * STEP_MINUTES * MINUTE_MS),
  );
}

function getHalfDay(clock: string): (typeof HALF_DAYS)[number] {
  return clock < NOON ? 'am' : 'pm';
}

export function TimeGrid({
  value,
  onChange,
  minClock = '00:00',
}: TimeGridProps): ReactElement {
  const {t} = useTranslation();
  const [halfDay, setHalfDay] = useState(getHalfDay(value ?? NOON));
  const clocks = listClocks().filter(clock => getHalfDay(clock) === halfDay);
  return (
    <View className="gap-3">
      <SegmentedControl
        label={t('common.time.halfDay')}
        options={HALF_DAYS.map(option => ({
          value: option,
          label: t(`common.time.${option}`),
        }))}
        value={halfDay}
        onChange={setHalfDay}
      />
      <View role="radiogroup" className="-mx-1.5 flex-row flex-wrap">
        {clocks.map(clock => (
          <View key={clock} className="min-w-[25%] px-0.5 py-1">
            <Chip
              label={formatClock(clock).replace(` ${halfDay}`, '')}
              accessibilityLabel={formatClock(clock)}
              isSelected={clock === value}
              isDisabled={clock < minClock}
              onPress={() => onChange(clock)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
