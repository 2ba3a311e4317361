import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import type {ErrorBody} from '../../domain/api/errors';
import {ApiError} from './apiError';
import {createBodyTooLargeError} from './bodyLimit';

type ThrownError = Error & {code?: string; status?: number};

export function toApiError(error: ThrownError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (
    error.code === 'SQLITE_CONSTRAINT_TRIGGER' &&
    error.message === 'slot_taken'
  ) {
    return new ApiError(
      'slot_taken',
      'The interval overlaps a hold, booking or block on the same pitch',
    );
  }
  // Express and its body parsers set `status` on errors that the request caused.
  if (error.status === 413) {
    return createBodyTooLargeError();
  }
  if (error.status === 404) {
    return new ApiError('not_found', 'The file was not found');
  }
  if (error.status !== undefined && error.status < 500) {
    return new ApiError(
      'invalid_request',
      'The request URL, headers or body could not be parsed',
    );
  }
  return new ApiError(
    'internal_error',
    'Unexpected error; the log has details under X-Request-Id',
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: ThrownError, _request, response, _next) => {
    const {status, code, message, details} = toApiError(error);
    const isClientDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (code === 'internal_error' && !isClientDisconnect) {
      logger.error({
        requestId: response.getHeader('X-Request-Id'),
        stack: error.stack,
      });
    }
    if (response.headersSent) {
      // A broken connection keeps the client from taking a partial body for a complete one.
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds) {
      response.setHeader('Retry-After', details.retryAfterSeconds);
    }
    const body: ErrorBody = {error: {code, message, ...details}};
    response.status(status).json(body);
  };
}
