import {zodResolver} from '@hookform/resolvers/zod';
import {t} from 'i18next';
import type {UseFormReturn} from 'react-hook-form';
import * as z from 'zod';
import {counterFieldsSchema} from '../../../domain/api/ownerCalendar';
import {findCounterPaymentErrors} from '../../../domain/rules/counter';

const {customerPhone, amount, paidAmount} = counterFieldsSchema.shape;

const counterFormSchema = counterFieldsSchema
  .omit({sport: true})
  .extend({
    customerPhone: z
      .string()
      .transform(text => text.trim() || null)
      .pipe(customerPhone),
    amount: z.number().nullable().pipe(amount),
    paidAmount: z.number().nullable().pipe(paidAmount),
  })
  .superRefine((payment, context) => {
    for (const [field, message] of Object.entries(
      findCounterPaymentErrors(payment),
    )) {
      context.addIssue({code: 'custom', path: [field], message});
    }
  });

type CounterFormValues = z.input<typeof counterFormSchema>;
export type CounterForm = UseFormReturn<
  CounterFormValues,
  unknown,
  z.output<typeof counterFormSchema>
>;

export const counterFormResolver = zodResolver(counterFormSchema, {
  // Applies to the amounts only, because the other schemas have their own messages.
  error: () => t('calendar.counter.invalidAmount'),
});
