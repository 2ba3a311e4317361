import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Control} from 'react-hook-form';
import * as z from 'zod';
import {nameSchema} from '../../../../domain/api/fields';
import {useUpdateMe} from './useUpdateMe';

const nameFormSchema = z.object({name: nameSchema});

export interface NameForm {
  control: Control<{name: string}>;
  isSaving: boolean;
  saveError: Error | null;
  saveName(): void;
}

export function useNameForm(
  currentName: string,
  onSaved?: () => void,
): NameForm {
  const update = useUpdateMe();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(nameFormSchema),
    values: {name: currentName},
  });
  return {
    control,
    isSaving: update.isPending,
    saveError: update.error,
    saveName: handleSubmit(changes =>
      update.mutate(changes, {onSuccess: onSaved}),
    ),
  };
}
