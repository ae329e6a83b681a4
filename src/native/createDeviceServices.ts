import {Platform} from 'react-native';
import type {DeviceServices} from '../services/device';
import {AndroidTimePicker} from './AndroidTimePicker';
import {syncNativeAppearance} from './appearance';
import {createBackgroundTask} from './backgroundTask';
import {calendar} from './calendar';
import {createCrashReporter} from './crashReporter';
import {dialer} from './dialer';
import {foreground} from './foreground';
import {imagePicker} from './imagePicker';
import {IosTimePicker} from './IosTimePicker';
import {createLinkService} from './links';
import {createLocationService} from './location';
import {createNetworkMonitor} from './network';
import {createNotifier} from './notifier';
import type {ReleaseConfig} from './releaseConfig';
import {system} from './system';

export function createDeviceServices(config: Pick<ReleaseConfig, 'bugsnagApiKey'>): DeviceServices {
  syncNativeAppearance();
  return {
    backgroundTask: createBackgroundTask(),
    calendar,
    crashReporter: createCrashReporter(config.bugsnagApiKey),
    dialer,
    foreground,
    imagePicker,
    links: createLinkService(),
    location: createLocationService(),
    network: createNetworkMonitor(),
    notifier: createNotifier(),
    system,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
