import {createFakeDevice, type FakeDevice} from '../fakes/fakeDeviceState';

const DEVICE_STORAGE_KEY = 'fakeDevice';

/** A stand-in phone that keeps its state across reloads and follows the browser's connectivity. */
export function createPreviewDevice(): FakeDevice {
  const device = createFakeDevice(JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'));
  device.subscribe(state => localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state)));
  window.addEventListener('online', () => device.setState({isOnline: true}));
  window.addEventListener('offline', () => device.setState({isOnline: false}));
  return device;
}
