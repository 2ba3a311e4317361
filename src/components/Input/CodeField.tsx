import {useState, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {toAsciiDigits} from '../../../domain/rules/digits';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';
import {Field, type FieldProps} from './Field';

interface CodeFieldProps extends FieldProps {
  length: number;
  value: string;
  onChange(code: string): void;
}

/** A pasted or autofilled code replaces the digits that were typed before it. */
function extractCode(
  text: string,
  previousCode: string,
  length: number,
): string {
  const digits = toAsciiDigits(text).replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode)
    ? digits.slice(previousCode.length)
    : '';
  return (addedDigits.length >= length ? addedDigits : digits).slice(0, length);
}

/** One box per digit, under a single invisible input that takes typing, paste and SMS autofill. */
export function CodeField({
  length,
  value,
  onChange,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;
  const idleBorderClasses = fieldProps.error
    ? 'border border-danger'
    : 'border border-outline';
  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({length}, (_, index) => (
            <View key={index} className="flex-1">
              <View
                className={`h-14 items-center justify-center rounded-2xl bg-surface ${index === activeIndex ? 'border-2 border-violet' : idleBorderClasses}`}>
                <AppText
                  variant="title"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {value[index]}
                </AppText>
              </View>
            </View>
          ))}
        </View>
        {/* The paste menu needs a view that is not fully transparent on iOS, and a caret on Android. */}
        <TextInput
          aria-label={fieldProps.label}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onChangeText={text => onChange(extractCode(text, value, length))}
          className="absolute inset-0 text-[16px] text-surface opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
