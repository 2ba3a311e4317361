import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import {SECOND_MS} from '../../domain/rules/time';
import {deviceStorage} from './storage';

/** `offsetMs` is the server's clock minus the device's. It is persisted for offline starts. */
export const serverClockStore = createStore(
  persist(() => ({offsetMs: 0}), {
    name: 'serverClock',
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);

export function getServerNow(): number {
  return toServerTime(Date.now());
}

/** The whole seconds left until `instant`, rounded up and at least 0. */
export function getSecondsUntil(instant: number): number {
  return Math.max(0, Math.ceil((instant - getServerNow()) / SECOND_MS));
}

export function toServerTime(deviceTime: number): number {
  return deviceTime + serverClockStore.getState().offsetMs;
}

export function toDeviceTime(serverTime: number): number {
  return serverTime - serverClockStore.getState().offsetMs;
}

/**
 * The server read `serverTime` between `sentAt` and now. An offset that fits this range is
 * kept, so a slow response does not move the clock.
 */
export function recordServerTime(serverTime: number, sentAt: number): void {
  const {offsetMs} = serverClockStore.getState();
  const minOffsetMs = serverTime - Date.now();
  const maxOffsetMs = serverTime - sentAt;
  if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    serverClockStore.setState({offsetMs: minOffsetMs});
  }
}
