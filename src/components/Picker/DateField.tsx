import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import type {ReactElement} from 'react';
import {formatDay} from '../../../domain/rules/format';
import {parseDayStart} from '../../../domain/rules/time';
import {MonthCalendar, type MonthCalendarProps} from './MonthCalendar';
import {PickerField, type PickerLabelProps} from './PickerField';

export function DateField({
  value,
  onChange,
  minDate,

  ...field
}: PickerLabelProps & MonthCalendarProps): ReactElement {
  return (
    <PickerField
      {...field}
      icon={Calendar}
      valueText={value ? formatDay(parseDayStart(value)) : null}
      renderPicker={closeSheet => (
        <MonthCalendar
          value={value}
          minDate={minDate}

          onChange={date => {
            closeSheet();
            onChange(date);
          }}
        />
      )}
    />
  );
}
