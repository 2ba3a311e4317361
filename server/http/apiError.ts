import {
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorDetails,
  type FieldErrors,
} from '../../domain/api/errors';
import {SECOND_MS} from '../../domain/rules/time';

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }
}

/** Also the error for a resource that belongs to another user. */
export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError('not_found', `${resource} ${id} was not found`);
}

/** A well-formed request whose `fields` fail validation. */
export function createFieldsError(fields: FieldErrors): ApiError {
  return new ApiError(
    'invalid_fields',
    `Invalid fields: ${Object.keys(fields).join(', ')}`,
    {fields},
  );
}

export function assertNoFieldErrors(errors: FieldErrors): void {
  if (Object.keys(errors).length > 0) {
    throw createFieldsError(errors);
  }
}

export function createRetryLaterError(
  code: ErrorCode,
  message: string,
  delayMs: number,
): ApiError {
  return new ApiError(code, message, {
    retryAfterSeconds: Math.max(1, Math.ceil(delayMs / SECOND_MS)),
  });
}
