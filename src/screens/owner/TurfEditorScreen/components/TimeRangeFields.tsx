import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DAY_MINUTES, parseClockRange} from '../../../../../domain/rules/time';
import type {PickerLabelProps} from '../../../../components/Picker/PickerField';
import {TimeField} from '../../../../components/Picker/TimeField';

interface TimeRangeFieldsProps {
  from: string;
  to: string;
  fromField: PickerLabelProps;
  toField: PickerLabelProps;
  onChange(from: string, to: string): void;
}

/** Two clock times. A `to` at or before `from` is on the next day, which its hint states. */
export function TimeRangeFields({
  from,
  to,
  fromField,
  toField,
  onChange,
}: TimeRangeFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {end} = parseClockRange(from, to);
  const nightHint = t(
    end === DAY_MINUTES ? 'editor.midnight' : 'editor.nextDay',
  );
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <TimeField
          {...fromField}
          value={from}
          onChange={clock => onChange(clock, to)}
        />
      </View>
      <View className="flex-1">
        <TimeField
          {...toField}
          hint={end >= DAY_MINUTES ? nightHint : undefined}
          value={to}
          onChange={clock => onChange(from, clock)}
        />
      </View>
    </View>
  );
}
