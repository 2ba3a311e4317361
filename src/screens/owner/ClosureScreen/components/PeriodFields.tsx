import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {intervalSchema} from '../../../../../domain/api/fields';
import {
  parseIstDateTime,
  toIsoRange,
  toIstClock,
  toIstDate,
  type Interval,
} from '../../../../../domain/rules/time';
import {Chip} from '../../../../components/Chip/Chip';
import {ChipRow} from '../../../../components/Chip/ChipRow';
import {FieldError} from '../../../../components/Input/Field';
import {DateField} from '../../../../components/Picker/DateField';
import {TimeField} from '../../../../components/Picker/TimeField';
import {useToday} from '../../../../utils/hooks/Time/useToday';
import type {PeriodPreset} from '../utils/periods';

interface InstantFieldsProps {
  name: keyof Interval;
  value: number;
  minDate: string;
  onChange(instant: number): void;
}

function InstantFields({
  name,
  value,
  minDate,
  onChange,
}: InstantFieldsProps): ReactElement {
  const {t} = useTranslation();
  const date = toIstDate(value);
  const clock = toIstClock(value);
  return (
    <View className="flex-row gap-2">
      <View className="flex-[6]">
        <DateField
          label={t(`calendar.closure.${name}.date`)}
          value={date}
          minDate={minDate}
          onChange={nextDate => onChange(parseIstDateTime(nextDate, clock))}
        />
      </View>
      <View className="flex-[5]">
        <TimeField
          label={t(`calendar.closure.${name}.time`)}
          value={clock}
          onChange={nextClock => onChange(parseIstDateTime(date, nextClock))}
        />
      </View>
    </View>
  );
}

interface PeriodFieldsProps {
  presets: PeriodPreset[];
  period: Interval;
  onChange(period: Interval): void;
}

export function PeriodFields({
  presets,
  period: {start, end},
  onChange,
}: PeriodFieldsProps): ReactElement {
  const today = useToday();
  const {error} = intervalSchema.safeParse(toIsoRange({start, end}));
  return (
    <View className="gap-3">
      <ChipRow>
        {presets.map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.start === start && preset.end === end}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipRow>
      <InstantFields
        name="start"
        value={start}
        minDate={today}
        onChange={instant => onChange({start: instant, end})}
      />
      <InstantFields
        name="end"
        value={end}
        minDate={toIstDate(start)}
        onChange={instant => onChange({start, end: instant})}
      />
      <FieldError message={error?.issues[0]?.message} />
    </View>
  );
}
