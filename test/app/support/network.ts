import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';
import axios, {AxiosError} from 'axios';
import {httpClient} from '../../../src/services/api/httpClient';

const sendRequest = axios.getAdapter('fetch');
const listeners = new Set<NetInfoChangeHandler>();
let isOnline = true;
let droppedUrlSuffix: string | null = null;

function getNetworkState() {
  return {isConnected: isOnline, isInternetReachable: isOnline} as NetInfoState;
}

jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
  listeners.add(listener);
  listener(getNetworkState());
  return () => listeners.delete(listener);
});

httpClient.defaults.adapter = async config => {
  if (isOnline) {
    const response = await sendRequest(config);
    if (droppedUrlSuffix === null || !config.url?.endsWith(droppedUrlSuffix)) {
      return response;
    }
    droppedUrlSuffix = null;
  }
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

beforeEach(() => {
  isOnline = true;
  droppedUrlSuffix = null;
});

/** Cuts or restores the app's network. The test's own API clients stay connected. */
export function setAirplaneMode(isOn: boolean) {
  isOnline = !isOn;
  act(() => listeners.forEach(listener => listener(getNetworkState())));
}

/** The server handles the next request whose URL ends with `urlSuffix`, but its response never arrives. */
export function dropNextResponse(urlSuffix: string) {
  droppedUrlSuffix = urlSuffix;
}
