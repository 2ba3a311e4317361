import type * as z from 'zod';
import type {FieldErrors} from '../../domain/api/errors';
import {ApiError} from './apiError';

const MAX_REPORTED_ISSUES = 50;

/** Validates one part of a request, or throws a 400 that names each invalid field. */
export function parseRequestPart<Output>(
  partName: string,
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const fields: FieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || partName] ??= issue.message;
  }
  throw new ApiError(
    'invalid_request',
    `Invalid ${partName}: ${Object.keys(fields).join(', ')}`,
    {fields},
  );
}
