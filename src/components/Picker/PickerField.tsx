import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon, type Glyph} from '../Icon/Icon';
import {Field, getFieldBoxClasses, type FieldProps} from '../Input/Field';
import {AppText} from '../Text/AppText';

export interface PickerLabelProps extends FieldProps {
  placeholder?: string;
  /** Replaces `label` for screen readers and as the sheet's title, such as "Monday opens". */
  accessibilityLabel?: string;
}

interface PickerFieldProps extends PickerLabelProps {
  icon: Glyph;
  valueText: string | null;
  onPress(): void;
}

/** A field that shows a value and opens a sheet to change it. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  accessibilityLabel,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const text = valueText ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${accessibilityLabel ?? field.label}: ${text}`}
        onPress={() => onPress()}
        className={`active:opacity-70 ${getFieldBoxClasses(field.error, false)}`}>
        <AppText tone={valueText ? 'ink' : 'soft'} className="flex-1">
          {text}
        </AppText>
        <Icon glyph={icon} size={18} color="soft" />
      </Pressable>
    </Field>
  );
}
