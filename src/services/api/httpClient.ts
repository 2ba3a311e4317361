import axios, {AxiosError, type AxiosResponse} from 'axios';
import {ERROR_STATUSES, type ErrorBody} from '../../../domain/api/errors';
import {SERVER_TIME_HEADER} from '../../../domain/api/route';
import {SECOND_MS} from '../../../domain/rules/time';
import {ApiError} from '../../models/ApiError';
import {getServerNow, recordServerTime} from '../../store/serverClock';
import {reportReachability} from '../connectivity';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    sentAt: number;
  }
}

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** A proxy in front of the server can answer with any body. */
type RequestFailure = AxiosError<Partial<ErrorBody> | null>;

function toApiError({code, message, response}: RequestFailure): ApiError {
  if (!response) {
    const isTimeout = code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'offline', message);
  }
  const error = response.data?.error;
  if (error && error.code in ERROR_STATUSES) {
    const {fields, retryAfterSeconds} = error;
    const retryAt =
      retryAfterSeconds === undefined
        ? undefined
        : getServerNow() + retryAfterSeconds * SECOND_MS;
    return new ApiError(error.code, error.message, {fields, retryAt});
  }
  const isTooLarge = response.status === ERROR_STATUSES.too_large;
  return new ApiError(isTooLarge ? 'too_large' : 'internal_error', message);
}

function recordOutcome(response: AxiosResponse | undefined): void {
  reportReachability(response !== undefined);
  const serverTime = response?.headers[SERVER_TIME_HEADER];
  if (serverTime) {
    recordServerTime(Number(serverTime), response.config.sentAt);
  }
}

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: {clarifyTimeoutError: true},
  // Repeats the key of an array instead of appending brackets.
  paramsSerializer: {indexes: null},
});

httpClient.interceptors.request.use(config => {
  config.sentAt = Date.now();
  return config;
});

httpClient.interceptors.response.use(
  response => {
    recordOutcome(response);
    return response;
  },
  (failure: RequestFailure) => {
    recordOutcome(failure.response);
    throw toApiError(failure);
  },
);
