import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useState, type ReactElement} from 'react';
import {formatClock} from '../../utils/helpers/dateLabels';
import {Sheet} from '../Sheet/Sheet';
import {PickerField, type PickerLabelProps} from './PickerField';
import {TimeGrid, type TimeGridProps} from './TimeGrid';

export function TimeField({
  value,
  onChange,
  stepMinutes,
  minClock,
  ...field
}: PickerLabelProps & TimeGridProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectClock = (clock: string): void => {
    setIsOpen(false);
    onChange(clock);
  };
  return (
    <>
      <PickerField
        {...field}
        icon={Clock}
        valueText={value ? formatClock(value) : null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={field.accessibilityLabel ?? field.label}
        onClose={() => setIsOpen(false)}>
        <TimeGrid
          value={value}
          stepMinutes={stepMinutes}
          minClock={minClock}
          onChange={selectClock}
        />
      </Sheet>
    </>
  );
}
