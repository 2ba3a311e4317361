import 'react-native-get-random-values';
import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {createNativeAdapters} from '../src/platform/native';
import {addStandIns, DevApp} from './DevApp';

// An Android device reaches the dev server through `adb reverse`.
const adapters = addStandIns(
  createNativeAdapters({apiUrl: 'http://localhost:4110'}),
);

function Root(): ReactElement {
  return <DevApp adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
