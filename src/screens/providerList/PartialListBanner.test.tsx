import {AppError} from '@havali/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {getListedNames} from '../../../test/app/directory';
import {createTestApp, pressControl} from '../../../test/app/testApp';
import * as firestoreReads from '../../services/api/firestoreReads';

const {awaitServerResponse} = firestoreReads;

afterEach(() => jest.restoreAllMocks());

/** Passes the id of each downloaded shard to `handleShard`, which may delay or fail the response. */
function interceptShards(handleShard) {
  jest.spyOn(firestoreReads, 'awaitServerResponse').mockImplementation(async (...args) => {
    const response = await awaitServerResponse(...args);
    const shards = response?.docs?.filter(({ref}) => ref.parent.id === 'listingShards') ?? [];
    await Promise.all(shards.map(shard => handleShard(shard.id)));
    return response;
  });
}

/** Ali and Omid fill the first shard, and Sara is in the second. */
async function openListOfTwoShards(handleSecondShard) {
  const app = createTestApp();
  for (const name of ['Ali', 'Omid', 'Sara']) {
    await app.backend.insertProvider({
      id: name,
      displayName: name,
      districts: ['x'.repeat(100_000)],
    });
  }
  interceptShards(shardId => shardId.endsWith('_1') && handleSecondShard());
  await app.launchApp();
  await pressControl('Plumbing');
  return app;
}

function failRequest() {
  throw new AppError('unreachable', 'Injected timeout');
}

it('shows the first shard while the second downloads', async () => {
  await openListOfTwoShards(() => new Promise(() => {}));

  await screen.findByText('Loading the rest of the list: 2 so far');

  expect(getListedNames()).toEqual(['Ali', 'Omid']);
});

it('states no total while a shard is missing', async () => {
  await openListOfTwoShards(failRequest);

  await screen.findByText('Only part of this list has loaded.');

  expect(screen.queryByText(/specialists in Tehran/)).toBeNull();
});

it('downloads only the missing shard after a failure and a restart', async () => {
  const app = await openListOfTwoShards(failRequest);
  await screen.findByText('Only part of this list has loaded.');
  const handleShard = jest.fn();
  interceptShards(handleShard);
  await app.restartApp();

  await pressControl('Plumbing');

  await waitFor(() => expect(getListedNames()).toEqual(['Ali', 'Omid', 'Sara']));
  expect(handleShard.mock.calls).toEqual([['tehran_group_plumbing_1']]);
});
