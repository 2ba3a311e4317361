import {requestPosition} from '../position';
import type {Locator} from '../types';

const TIMEOUT_MS = 15_000;

export const locator: Locator = {
  getPosition: () =>
    new Promise(resolve => {
      // The browser's own timeout does not run while its permission prompt is unanswered.
      const timer = setTimeout(() => resolve({status: 'timeout'}), TIMEOUT_MS);
      void requestPosition(navigator.geolocation, TIMEOUT_MS).then(result => {
        clearTimeout(timer);
        resolve(result);
      });
    }),
};
