import {focusManager} from '@tanstack/react-query';
import type {Notifier} from '../platform/types';

const permissionRequests = new WeakMap<Notifier, Promise<boolean>>();

function waitForForeground(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = focusManager.subscribe(checkFocus);
    function checkFocus(): void {
      if (focusManager.isFocused()) {
        unsubscribe();
        resolve();
      }
    }
    checkFocus();
  });
}

/**
 * Asks at most once per launch. The app is not in the foreground while the location prompt is
 * open, and Android drops a permission request that overlaps another.
 */
export function requestNotificationPermission(
  notifier: Notifier,
): Promise<boolean> {
  const request =
    permissionRequests.get(notifier) ??
    waitForForeground().then(() => notifier.requestPermission());
  permissionRequests.set(notifier, request);
  return request;
}
