import {t} from 'i18next';
import {LIMITS} from '../../../domain/rules/limits';
import {ApiError} from '../../models/ApiError';
import {getSecondsUntil} from '../../store/serverClock';
import {showToast} from './toast';

const MESSAGE_VALUES = {
  ...LIMITS,
  maxPhotoMegabytes: LIMITS.maxPhotoBytes / 1024 ** 2,
};

/** Rounds up, so that a retry after the stated wait is accepted. */
function formatRetryDelay(seconds: number): string {
  if (seconds < 60) {
    return t('errors.retryDelay.seconds', {count: seconds});
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? t('errors.retryDelay.minutes', {count: minutes})
    : t('errors.retryDelay.hours', {count: Math.ceil(minutes / 60)});
}

/** The sentence that tells the user what went wrong. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.codes.internal_error');
  }
  const [fieldMessage] = Object.values(error.fields);
  if (error.code === 'invalid_fields' && fieldMessage) {
    return fieldMessage;
  }
  const cause = t(`errors.codes.${error.code}`, MESSAGE_VALUES);
  return error.retryAt === null
    ? cause
    : t('errors.retryAfter', {
        cause,
        wait: formatRetryDelay(Math.max(1, getSecondsUntil(error.retryAt))),
      });
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
