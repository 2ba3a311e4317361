import {SECOND_MS} from '../../domain/rules/time';

/** Polling keeps availability current while the socket is down. */
export const AVAILABILITY_REFRESH_MS = 30 * SECOND_MS;

/** Search text is debounced, so that typing sends one request. */
export const SEARCH_DEBOUNCE_MS = 250;
