import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon, type Glyph} from '../Icon/Icon';
import {Field, getFieldBoxClasses, type FieldProps} from '../Input/Field';
import {Sheet} from '../Sheet/Sheet';
import {AppText} from '../Text/AppText';

export interface PickerLabelProps extends FieldProps {
  placeholder?: string;
}

interface PickerFieldProps extends PickerLabelProps {
  icon: Glyph;
  valueText: string | null;
  renderPicker(closeSheet: () => void): ReactElement;
}

/** A field that shows a value and opens a sheet to change it. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  renderPicker,
  ...field
}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const text = valueText ?? placeholder ?? t('common.choose');
  return (
    <>
      <Field {...field}>
        <Pressable
          role="button"
          aria-label={`${field.label}: ${text}`}
          onPress={() => setIsOpen(true)}
          className={`active:opacity-70 ${getFieldBoxClasses(field.error, false)}`}>
          <AppText tone={valueText ? 'ink' : 'soft'} className="flex-1">
            {text}
          </AppText>
          <Icon glyph={icon} size={18} color="soft" />
        </Pressable>
      </Field>
      <Sheet isOpen={isOpen} title={field.label} onClose={closeSheet}>
        {renderPicker(closeSheet)}
      </Sheet>
    </>
  );
}
