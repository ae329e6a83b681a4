import {createListingEntry} from '@havali/domain';
import {createProviderFixture} from '../../../test/support/fixtures';
import {outboxStorage} from '../../services/storage';
import {addRecentCall} from '../../store/contactStore';
import {PERSISTED_STORES} from '../../store/persistedStores';
import {useProviderRecordStore} from '../../store/providerRecordStore';
import {Outbox} from '../outbox/Outbox';
import {applyRecordToPage} from './providerPages';
import {
  MAX_EVICTABLE_RECORD_COUNT,
  applyProviderRecords,
  ensureProviderRecord,
  getProviderRecord,
  recordListAnswer,
  recordProviderAnswer,
} from './providerRecords';

const PROVIDER = createProviderFixture({id: 'provider-1'});
const ENTRY = createListingEntry(PROVIDER);
const PAGE = {provider: PROVIDER, content: {portfolio: [], reviews: []}};
const sync = {outbox: new Outbox(outboxStorage, jest.fn())};

function resolveEntries(entries) {
  return applyProviderRecords(entries, useProviderRecordStore.getState().recordsByProviderId);
}

function fillRecords() {
  for (let index = 0; index < MAX_EVICTABLE_RECORD_COUNT; index++) {
    recordProviderAnswer(sync, `other-${index}`, null);
  }
}

beforeEach(() => PERSISTED_STORES.forEach(store => store.resetState()));

it('lists a provider again when a later list contains it', () => {
  recordProviderAnswer(sync, ENTRY.id, null);

  recordListAnswer(sync, [ENTRY]);

  expect(resolveEntries([ENTRY])).toEqual([ENTRY]);
});

it('keeps a server answer when an older card is opened', () => {
  recordProviderAnswer(sync, ENTRY.id, null);

  ensureProviderRecord(sync, ENTRY);

  expect(getProviderRecord(ENTRY.id).entry).toBeNull();
});

it('does not apply the copy of one cached card to another list', () => {
  ensureProviderRecord(sync, {...ENTRY, reviewCount: 7});

  expect(resolveEntries([ENTRY])).toEqual([ENTRY]);
});

it('evicts the least recently written record', () => {
  recordProviderAnswer(sync, ENTRY.id, ENTRY);

  fillRecords();

  expect(getProviderRecord(ENTRY.id)).toBeUndefined();
});

it('never evicts a recently called provider', () => {
  recordProviderAnswer(sync, ENTRY.id, ENTRY);
  addRecentCall({providerId: ENTRY.id, calledAt: 1});

  fillRecords();

  expect(getProviderRecord(ENTRY.id).entry).toEqual(ENTRY);
});

it("shows a list's newer number on a cached page", () => {
  recordProviderAnswer(sync, ENTRY.id, {...ENTRY, contactPhone: '09120001122'});

  expect(applyRecordToPage(PAGE, getProviderRecord(ENTRY.id)).provider.contactPhone).toBe(
    '09120001122',
  );
});

it('omits the cached reviews of a page when a list has a newer rating', () => {
  recordProviderAnswer(sync, ENTRY.id, {...ENTRY, reviewCount: 1, ratingAvg: 4});

  expect(applyRecordToPage(PAGE, getProviderRecord(ENTRY.id)).content).toBeNull();
});
