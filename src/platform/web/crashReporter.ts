import type {Client} from '@bugsnag/js';
import {disabledCrashReporter} from '../disabledCrashReporter';
import type {CrashReporter} from '../types';

async function startBugsnag(apiKey: string): Promise<Client> {
  const {default: Bugsnag} = await import('@bugsnag/js');
  return Bugsnag.start({
    apiKey,
    // The user id is the only personal data that a report may carry.
    autoTrackSessions: false,
    collectUserIp: false,
    enabledBreadcrumbTypes: [],
    generateAnonymousId: false,
    onError: event => {
      // Both default to the page's address, which can hold a booking id.
      event.context = undefined;
      event.request.url = undefined;
    },
  });
}

export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return disabledCrashReporter;
  }
  // The app keeps running when the chunk fails to download.
  const pendingClient = startBugsnag(apiKey).catch(() => null);
  return {
    setUserId(userId) {
      void pendingClient.then(client => client?.setUser(userId ?? undefined));
    },
    reportError(error) {
      void pendingClient.then(client => client?.notify(error));
    },
  };
}
