/* eslint-env browser */
import type {Page} from '@playwright/test';
import type {Role} from '../../../domain/api/account';

/** Runs in the browser. AsyncStorage keeps each named storage in an IndexedDB database. */
function writeBrowserStorage({session, role}: {session: string; role: Role}) {
  localStorage.setItem('pitchlight.tokens', session);
  return new Promise<void>((resolve, reject) => {
    const request = indexedDB.open('user');
    request.onupgradeneeded = () =>
      request.result.createObjectStore('entries').put(role, 'role');
    request.onsuccess = () => resolve(request.result.close());
    request.onerror = () => reject(request.error);
  });
}

/** Stores what an earlier sign-in would have left in the browser, without loading the app. */
export async function seedSession(page: Page, session: string, role: Role) {
  await page.goto('/health');
  await page.evaluate(writeBrowserStorage, {session, role});
}
