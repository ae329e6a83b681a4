import {
  clearPhoneStorage,
  serializePhoneStorage,
  writePhoneFixture,
} from '../../../test/app/phoneStorage';
import {FORMAT_1_STATES} from '../../../test/format1/storeSamples';
import format2Phone from '../../../test/format2/phone.json';
import {outboxStorage, stateStorage} from '../../services/storage';
import {PERSISTED_STORES, connectStores} from '../../store/persistedStores';
import {Outbox} from '../outbox/Outbox';
import {migratePhoneStorage} from './migratePhoneStorage';

const {catalog, settings, searchHistory, providerDraft, session, support, followUps, saved} =
  FORMAT_1_STATES;

async function writeStates(overrides = {}) {
  for (const [key, state] of Object.entries({...FORMAT_1_STATES, ...overrides})) {
    await stateStorage.setItem(key, JSON.stringify({state, version: 1}));
  }
}

async function loadState(storageKey: string) {
  const disconnectStores = await connectStores(jest.fn());
  disconnectStores();
  return PERSISTED_STORES.find(store => store.storageKey === storageKey).getState();
}

async function loadOutboxItems() {
  const outbox = new Outbox(outboxStorage, jest.fn());
  await outbox.loadItems();
  return outbox.store.getState().items;
}

beforeEach(async () => {
  PERSISTED_STORES.forEach(store => store.resetState());
  await clearPhoneStorage();
});

it.each([
  ['catalog', catalog],
  ['settings', settings],
  ['searchHistory', searchHistory],
  ['providerDraft', providerDraft],
  ['followUps', {calendarLinks: followUps.calendarLinks}],
  ['session', {userId: 'customer-1', user: session.user, isProviderMode: true}],
  ['support', {draftText: 'سلام', acknowledgedMessages: support.acknowledgedMessages}],
  ['contacts', {recentCalls: [{providerId: 'provider-1', calledAt: null}]}],
  ['providerRecords', {recordsByProviderId: {'provider-1': {entry: saved.entries[0]}}}],
])('restores the %s store', async (storageKey, expectedState) => {
  await writeStates();

  await migratePhoneStorage();

  expect(await loadState(storageKey)).toMatchObject(expectedState);
});

it('moves every unsent write into the outbox, in order', async () => {
  await writeStates();

  await migratePhoneStorage();

  expect(await loadOutboxItems()).toMatchObject([
    {kind: 'contactEvent', id: 'call-2', authorId: 'customer-1'},
    {kind: 'contactClaim', payload: {eventId: 'call-1'}},
    {kind: 'savedProvider', payload: {providerId: 'provider-1', isSaved: true}},
    {kind: 'savedProvider', payload: {providerId: 'provider-2', isSaved: false}},
    {kind: 'supportMessage', id: 'message-2', authorId: 'customer-1', payload: {text: 'Second'}},
    {kind: 'preference', payload: {areNotificationsEnabled: false}},
  ]);
});

it("returns a guest's queued message to the draft", async () => {
  await writeStates({session: {userId: null, user: null}});

  await migratePhoneStorage();

  expect((await loadState('support')).draftText).toBe('Second\nسلام');
});

it('queues each write once after an interrupted run', async () => {
  await writeStates();
  jest.spyOn(stateStorage, 'setMany').mockRejectedValueOnce(new Error('disk I/O error'));
  await Promise.allSettled([migratePhoneStorage()]);

  await migratePhoneStorage();

  expect(await loadOutboxItems()).toHaveLength(6);
});

it('changes nothing at the second launch', async () => {
  await writeStates();
  await migratePhoneStorage();
  const expectedStorage = await serializePhoneStorage();

  await migratePhoneStorage();

  expect(await serializePhoneStorage()).toBe(expectedStorage);
});

it('records format 2 on a new installation', async () => {
  await migratePhoneStorage();

  expect(await stateStorage.getItem('format')).toBe('2');
});

describe('format 2', () => {
  const {format, saved, ...statesByKey} = format2Phone.databases.state;

  it.each(Object.entries(statesByKey))('restores the %s store', async (storageKey, state) => {
    await writePhoneFixture(format2Phone);

    await migratePhoneStorage();

    expect(await loadState(storageKey)).toMatchObject(state);
  });

  it('restores every queued write', async () => {
    await writePhoneFixture(format2Phone);

    await migratePhoneStorage();

    expect(await loadOutboxItems()).toMatchObject(Object.values(format2Phone.databases.outbox));
  });
});
