import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../../components/Chip/Chip';
import {ChipRow} from '../../../../components/Chip/ChipRow';
import {DateField} from '../../../../components/Picker/DateField';
import type {DateRange} from '../../../../utils/hooks/Owner/usePayouts';
import {useToday} from '../../../../utils/hooks/Time/useToday';
import {
  getPresetRange,
  RANGE_PRESETS,
  type RangePreset,
} from '../utils/dateRanges';

export interface RangeSelection {
  preset: RangePreset;
  range: DateRange | null;
}

interface RangePickerProps {
  selection: RangeSelection;
  onChange(selection: RangeSelection): void;
}

export function RangePicker({
  selection,
  onChange,
}: RangePickerProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {range} = selection;
  const setDates = (from: string, to: string): void =>
    onChange({preset: 'custom', range: {from, to}});
  return (
    <View className="gap-3 px-gutter pb-3">
      <ChipRow>
        {RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`payouts.ranges.${preset}`)}
            isSelected={preset === selection.preset}
            onPress={() =>
              onChange({preset, range: getPresetRange(preset, today)})
            }
          />
        ))}
      </ChipRow>
      {selection.preset === 'custom' && range && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <DateField
              label={t('payouts.from')}
              value={range.from}
              onChange={from =>
                setDates(from, from > range.to ? from : range.to)
              }
            />
          </View>
          <View className="flex-1">
            <DateField
              label={t('payouts.to')}
              value={range.to}
              minDate={range.from}
              onChange={to => setDates(range.from, to)}
            />
          </View>
        </View>
      )}
    </View>
  );
}
