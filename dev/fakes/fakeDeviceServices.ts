import type {Coordinates} from '@havali/domain';
import type {
  CalendarService,
  DeviceServices,
  Dialer,
  ForegroundMonitor,
  ImagePicker,
  LocationService,
  NetworkMonitor,
} from '../../src/services/device';
import {DEV_SERVER_URL} from '../ports';
import {createFakeBackgroundTask} from './fakeBackgroundTask';
import {requestFakePermission, watchPendingUrl, type FakeDevice} from './fakeDeviceState';
import {createFakeNotifier} from './fakeNotifier';
import {FakeTimePicker} from './FakeTimePicker';

function createFakeCalendar(device: FakeDevice): CalendarService {
  return {
    hasPermission: async () => device.getState().calendarPermission === 'granted',
    requestPermission: () => requestFakePermission(device, 'calendarPermission'),
    async saveEvent(event, eventId = crypto.randomUUID()) {
      device.setState(({calendarEvents}) => ({
        calendarEvents: {...calendarEvents, [eventId]: event},
      }));
      return eventId;
    },
    async removeEvent(eventId) {
      const {[eventId]: removedEvent, ...calendarEvents} = device.getState().calendarEvents;
      device.setState({calendarEvents});
    },
  };
}

function createFakeDialer(device: FakeDevice): Dialer {
  return {
    async dialNumber(phone) {
      if (!device.getState().hasDialer) {
        return 'unavailable';
      }
      device.setState(({dialedNumbers}) => ({dialedNumbers: [...dialedNumbers, phone]}));
      return 'opened';
    },
  };
}

function createFakeImagePicker(device: FakeDevice): ImagePicker {
  let imageNumber = 0;
  return {
    async pickImages(source, maxCount) {
      const {imagePickStatus: status, pickedImageCount} = device.getState();
      if (status !== 'picked') {
        return {status};
      }
      const length = source === 'camera' ? 1 : Math.min(maxCount, pickedImageCount);
      return {status, fileNames: Array.from({length}, () => `${imageNumber++}.png`)};
    },
    getImageUri: fileName => `${DEV_SERVER_URL}/storage/samples/${fileName}`,
    listImages: async () => [],
    deleteImage: async () => {},
  };
}

function createFakeLocation(device: FakeDevice): LocationService {
  async function readPosition(maxErrorMeters: number): Promise<Coordinates> {
    const {position, positionErrorMeters} = device.getState();
    if (!position || positionErrorMeters > maxErrorMeters) {
      throw new Error(`The fake device has no position within ${maxErrorMeters} m`);
    }
    return position;
  }

  return {
    hasPermission: async () => device.getState().locationPermission === 'granted',
    requestPermission: () => requestFakePermission(device, 'locationPermission'),
    getPosition: () => readPosition(Infinity),
    getPrecisePosition: readPosition,
  };
}

function createFakeMonitor(
  device: FakeDevice,
  field: 'isOnline' | 'isInForeground',
): NetworkMonitor & ForegroundMonitor {
  return {
    subscribe(onChange) {
      onChange(device.getState()[field]);
      return device.subscribe((state, previousState) => {
        if (state[field] !== previousState[field]) {
          onChange(state[field]);
        }
      });
    },
  };
}

/** Stand-ins for the phone, which the browser preview and the screen tests drive through `device`. */
export function createFakeDeviceServices(device: FakeDevice): DeviceServices {
  return {
    backgroundTask: createFakeBackgroundTask(device),
    calendar: createFakeCalendar(device),
    crashReporter: {
      reportError: error =>
        device.setState(({reportedErrors}) => ({
          reportedErrors: [...reportedErrors, String(error)],
        })),
    },
    dialer: createFakeDialer(device),
    foreground: createFakeMonitor(device, 'isInForeground'),
    imagePicker: createFakeImagePicker(device),
    links: {onOpen: listener => watchPendingUrl(device, 'pendingLinkUrl', listener)},
    location: createFakeLocation(device),
    network: createFakeMonitor(device, 'isOnline'),
    notifier: createFakeNotifier(device),
    system: {
      createId: () => crypto.randomUUID(),
      copyText: clipboardText => device.setState({clipboardText}),
      shareText: async text =>
        device.setState(({sharedTexts}) => ({sharedTexts: [...sharedTexts, text]})),
      openUrl: async url => device.setState(({openedUrls}) => ({openedUrls: [...openedUrls, url]})),
      openAppSettings: async () =>
        device.setState(({settingsOpenCount}) => ({settingsOpenCount: settingsOpenCount + 1})),
    },
    TimePicker: FakeTimePicker,
  };
}
