import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {directoryCache} from '../../services/queryCache';
import {migrateFormat1Cache} from './format1Cache';

const REPLICA = {rowsJsonByShardId: {}, updatedAt: {seconds: 1, nanoseconds: 0}};

it.each([
  ['tehran_group_plumbing', REPLICA],
  ['tehran_names', undefined],
])('converts the cached index %s to %j', async (indexKey, expectedData) => {
  const queryKey = ['listingIndex', indexKey];
  const queryHash = JSON.stringify(queryKey);
  const state = {data: REPLICA, dataUpdatedAt: Date.now()};
  await createAsyncStorage('cache').setItem(queryHash, JSON.stringify({queryKey, state}));

  await migrateFormat1Cache();

  expect(await directoryCache.persister.retrieveQuery(queryHash)).toEqual(expectedData);
});
