import type {ReactElement} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CounterForm} from '../../utils/validation/counterForm';
import {SegmentedControl} from '../Control/SegmentedControl';
import {RupeeField} from '../Input/RupeeField';

const PAYMENT_OPTIONS = ['unpaid', 'cash', 'upi'] as const;

interface AmountFieldProps {
  form: CounterForm;
  name: 'amount' | 'paidAmount';
  label: string;
}

function AmountField({form, name, label}: AmountFieldProps): ReactElement {
  return (
    <View className="flex-1">
      <Controller
        control={form.control}
        name={name}
        render={({field, fieldState}) => (
          <RupeeField
            ref={field.ref}
            label={label}
            value={field.value}
            onChange={paise =>
              form.setValue(name, paise, {
                shouldDirty: true,
                shouldTouch: true,
                shouldValidate: fieldState.invalid,
              })
            }
            error={fieldState.error?.message}
          />
        )}
      />
    </View>
  );
}

export function PaymentFields({form}: {form: CounterForm}): ReactElement {
  const {t} = useTranslation();
  const paidMethod = useWatch({control: form.control, name: 'paidMethod'});

  const selectPayment = (option: (typeof PAYMENT_OPTIONS)[number]): void => {
    const {amount, paidAmount} = form.getValues();
    const isPaid = option !== 'unpaid';
    form.setValue('paidAmount', isPaid ? paidAmount || amount : 0);
    form.setValue('paidMethod', isPaid ? option : null, {shouldDirty: true});
  };

  return (
    <>
      <View className="flex-row gap-3">
        <AmountField
          form={form}
          name="amount"
          label={t('calendar.counter.price')}
        />
        {paidMethod !== null && (
          <AmountField
            form={form}
            name="paidAmount"
            label={t('calendar.counter.amountPaid')}
          />
        )}
      </View>
      <SegmentedControl
        label={t('calendar.counter.payment')}
        options={PAYMENT_OPTIONS.map(value => ({
          value,
          label: t(`calendar.counter.methods.${value}`),
        }))}
        value={paidMethod ?? 'unpaid'}
        onChange={selectPayment}
      />
    </>
  );
}
