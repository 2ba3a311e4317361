import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CounterForm} from '../../utils/validation/counterForm';
import {FormTextField} from '../Input/FormTextField';

interface CustomerFieldsProps {
  form: CounterForm;
  autoFocus?: boolean;
}

export function CustomerFields({
  form,
  autoFocus,
}: CustomerFieldsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="customerName"
        label={t('calendar.counter.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('customerPhone')}
      />
      <FormTextField
        control={form.control}
        name="customerPhone"
        label={t('calendar.counter.phone')}
        placeholder={t('calendar.counter.optional')}
        autoComplete="off"
        inputMode="tel"
      />
    </>
  );
}
