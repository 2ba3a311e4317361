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
  const updateMutation = useUpdateMe();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(nameFormSchema),
    values: {name: currentName},
  });
  return {
    control,
    isSaving: updateMutation.isPending,
    saveError: updateMutation.error,
    saveName: handleSubmit(changes =>
      updateMutation.mutate(changes, {onSuccess: onSaved}),
    ),
  };
}
