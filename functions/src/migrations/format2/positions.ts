import {CITIES, isPositionPlausible} from '@havali/domain';
import {saveProvider} from '../../listings/saveProvider';
import type {MigrationStep} from '../migrationStep';

const CITY_CENTER_STEP: MigrationStep = {
  name: 'format2/cityCenters',
  collectionName: 'cities',
  async migrateDocument(_context, reference) {
    const center = CITIES.find(({id}) => id === reference.id)?.center;
    if (center) {
      await reference.update({center});
    }
  },
};

/** Format 1 accepts any position, and keeps it when the base district changes. */
const PROVIDER_POSITION_STEP: MigrationStep = {
  name: 'format2/positions',
  collectionName: 'providers',
  migrateDocument: (context, {id: providerId}) =>
    context.firestore.runTransaction(async transaction => {
      const {cities, providers} = context.collections;
      const provider = (await transaction.get(providers.doc(providerId))).data();
      if (!provider || provider.lat === null || provider.lng === null) {
        return;
      }
      const {cityId, baseDistrictId, lat, lng} = provider;
      const city = (await cities.doc(cityId).get()).data();
      if (!isPositionPlausible(city, baseDistrictId, {lat, lng})) {
        const center = city?.districts.find(({id}) => id === baseDistrictId)?.center;
        await saveProvider(context, transaction, provider, {
          ...provider,
          ...(center ?? {lat: null, lng: null}),
        });
      }
    }),
};

export const POSITION_STEPS = [CITY_CENTER_STEP, PROVIDER_POSITION_STEP];
