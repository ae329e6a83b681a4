// Installs Expo's URL and TextDecoder globals at launch instead of on first use of an Expo module.
import 'expo';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import releaseConfigJson from './release.config.json';
import {App} from './src/App';
import {createDeviceServices} from './src/native/createDeviceServices';
import {parseReleaseConfig} from './src/native/releaseConfig';
import {createServices} from './src/services/createServices';
import {createFirebaseClients} from './src/services/firebaseClients';
import {startSync} from './src/sync/startSync';

const config = parseReleaseConfig(releaseConfigJson);
const device = createDeviceServices(config);
const firebase = createFirebaseClients({
  firebaseOptions: config.firebase,
  persistence: getReactNativePersistence(createAsyncStorage('auth')),
});
const {mediaBaseUrl, pagesUrl} = config;
const sync = startSync(createServices({device, firebase, mediaBaseUrl, pagesUrl}));

AppRegistry.registerComponent(appName, () => () => <App sync={sync} />);
