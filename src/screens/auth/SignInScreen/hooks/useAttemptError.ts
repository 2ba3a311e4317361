import {ApiError} from '../../../../models/ApiError';
import {getErrorMessage} from '../../../../utils/helpers/errors';
import {useSecondsUntil} from '../../../../utils/hooks/Time/useSecondsUntil';

/** The message of a failed attempt. That of a 429 counts down, and disappears when the wait ends. */
export function useAttemptError(error: Error | null): string | undefined {
  const retryAt = error instanceof ApiError ? error.retryAt : null;
  const waitSeconds = useSecondsUntil(retryAt ?? 0);
  const hasWaitEnded = retryAt !== null && waitSeconds === 0;
  return error && !hasWaitEnded ? getErrorMessage(error) : undefined;
}
