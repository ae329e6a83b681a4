import {
  AppError,
  createListingEntry,
  encodeListingEntry,
  getGroupIndexKey,
  listNameKeys,
  matchesNameKeys,
  stringifyShardRows,
  type ProviderProfile,
} from '@havali/domain';
import {onlineManager} from '@tanstack/react-query';
import {HomeNavigator} from '../../src/navigation/HomeNavigator';
import * as listingsApi from '../../src/services/api/listingsApi';
import * as providerPageApi from '../../src/services/api/providerPageApi';
import {createProviderFixture} from '../support/fixtures';
import {renderComponent} from './renderComponent';

afterEach(() => jest.restoreAllMocks());

function stubDirectoryReads(providers: ProviderProfile[]) {
  function readProviders() {
    if (!onlineManager.isOnline()) {
      throw new AppError('unreachable', 'The stand-in phone is offline');
    }
    return providers;
  }

  jest.spyOn(listingsApi, 'fetchIndexReplica').mockImplementation(async (_firebase, indexKey) => {
    const rows = readProviders()
      .filter(({cityId, groupIds}) =>
        groupIds.some(id => getGroupIndexKey(cityId, id) === indexKey),
      )
      .map(provider => encodeListingEntry(createListingEntry(provider)));
    return {
      rowsJsonByShardId: {[`${indexKey}_0`]: stringifyShardRows(rows)},
      updatedAt: {seconds: 1, nanoseconds: 0},
    };
  });
  jest
    .spyOn(listingsApi, 'fetchProvidersByName')
    .mockImplementation(async (_firebase, _cityId, nameKeys, maxCount) =>
      readProviders()
        .filter(({displayName}) => matchesNameKeys(listNameKeys(displayName), nameKeys))
        .slice(0, maxCount)
        .map(createListingEntry),
    );
  jest
    .spyOn(providerPageApi, 'fetchProvider')
    .mockImplementation(
      async (_firebase, providerId) => readProviders().find(({id}) => id === providerId) ?? null,
    );
}

/**
 * Renders the Home tab's stack without an emulator. The directory holds one provider for each item
 * of `providerOverrides`, by default the plumber Reza Ahmadi.
 */
export function renderHome(
  providerOverrides: Partial<ProviderProfile>[] = [{}],
  options: Parameters<typeof renderComponent>[1] = {},
) {
  stubDirectoryReads(providerOverrides.map(overrides => createProviderFixture(overrides)));
  return renderComponent(<HomeNavigator />, options);
}
