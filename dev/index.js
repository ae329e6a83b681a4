// The entry point of debug builds: the phone's own services, and the backend of `npm run dev`.
import './keepReactNativeFetch';
import 'expo';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createDeviceServices} from '../src/native/createDeviceServices';
import {createServices} from '../src/services/createServices';
import {createFirebaseClients} from '../src/services/firebaseClients';
import {startSync} from '../src/sync/startSync';
import {connectEmulators, DEV_FIREBASE_OPTIONS, DEV_MEDIA_BASE_URL} from './connectEmulators';
import {DEV_PAGES_URL} from './ports';

const device = createDeviceServices({bugsnagApiKey: ''});
const firebase = createFirebaseClients({
  firebaseOptions: DEV_FIREBASE_OPTIONS,
  persistence: getReactNativePersistence(createAsyncStorage('auth')),
});
connectEmulators(firebase);
const sync = startSync(
  createServices({device, firebase, mediaBaseUrl: DEV_MEDIA_BASE_URL, pagesUrl: DEV_PAGES_URL}),
);

AppRegistry.registerComponent(appName, () => () => <App sync={sync} />);
