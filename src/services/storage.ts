import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Separate databases, so that evicting or clearing one cannot reach another.
export const stateStorage = createAsyncStorage('state');
export const outboxStorage = createAsyncStorage('outbox');
export const directoryCacheStorage = createAsyncStorage('directoryCache');
export const accountCacheStorage = createAsyncStorage('accountCache');
