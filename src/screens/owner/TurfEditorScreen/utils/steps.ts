import type {FieldErrors} from '../../../../../domain/api/errors';
import {
  EDITOR_STEPS,
  type EditorStep,
  type TurfFieldName,
} from '../../../../models/turfEditor';

export const STEP_FIELDS: Record<EditorStep, TurfFieldName[]> = {
  name: ['name', 'contactPhone'],
  location: ['address', 'city', 'lat', 'lng'],
  sports: ['sports', 'facilities'],
  pitches: ['pitches'],
  hours: ['openingHours', 'slotMinutes', 'cancelWindowHours'],
  prices: ['pricePerHourBySport', 'priceBands'],
  photos: [],
};

export function listStepsOfFields(names: TurfFieldName[]): EditorStep[] {
  return EDITOR_STEPS.filter(step =>
    STEP_FIELDS[step].some(name => names.includes(name)),
  );
}

/** The distinct messages of the errors at or under any of `paths`. */
export function listErrorMessages(
  errors: FieldErrors,
  paths: string[],
): string[] {
  const messages = Object.entries(errors)
    .filter(([errorPath]) =>
      paths.some(path => `${errorPath}.`.startsWith(`${path}.`)),
    )
    .map(([, message]) => message);
  return [...new Set(messages)];
}
