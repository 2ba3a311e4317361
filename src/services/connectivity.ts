import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState, Platform} from 'react-native';

/** Reports network and foreground changes to the query cache. Returns the unsubscribe function. */
export function watchConnectivity(apiUrl: string): () => void {
  const healthUrl = `${apiUrl}/health`;
  // NetInfo polls a Google address unless it is configured before the first subscription.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    // Any status proves that the network works. A 5xx is reported as a server error instead.
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
  });
  const unsubscribeNetInfo = NetInfo.addEventListener(state => {
    // Null means that a check is in progress, so the previous result stands.
    if (typeof state.isInternetReachable === 'boolean') {
      onlineManager.setOnline(state.isInternetReachable);
    }
    // Despite `useNativeReachability`, Android's events call a network that Google has not validated unreachable.
    if (
      Platform.OS === 'android' &&
      state.isConnected &&
      !state.isInternetReachable
    ) {
      fetch(healthUrl, {method: 'HEAD'}).then(
        () => onlineManager.setOnline(true),
        () => reportReachability(false),
      );
    }
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    // A phone cuts the network of a background app, so a check made there can have failed.
    if (state === 'active' && !onlineManager.isOnline()) {
      void NetInfo.refresh();
    }
  });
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
