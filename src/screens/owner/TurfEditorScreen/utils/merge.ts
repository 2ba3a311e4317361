// A three-way merge, field by field, of the owner's edit and the turf on the server.
import isEqual from 'fast-deep-equal';
import type {
  TurfEdit,
  TurfFieldName,
  TurfValues,
} from '../../../../models/turfEditor';

export function pickFields<Values>(
  values: Values,
  names: (keyof Values)[],
): Partial<Values> {
  const picked: Partial<Values> = {};
  for (const name of names) {
    picked[name] = values[name];
  }
  return picked;
}

/** The fields that the owner changed to a value that the server does not have. */
export function listUnsavedFields(
  {baseValues, values}: TurfEdit,
  savedValues: TurfValues,
): TurfFieldName[] {
  return (Object.keys(values) as TurfFieldName[]).filter(
    name =>
      !isEqual(values[name], baseValues[name]) &&
      !isEqual(values[name], savedValues[name]),
  );
}

/** The unsaved fields that also changed on the server after the owner began to edit them. */
export function listConflicts(
  edit: TurfEdit,
  savedValues: TurfValues,
): TurfFieldName[] {
  return listUnsavedFields(edit, savedValues).filter(
    name => !isEqual(edit.baseValues[name], savedValues[name]),
  );
}

/** Takes `savedValues` for every field that has no unsaved change. */
export function rebaseEdit(edit: TurfEdit, savedValues: TurfValues): TurfEdit {
  const unsavedFields = listUnsavedFields(edit, savedValues);
  return {
    baseValues: {...savedValues, ...pickFields(edit.baseValues, unsavedFields)},
    values: {...savedValues, ...pickFields(edit.values, unsavedFields)},
  };
}
