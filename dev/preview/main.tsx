// The browser preview's entry point: the emulators, and stand-ins for the phone.
import {SECOND_MS} from '@havali/domain';
import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {createServices} from '../../src/services/createServices';
import {createFirebaseClients} from '../../src/services/firebaseClients';
import {DEV_FIREBASE_OPTIONS, DEV_MEDIA_BASE_URL, connectEmulators} from '../connectEmulators';
import {FakeAppProcess} from '../fakes/FakeAppProcess';
import {createFakeDeviceServices} from '../fakes/fakeDeviceServices';
import {DEV_PAGES_URL} from '../ports';
import {DevPanel} from './panel/DevPanel';
import {PhoneFrame} from './PhoneFrame';
import {exposePreviewControls} from './previewControls';
import {createPreviewDevice} from './previewDevice';
import {readBrowserFile} from './readBrowserFile';

const firebase = createFirebaseClients({
  firebaseOptions: DEV_FIREBASE_OPTIONS,
  persistence: browserLocalPersistence,
});
connectEmulators(firebase);

const device = createPreviewDevice();
const services = createServices({
  firebase,
  device: createFakeDeviceServices(device),
  mediaBaseUrl: DEV_MEDIA_BASE_URL,
  pagesUrl: DEV_PAGES_URL,
  readUploadFile: readBrowserFile,
});
const appProcess = new FakeAppProcess(device, services);
setInterval(() => appProcess.fireDueAlarms(Date.now()), SECOND_MS);
exposePreviewControls(device, appProcess, firebase);

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <PhoneFrame device={device} appProcess={appProcess} />
    <DevPanel device={device} firebase={firebase} />
  </>,
);
