import type {ReactElement} from 'react';
import {App} from '../App';
import type {PlatformAdapters} from '../src/platform/types';
import {useSessionStore} from '../src/store/sessionStore';
import {localPushChannel} from './localPushChannel';
import {offlineMaps} from './map';
import {SmsInbox} from './SmsInbox';

export function addStandIns(adapters: PlatformAdapters): PlatformAdapters {
  return {
    ...adapters,
    maps: adapters.maps ?? offlineMaps,
    pushChannel: localPushChannel,
  };
}

export function DevApp({adapters}: {adapters: PlatformAdapters}): ReactElement {
  const isSignedOut = useSessionStore(state => state.status === 'signedOut');
  return (
    <>
      <App adapters={adapters} />
      {isSignedOut && <SmsInbox />}
    </>
  );
}
