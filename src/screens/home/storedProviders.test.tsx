import {createListingEntry} from '@havali/domain';
import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {addRecentCall, useContactStore} from '../../store/contactStore';
import {recordProviderAnswer} from '../../sync/providers/providerRecords';
import {ProviderListScreen} from '../providerList/ProviderListScreen';
import {SearchScreen} from '../search/SearchScreen';
import {HomeScreen} from './HomeScreen';
import {MyProvidersScreen} from './MyProvidersScreen';

/** Adds a recent call at the top of the list. A null `entry` is a provider that is not listed. */
function addCalledProvider(sync, providerId, entry) {
  addRecentCall({providerId, calledAt: Date.now()});
  recordProviderAnswer(sync, providerId, entry);
}

async function pressFirstRemove() {
  const [button] = await screen.findAllByRole('button', {name: 'Remove'});
  await userEvent.press(button);
}

describe.each([
  ['My specialists', <MyProvidersScreen route={{params: {listName: 'recent'}}} />],
  ['Home', <HomeScreen />],
])('after Remove on %s', (_screenName, element) => {
  it('a second tap does not remove the next row', async () => {
    const {sync} = renderComponent(element);
    addCalledProvider(sync, 'second', null);
    addCalledProvider(sync, 'first', null);
    await pressFirstRemove();

    await pressFirstRemove();

    expect(useContactStore.getState().recentCalls).toMatchObject([{providerId: 'second'}]);
  });

  it('a second tap does not call the next row', async () => {
    const {sync, device} = renderComponent(element);
    addCalledProvider(sync, 'second', createListingEntry(createProviderFixture({id: 'second'})));
    addCalledProvider(sync, 'first', null);
    await pressFirstRemove();

    await userEvent.press(screen.getByRole('button', {name: 'Call Reza Ahmadi'}));

    expect(device.getState().dialedNumbers).toEqual([]);
  });

  it('the next row can be removed offline after a pause', async () => {
    const {sync} = renderComponent(element, {deviceState: {isOnline: false}});
    addCalledProvider(sync, 'second', null);
    addCalledProvider(sync, 'first', null);
    await pressFirstRemove();
    await waitFor(() => expect(screen.getByRole('button', {name: 'Remove'})).toBeEnabled());

    await pressFirstRemove();

    expect(useContactStore.getState().recentCalls).toEqual([]);
  });
});

it.each([
  ['Home', <HomeScreen />],
  ['Search', <SearchScreen />],
  ['a list', <ProviderListScreen route={{params: {categoryId: 'plumbing'}}} />],
  ['the saved list', <MyProvidersScreen route={{params: {listName: 'saved'}}} />],
])('shows a permanently failed call on %s', async (_screenName, element) => {
  const {outbox} = renderComponent(element).sync;
  const payload = {providerId: 'provider-1', installationId: 'phone-1', at: Date.now()};
  await outbox.enqueueItem({kind: 'contactEvent', id: 'call-1', payload});

  await outbox.markItemFailed(outbox.store.getState().items[0], 'invalidInput');

  expect(await screen.findByText('A call was not added to your history')).toBeOnTheScreen();
});
