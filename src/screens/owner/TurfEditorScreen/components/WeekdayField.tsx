import moment from 'moment';
import type {ReactElement} from 'react';
import type {FieldProps} from '../../../../components/Input/Field';
import {MONDAY_FIRST_WEEKDAYS} from '../../../../utils/helpers/scheduleLabels';
import {toggleItem} from '../../../../utils/helpers/toggleItem';
import {ChipField} from './ChipField';

interface WeekdayFieldProps extends FieldProps {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayField({
  weekdays,
  onChange,
  ...field
}: WeekdayFieldProps): ReactElement {
  return (
    <ChipField
      {...field}
      isMultiSelect
      options={MONDAY_FIRST_WEEKDAYS.map(value => ({
        value,
        label: moment.weekdaysShort(value),
        accessibilityLabel: moment.weekdays(value),
      }))}
      selectedValues={weekdays}
      chipClassName="min-w-[22.5%]"
      onPress={weekday => onChange(toggleItem(weekdays, weekday))}
    />
  );
}
