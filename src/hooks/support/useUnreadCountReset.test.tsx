import {act, waitFor} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createUserFixture} from '../../../test/support/fixtures';
import {useUnreadCountReset} from './useUnreadCountReset';

function ThreadEnd() {
  useUnreadCountReset(true);
  return null;
}

async function listQueuedPayloads({isOnline}) {
  const {sync} = renderComponent(<ThreadEnd />, {
    user: createUserFixture({unreadSupportCount: 1}),
    deviceState: {isOnline},
  });
  // The outbox runs its operations in order, so this resolves after any enqueued write.
  await sync.outbox.loadItems();
  return sync.outbox.store.getState().items.map(({payload}) => payload);
}

it('resets the unread count at the end of the thread', async () => {
  expect(await listQueuedPayloads({isOnline: true})).toEqual([{unreadSupportCount: 0}]);
});

it('keeps the unread count offline, because the cached thread may lack the reply', async () => {
  expect(await listQueuedPayloads({isOnline: false})).toEqual([]);
});

it('withdraws an unsent reset when the user leaves the thread', async () => {
  const {sync, navigation} = renderComponent(<ThreadEnd />, {
    user: createUserFixture({unreadSupportCount: 1}),
    canGoBack: true,
  });
  await waitFor(() => expect(sync.outbox.store.getState().items).toHaveLength(1));

  await act(async () => navigation.goBack());

  await sync.outbox.loadItems();
  expect(sync.outbox.store.getState().items).toEqual([]);
});
