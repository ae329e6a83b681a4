import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createOrderedStorage} from './orderedStorage';

// Separate databases, so that evicting or clearing one cannot reach another.
export const stateStorage = createOrderedStorage(createAsyncStorage('state'));
export const outboxStorage = createOrderedStorage(createAsyncStorage('outbox'));
export const directoryCacheStorage = createOrderedStorage(createAsyncStorage('directoryCache'));
export const accountCacheStorage = createOrderedStorage(createAsyncStorage('accountCache'));
