import Bugsnag from '@bugsnag/react-native';
import {disabledCrashReporter} from '../disabledCrashReporter';
import type {CrashReporter} from '../types';

/** The key and the privacy options are native settings: see CrashReporting.kt and CrashReporting.swift. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return disabledCrashReporter;
  }
  try {
    Bugsnag.start();
  } catch (error) {
    console.warn(
      'Bugsnag has not started natively. Rebuild the app after setting BUGSNAG_API_KEY.',
      error,
    );
    return disabledCrashReporter;
  }
  return {
    setUserId: userId => Bugsnag.setUser(userId ?? undefined),
    reportError: error => Bugsnag.notify(error),
  };
}
