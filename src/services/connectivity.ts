import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

/** Reports network and foreground changes to the query cache. Returns the unsubscribe function. */
export function watchConnectivity(apiUrl: string): () => void {
  // NetInfo polls a Google address unless it is configured before the first subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any status proves that the network works. A 5xx is reported as a server error instead.
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
  });
  const unsubscribeNetInfo = NetInfo.addEventListener(state => {
    // Null means that a check is in progress, so the previous result stands.
    if (typeof state.isInternetReachable === 'boolean') {
      onlineManager.setOnline(state.isInternetReachable);
    }
  });
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}

/** Checks the network ahead of NetInfo's next poll when a request contradicts the known state. */
export function reportReachability(wasServerReached: boolean): void {
  if (wasServerReached !== onlineManager.isOnline()) {
    void NetInfo.refresh();
  }
}
