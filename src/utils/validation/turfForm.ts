import * as z from 'zod';
import type {Sport} from '../../../domain/api/catalog';
import {turfFieldsSchema} from '../../../domain/api/ownerTurfs';
import {pitchSchema} from '../../../domain/api/turfs';
import {findTurfErrors} from '../../../domain/rules/publishing';

const fieldsSchema = turfFieldsSchema.omit({photoUrls: true}).extend({
  contactPhone: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(turfFieldsSchema.shape.contactPhone),
  pitches: z.array(pitchSchema),
});

export type ParsedTurfForm = z.output<typeof fieldsSchema>;

/** Validates the fields, and the rules for a turf with the form's `status`. */
export function createTurfFormSchema(sports: Sport[]): typeof fieldsSchema {
  return fieldsSchema.superRefine(
    (turf, context) => {
      for (const [path, message] of Object.entries(
        findTurfErrors(turf, sports),
      )) {
        context.addIssue({code: 'custom', path: path.split('.'), message});
      }
    },
    // Also runs when a field is invalid, so that one attempt reports every error.
    {when: () => true},
  );
}
