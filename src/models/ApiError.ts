import type {ErrorCode, FieldErrors} from '../../domain/api/errors';

/** `offline` and `timeout` mean that no response arrived. */
type ApiErrorCode = ErrorCode | 'offline' | 'timeout';

/** The one error with which an API call rejects. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: FieldErrors;
  /** When a rate-limited call may be repeated, on the server's clock. */
  readonly retryAt: number | null;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: {fields?: FieldErrors; retryAt?: number} = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = details.fields ?? {};
    this.retryAt = details.retryAt ?? null;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A retry can succeed, and the server may have applied the failed request. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout', 'internal_error');
}
