import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';
import type {Sport} from '../../../../../domain/api/catalog';
import type {FieldErrors} from '../../../../../domain/api/errors';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import type {
  TurfEdit,
  TurfFieldName,
  TurfValues,
} from '../../../../models/turfEditor';
import {
  createTurfFormSchema,
  type ParsedTurfForm,
} from '../../../../utils/validation/turfForm';
import {flattenErrors} from '../utils/flattenErrors';
import {listUnsavedFields, pickFields, rebaseEdit} from '../utils/merge';
import {createDefaultValues, toTurfValues} from '../utils/turfValues';

export type TurfStatus = OwnerTurf['status'];

/** `status` is the one last submitted, whose rules the errors follow. */
type FormValues = TurfValues & {status: TurfStatus};

export interface TurfForm extends TurfEdit {
  control: Control<FormValues, unknown, ParsedTurfForm>;
  errors: FieldErrors;
  unsavedFields: TurfFieldName[];
  updateValues(changes: Partial<TurfValues>): void;
  validateFields(names: TurfFieldName[]): Promise<boolean>;
  /** Resolves to null, and shows the errors, when the turf cannot have `status`. */
  parseValues(status: TurfStatus): Promise<ParsedTurfForm | null>;
  /** Takes the server's response to saving `submittedValues`, and keeps what was typed since. */
  markSaved(submittedValues: TurfValues, turf: OwnerTurf): void;
  discardChanges(): void;
  /** Replaces the owner's changes to these fields with the server's values. */
  discardFields(names: TurfFieldName[]): void;
}

function omitStatus({status: _status, ...values}: FormValues): TurfValues {
  return values;
}

function createEdit(turf: OwnerTurf | undefined): TurfEdit {
  const values = turf ? toTurfValues(turf) : createDefaultValues();
  return {baseValues: values, values};
}

/** `turf` is undefined until a new turf is first saved. */
export function useTurfForm(
  turf: OwnerTurf | undefined,
  storedEdit: TurfEdit | null,
  sports: Sport[],
): TurfForm {
  const [initialEdit] = useState(() => storedEdit ?? createEdit(turf));
  const [baseValues, setBaseValues] = useState(initialEdit.baseValues);
  const savedStatus = turf?.status ?? 'draft';
  const form = useForm<FormValues, unknown, ParsedTurfForm>({
    resolver: useMemo(
      () => zodResolver(createTurfFormSchema(sports)),
      [sports],
    ),
    defaultValues: {...initialEdit.values, status: savedStatus},
  });
  const {control, setValue, trigger} = form;
  const values = useWatch({control, compute: omitStatus});
  const errors = flattenErrors(form.formState.errors);
  const hasErrors = Object.keys(errors).length > 0;

  function applyEdit(edit: TurfEdit): void {
    setBaseValues(edit.baseValues);
    form.setValues(edit.values);
  }

  const rebaseOnTurf = useEffectEvent((savedTurf: OwnerTurf) =>
    applyEdit(rebaseEdit({baseValues, values}, toTurfValues(savedTurf))),
  );
  useEffect(() => {
    if (turf) {
      rebaseOnTurf(turf);
    }
  }, [turf]);

  useEffect(() => setValue('status', savedStatus), [savedStatus, setValue]);

  // Several rules span fields, so a change to one field can resolve the error of another.
  useEffect(() => {
    if (hasErrors) {
      void trigger();
    }
  }, [hasErrors, savedStatus, trigger, values]);

  return {
    control,
    baseValues,
    values,
    errors,
    unsavedFields: listUnsavedFields(
      {baseValues, values},
      turf ? toTurfValues(turf) : baseValues,
    ),
    updateValues: form.setValues,
    async validateFields(names) {
      // `trigger(names)` drops the errors of an array that has both its own error and an item's.
      await trigger(undefined, {shouldFocus: true});
      return names.every(name => !form.getFieldState(name).invalid);
    },
    parseValues(status) {
      setValue('status', status);
      return new Promise(resolve =>
        form.handleSubmit(resolve, () => resolve(null))(),
      );
    },
    markSaved(submittedValues, savedTurf) {
      const savedValues = toTurfValues(savedTurf);
      const laterEdit = {
        baseValues: submittedValues,
        values: omitStatus(form.getValues()),
      };
      applyEdit({
        ...rebaseEdit(laterEdit, savedValues),
        baseValues: savedValues,
      });
    },
    discardFields(names) {
      const savedFields = pickFields(createEdit(turf).values, names);
      applyEdit({
        baseValues: {...baseValues, ...savedFields},
        values: {...values, ...savedFields},
      });
    },
    discardChanges() {
      const edit = createEdit(turf);
      setBaseValues(edit.baseValues);
      form.reset({...edit.values, status: savedStatus});
    },
  };
}
