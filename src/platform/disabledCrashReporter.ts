import type {CrashReporter} from './types';

/** The reporter of a build that has no `BUGSNAG_API_KEY`. */
export const disabledCrashReporter: CrashReporter = {
  setUserId() {},
  reportError() {},
};
