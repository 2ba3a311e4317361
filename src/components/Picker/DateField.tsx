import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import {useState, type ReactElement} from 'react';
import {formatDay} from '../../../domain/rules/format';
import {parseDayStart} from '../../../domain/rules/time';
import {Sheet} from '../Sheet/Sheet';
import {MonthCalendar, type MonthCalendarProps} from './MonthCalendar';
import {PickerField, type PickerLabelProps} from './PickerField';

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...field
}: PickerLabelProps & MonthCalendarProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectDate = (date: string): void => {
    setIsOpen(false);
    onChange(date);
  };
  return (
    <>
      <PickerField
        {...field}
        icon={Calendar}
        valueText={value ? formatDay(parseDayStart(value)) : null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={field.accessibilityLabel ?? field.label}
        onClose={() => setIsOpen(false)}>
        <MonthCalendar
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={selectDate}
        />
      </Sheet>
    </>
  );
}
