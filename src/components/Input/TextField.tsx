import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {AppText} from '../Text/AppText';
import {Field, getFieldBoxClasses, type FieldProps} from './Field';
import {ThemedTextInput, type ThemedTextInputProps} from './ThemedTextInput';
import {FocusedFieldContext} from './useFocusedFieldScroll';

export interface TextFieldProps extends FieldProps, ThemedTextInputProps {
  /** Fixed text before the value, such as `+91`. */
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const focusedFieldRef = useContext(FocusedFieldContext);
  useImperativeHandle<View | null, View | null>(
    isFocused ? focusedFieldRef : null,
    () => fieldRef.current,
  );
  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error}>
      <View className={getFieldBoxClasses(error, isFocused)}>
        {!!prefix && (
          <AppText variant="cardTitle" tone="soft">
            {prefix}
          </AppText>
        )}
        <ThemedTextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
