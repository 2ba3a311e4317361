import {useState, type ReactElement} from 'react';
import {formatRupees} from '../../../domain/rules/format';
import {parseRupees} from '../../../domain/rules/rupees';
import {TextField, type TextFieldProps} from './TextField';

const RUPEE_SIGN = '₹';

interface RupeeFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText' | 'prefix'
> {
  /** Paise. Null when blank; NaN when the text is not an amount, which number schemas reject. */
  value: number | null;
  onChange(paise: number | null): void;
}

function formatAmount(paise: number | null): string {
  return paise === null || Number.isNaN(paise)
    ? ''
    : formatRupees(paise).replace(RUPEE_SIGN, '');
}

export function RupeeField({
  value,
  onChange,
  ...fieldProps
}: RupeeFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  // The typed text stays as long as it parses to `value`.
  const text = Object.is(parseRupees(typedText), value)
    ? typedText
    : formatAmount(value);
  return (
    <TextField
      {...fieldProps}
      prefix={RUPEE_SIGN}
      inputMode="decimal"
      value={text}
      onChangeText={nextText => {
        setTypedText(nextText.replace(RUPEE_SIGN, '').trimStart());
        onChange(parseRupees(nextText));
      }}
    />
  );
}
