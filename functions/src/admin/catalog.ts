import {AppError, CATALOG_UPDATED_AT} from '@havali/domain';
import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {MIN_ADDED_CITY_UPDATED_AT, isShippedCity, writeCatalog} from './writeCatalog';

/** Also replaces a city that was added earlier, provided that it keeps every district. */
export const addCity = defineAdminCallable('addCity', async (context, admin, city) => {
  if (isShippedCity(city.id)) {
    throw new AppError(
      'invalidInput',
      `id: ${city.id} ships with the app; change it through publishCatalog`,
    );
  }
  await context.firestore.runTransaction(async transaction => {
    const reference = context.collections.cities.doc(city.id);
    const storedDistricts = (await transaction.get(reference)).data()?.districts ?? [];
    const districtIds = new Set(city.districts.map(({id}) => id));
    const removedDistrict = storedDistricts.find(({id}) => !districtIds.has(id));
    if (removedDistrict) {
      throw new AppError(
        'invalidInput',
        `districts: ${removedDistrict.id} is missing, and providers may refer to it`,
      );
    }
    transaction.set(reference, {
      ...city,
      updatedAt: Math.max(context.clock.now(), MIN_ADDED_CITY_UPDATED_AT),
    });
    await writeAuditEntry(
      context,
      {adminId: admin.id, action: 'addCity', subjectUserId: null, details: {cityId: city.id}},
      transaction,
    );
  });
});

export const publishCatalog = defineAdminCallable('publishCatalog', async (context, admin) => {
  await writeAuditEntry(context, {
    adminId: admin.id,
    action: 'publishCatalog',
    subjectUserId: null,
    details: {updatedAt: CATALOG_UPDATED_AT},
  });
  await writeCatalog(context);
});
