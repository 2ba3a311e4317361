import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import * as z from 'zod';
import {reasonSchema} from '../../../../domain/api/fields';

const reasonFormSchema = z.object({reason: reasonSchema});
export type ReasonValues = z.output<typeof reasonFormSchema>;

export function useReasonForm(defaultReason = ''): UseFormReturn<ReasonValues> {
  return useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: {reason: defaultReason},
  });
}
