import type {Coordinates} from '@havali/domain';
import {createStore, type StoreApi} from 'zustand';
import type {CalendarEvent, ImagePickResult} from '../../src/services/device';
import type {PermissionStatus} from '../../src/services/deviceTypes';
import type {Alarm, AlarmRestriction, LocalNotification} from '../../src/services/notifier';

export const PERMISSION_NAMES = [
  'locationPermission',
  'calendarPermission',
  'notificationPermission',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `prompt` is not granted until the app requests it. */
export type FakePermission = PermissionStatus | 'prompt';

/** The stand-in phone's settings, followed by the recorded calls of the app. */
export interface FakeDeviceState extends Record<PermissionName, FakePermission> {
  platform: 'android' | 'ios';
  /** `FakeAppProcess` ends the app's process when this is cleared. */
  isAppOpen: boolean;
  isOnline: boolean;
  isInForeground: boolean;
  hasDialer: boolean;
  position: Coordinates | null;
  /** The error radius of `position`. */
  positionErrorMeters: number;
  imagePickStatus: ImagePickResult['status'];
  /** How many images a gallery selection returns, if the app allows that many. */
  pickedImageCount: number;
  alarmRestrictions: AlarmRestriction[];
  /** Set this to open a link, before or after launch; it is cleared on delivery. */
  pendingLinkUrl: string | null;
  /** Like `pendingLinkUrl`, for a tapped notification. */
  pendingNotificationUrl: string | null;

  dialedNumbers: string[];
  clipboardText: string;
  openedUrls: string[];
  sharedTexts: string[];
  settingsOpenCount: number;
  calendarEvents: Record<string, CalendarEvent>;
  notifications: LocalNotification[];
  alarms: Alarm[];
  isBackgroundTaskRegistered: boolean;
  reportedErrors: string[];
}

export type FakeDevice = StoreApi<FakeDeviceState>;

const DEFAULT_STATE: FakeDeviceState = {
  locationPermission: 'granted',
  calendarPermission: 'prompt',
  notificationPermission: 'granted',
  platform: 'android',
  isAppOpen: true,
  isOnline: true,
  isInForeground: true,
  hasDialer: true,
  position: {lat: 35.73, lng: 51.41},
  positionErrorMeters: 20,
  imagePickStatus: 'picked',
  pickedImageCount: 1,
  alarmRestrictions: [],
  pendingLinkUrl: null,
  pendingNotificationUrl: null,
  dialedNumbers: [],
  clipboardText: '',
  openedUrls: [],
  sharedTexts: [],
  settingsOpenCount: 0,
  calendarEvents: {},
  notifications: [],
  alarms: [],
  isBackgroundTaskRegistered: false,
  reportedErrors: [],
};

export function createFakeDevice(overrides: Partial<FakeDeviceState> = {}): FakeDevice {
  return createStore(() => ({...DEFAULT_STATE, ...overrides}));
}

export async function requestFakePermission(
  device: FakeDevice,
  name: PermissionName,
): Promise<PermissionStatus> {
  const permission = device.getState()[name];
  const status = permission === 'prompt' ? 'granted' : permission;
  device.setState({[name]: status});
  return status;
}

/** Passes the URL in `field` to `listener`, now and whenever it is set. Returns the unsubscribe function. */
export function watchPendingUrl(
  device: FakeDevice,
  field: 'pendingLinkUrl' | 'pendingNotificationUrl',
  listener: (url: string) => void,
): () => void {
  function deliverUrl(): void {
    const url = device.getState()[field];
    if (url !== null) {
      device.setState({[field]: null});
      listener(url);
    }
  }
  deliverUrl();
  return device.subscribe(deliverUrl);
}
