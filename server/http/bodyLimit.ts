import type {Request, RequestHandler} from 'express';
import {ApiError} from './apiError';

export const MAX_BODY_BYTES = 1024 * 1024;

export function getDeclaredBodyBytes(request: Request): number {
  return Number(request.headers['content-length'] ?? 0);
}

export function createBodyTooLargeError(): ApiError {
  return new ApiError('too_large', 'The request body exceeds 1 MB');
}

/** Express's parsers also apply the limit, but they respond only after reading the whole body. */
export const rejectLargeBody: RequestHandler = (request, _response, next) => {
  if (getDeclaredBodyBytes(request) > MAX_BODY_BYTES) {
    throw createBodyTooLargeError();
  }
  next();
};
