import {stateStorage} from '../services/storage';
import {connectStores, eraseUserStores} from './persistedStores';

it('keeps only the device stores in storage after eraseUserStores', async () => {
  await connectStores(jest.fn());

  await eraseUserStores();

  expect((await stateStorage.getAllKeys()).sort()).toEqual([
    'catalog',
    'clock',
    'followUps',
    'settings',
  ]);
});
