import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {CheckoutOrder} from '../../domain/api/payments';
import type {PitchRun} from '../../domain/rules/selection';
import {HOUR_MS} from '../../domain/rules/time';
import {getServerNow} from './serverClock';
import {useSessionStore} from './sessionStore';
import {userStorage} from './storage';

/** More than the orders that one player can have in flight. */
const MAX_OPENED_ORDER_COUNT = 20;
const MAX_INTERRUPTION_MS = HOUR_MS;

interface PaymentState {
  /** Newest first, each with how many of its attempts had failed when it was last opened. */
  openedOrders: {orderId: string; failedAttemptCount: number}[];
  /** Set while the gateway's page is open. At launch it means that the app was killed there. */
  gatewaySession: {returnUrl: string; openedAt: number} | null;
  /** The server drops a pending move once it ends, so its outcome is found by comparing with this. */
  awaitedMove: (PitchRun & {bookingId: string}) | null;
}

/** Persisted, because the app can be unloaded while the player is at the gateway. */
export const usePaymentStore = create(
  persist(
    (): PaymentState => ({
      openedOrders: [],
      gatewaySession: null,
      awaitedMove: null,
    }),
    {
      name: 'payment',
      storage: createJSONStorage(() => userStorage),
      skipHydration: true,
    },
  ),
);

/** Resolves once the state is stored. */
export async function beginGatewaySession(
  {orderId, returnUrl}: CheckoutOrder,
  failedAttemptCount: number,
): Promise<void> {
  await usePaymentStore.setState(({openedOrders}) => ({
    openedOrders: [
      {orderId, failedAttemptCount},
      ...openedOrders.filter(order => order.orderId !== orderId),
    ].slice(0, MAX_OPENED_ORDER_COUNT),
    gatewaySession: {returnUrl, openedAt: getServerNow()},
  }));
}

export function endGatewaySession(): void {
  usePaymentStore.setState({gatewaySession: null});
}

/** Returns, once, the return URL of the payment during which the app was recently killed. */
export function takeInterruptedReturnUrl(): string | null {
  const {gatewaySession} = usePaymentStore.getState();
  if (!gatewaySession) {
    return null;
  }
  endGatewaySession();
  const isRecent =
    getServerNow() - gatewaySession.openedAt < MAX_INTERRUPTION_MS;
  return isRecent ? gatewaySession.returnUrl : null;
}

useSessionStore.subscribe(({status}) => {
  const {openedOrders, awaitedMove} = usePaymentStore.getState();
  if (status === 'signedOut' && (openedOrders.length > 0 || awaitedMove)) {
    usePaymentStore.setState(usePaymentStore.getInitialState());
  }
});
