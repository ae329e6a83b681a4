import {z} from 'zod';
import {failStorageCalls} from '../../test/app/phoneStorage';
import {stateStorage} from '../services/storage';
import {createPersistedStore} from './createPersistedStore';

const draftSchema = z.object({text: z.string(), items: z.array(z.object({count: z.int()}))});

async function createStore(storedJson: string) {
  await stateStorage.setItem('draft', storedJson);
  return createPersistedStore('draft', draftSchema, {text: '', items: []});
}

it('resets only the field that fails its schema', async () => {
  const store = await createStore('{"text":"Hello","items":[{"count":"7"}]}');

  await store.connectStorage(jest.fn());

  expect(store.getState()).toEqual({text: 'Hello', items: []});
});

it('loads the state after one failed read', async () => {
  const store = await createStore('{"text":"Hello"}');
  jest.spyOn(stateStorage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));

  await store.connectStorage(jest.fn());

  expect(store.getState().text).toBe('Hello');
});

it('does not overwrite a value that it could not read', async () => {
  const store = await createStore('{"text":"Hello"}');
  const restoreStorage = failStorageCalls(['getItem']);
  await Promise.allSettled([store.connectStorage(jest.fn())]);
  restoreStorage();

  store.setState({text: 'Other'});

  expect(await stateStorage.getItem('draft')).toBe('{"text":"Hello"}');
});
