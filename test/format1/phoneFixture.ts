import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import fixture from './phone.json';

export const FORMAT_1_DEVICE_STATE = {
  alarms: fixture.alarms,
  calendarEvents: fixture.calendarEvents,
};

export async function writeFormat1Storage() {
  for (const [databaseName, valuesByKey] of Object.entries(fixture.databases)) {
    for (const [key, value] of Object.entries(valuesByKey)) {
      await createAsyncStorage(databaseName).setItem(key, JSON.stringify(value));
    }
  }
}
