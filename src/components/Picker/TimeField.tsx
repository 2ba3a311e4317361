import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactElement} from 'react';
import {formatClock} from '../../utils/helpers/dateLabels';
import {PickerField, type PickerLabelProps} from './PickerField';
import {TimeGrid, type TimeGridProps} from './TimeGrid';

export function TimeField({
  value,
  onChange,
  minClock,
  ...field
}: PickerLabelProps & TimeGridProps): ReactElement {
  return (
    <PickerField
      {...field}
      icon={Clock}
      valueText={value ? formatClock(value) : null}
      renderPicker={closeSheet => (
        <TimeGrid
          value={value}

          minClock={minClock}
          onChange={clock => {
            closeSheet();
            onChange(clock);
          }}
        />
      )}
    />
  );
}
