import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from '../../../../components/Chip/Chip';
import type {Glyph} from '../../../../components/Icon/Icon';
import {Field, type FieldProps} from '../../../../components/Input/Field';

interface ChipOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: Glyph;
}

interface ChipFieldProps<Value> extends FieldProps {
  options: ChipOption<Value>[];
  selectedValues: readonly Value[];
  isMultiSelect?: boolean;
  /** Layout classes for each chip. */
  chipClassName?: string;
  onPress(value: NoInfer<Value>): void;
}

export function ChipField<Value extends string | number | null>({
  options,
  selectedValues,
  isMultiSelect = false,
  chipClassName,
  onPress,
  ...field
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role={isMultiSelect ? 'group' : 'radiogroup'}
        aria-label={field.label}
        className="flex-row flex-wrap gap-2">
        {options.map(({value, ...chip}) => (
          <Chip
            key={String(value)}
            {...chip}
            isMultiSelect={isMultiSelect}
            isSelected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
            className={chipClassName}
          />
        ))}
      </View>
    </Field>
  );
}
