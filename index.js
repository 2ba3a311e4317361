import 'react-native-get-random-values';
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeAdapters} from './src/platform/native';
import {parseReleaseApiUrl} from './src/platform/native/releaseApiUrl';

const adapters = createNativeAdapters({apiUrl: parseReleaseApiUrl(API_URL)});

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
