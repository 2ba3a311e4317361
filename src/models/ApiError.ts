import type {
  ErrorCode,
  ErrorDetails,
  FieldErrors,
} from '../../domain/api/errors';

/** `offline` and `timeout` mean that no response arrived. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout';

/** The one error with which an API call rejects. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: FieldErrors;
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
