import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {PitchRun} from '../../domain/rules/selection';
import {useSessionStore} from './sessionStore';
import {userStorage} from './storage';

interface PaymentState {
  /** The order last opened, and how many of its attempts had already failed. */
  lastAttempt: {orderId: string; failedAttemptCount: number} | null;
  /** The server drops a pending move once it ends, so its outcome is found by comparing with this. */
  awaitedMove: (PitchRun & {bookingId: string}) | null;
}

/** Persisted, because the app can be unloaded while the player is at the gateway. */
export const usePaymentStore = create(
  persist((): PaymentState => ({lastAttempt: null, awaitedMove: null}), {
    name: 'payment',
    storage: createJSONStorage(() => userStorage),
  }),
);

useSessionStore.subscribe(({status}) => {
  const {lastAttempt, awaitedMove} = usePaymentStore.getState();
  if (status === 'signedOut' && (lastAttempt || awaitedMove)) {
    usePaymentStore.setState(usePaymentStore.getInitialState());
  }
});
