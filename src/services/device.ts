import type {Coordinates, EpochMs} from '@havali/domain';
import type {ComponentType} from 'react';
import type {PermissionStatus, Unsubscribe} from './deviceTypes';
import type {Notifier} from './notifier';

export interface Dialer {
  /** `phone` has ASCII digits only. `cancelled` means that the user dismissed the system prompt. */
  dialNumber(phone: string): Promise<'opened' | 'cancelled' | 'unavailable'>;
}

export interface LocationService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when the phone has no position within the adapter's timeout. */
  getPosition(): Promise<Coordinates>;
  /** Rejects unless the phone has a current position whose error radius is at most `maxErrorMeters`. */
  getPrecisePosition(maxErrorMeters: number): Promise<Coordinates>;
}

export interface NetworkMonitor {
  /** Calls `onChange` with the current state, then on every change. */
  subscribe(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export interface ForegroundMonitor {
  /** Calls `onChange` with the current state, then on every change. A headless run is not in the foreground. */
  subscribe(onChange: (isInForeground: boolean) => void): Unsubscribe;
}

/** Lets iOS resume a suspended app briefly. Android runs no task, because its alarms start the app. */
export interface BackgroundTaskService {
  registerTask(): Promise<void>;
  /** The app is suspended again when `handler` resolves. */
  onRun(handler: () => Promise<void>): Unsubscribe;
}

export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: EpochMs;
  endsAt: EpochMs;
}

export interface CalendarService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<PermissionStatus>;
  /** Updates `eventId` if that event still exists, otherwise creates one. Returns the event's id. */
  saveEvent(event: CalendarEvent, eventId?: string): Promise<string>;
  removeEvent(eventId: string): Promise<void>;
}

export interface TimePickerProps {
  /** Minutes since midnight. */
  minuteOfDay: number;
  onConfirm: (minuteOfDay: number) => void;
  onDismiss: () => void;
}

/** The system time picker, which is open while the component is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;

export type ImageSource = 'camera' | 'gallery';

export interface LocalImage {
  uri: string;
}

export type ImagePickResult =
  {status: 'picked'; fileNames: string[]} | {status: 'cancelled' | 'blocked' | 'unavailable'};

export interface ImagePicker {
  /** Returns upright JPEGs of at most MAX_IMAGE_EDGE_PX, never enlarged and without metadata. */
  pickImages(source: ImageSource, maxCount: number): Promise<ImagePickResult>;
  /** Store the file name and never this URI: an iOS app update moves the app's directory. */
  getImageUri(fileName: string): string;
  /** Returns the file names of the picked images that are on the phone. */
  listImages(): Promise<string[]>;
  /** A picked image's file outlives restarts until this deletes it. */
  deleteImage(fileName: string): Promise<void>;
}

export interface SystemService {
  /** Returns a cryptographically random UUID. */
  createId(): string;
  copyText(text: string): void;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
  /** Opens `url` in the app that handles it, and rejects if there is none. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface LinkService {
  /** Reports each havali:// or https:// link once, including the link that launched the app. */
  onOpen(listener: (url: string) => void): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** The phone's capabilities. src/native implements them; dev/ has stand-ins. */
export interface DeviceServices {
  backgroundTask: BackgroundTaskService;
  calendar: CalendarService;
  crashReporter: CrashReporter;
  dialer: Dialer;
  foreground: ForegroundMonitor;
  imagePicker: ImagePicker;
  links: LinkService;
  location: LocationService;
  network: NetworkMonitor;
  notifier: Notifier;
  system: SystemService;
  TimePicker: TimePicker;
}
