import {getFirstStatisticsDayKey, normalizeSearchText, type Demand} from '@havali/domain';
import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import type {Context} from '../core/context';
import {readListingEntries} from '../listings/readListingEntries';
import {getSupportThreads} from '../support/supportThreads';

const MAX_ROW_COUNT = 30;

/** Spellings of one name count together, and each account counts once per city. */
async function readCityDemand(context: Context): Promise<Demand['cities']> {
  // Ordering by a field selects the documents that have it.
  const threads = await getSupportThreads(context).orderBy('requestedCities').get();
  const citiesByKey = new Map<string, {name: string; userIds: Set<string>}>();
  for (const thread of threads.docs) {
    for (const name of thread.data().requestedCities ?? []) {
      const key = normalizeSearchText(name).replaceAll(' ', '');
      const city = citiesByKey.get(key) ?? {name, userIds: new Set()};
      city.userIds.add(thread.id);
      citiesByKey.set(key, city);
    }
  }
  return [...citiesByKey.values()]
    .map(({name, userIds}) => ({name, userCount: userIds.size}))
    .sort((first, second) => second.userCount - first.userCount);
}

/** Reads one document per provider who was called in the period, because the others expire. */
async function readCallCounts({collections, clock}: Context): Promise<Map<string, number>> {
  const {docs} = await collections.callStatistics.get();
  const firstDayKey = getFirstStatisticsDayKey(clock.now());
  return new Map(
    docs.map(snapshot => [
      snapshot.id,
      Object.entries(snapshot.data().callerCountsByDay)
        .filter(([dayKey]) => dayKey >= firstDayKey)
        .reduce((sum, [, callerCount]) => sum + callerCount, 0),
    ]),
  );
}

/** A call names no skill, so it is divided equally among the provider's skills. */
async function readSkillDemand(context: Context): Promise<Demand['skills']> {
  const [callCountsByProviderId, providers] = await Promise.all([
    readCallCounts(context),
    readListingEntries(context),
  ]);
  const skillsByKey = new Map<string, Demand['skills'][number]>();
  for (const {id, cityId, categoryIds} of providers) {
    for (const categoryId of categoryIds) {
      const key = `${cityId}/${categoryId}`;
      const skill = skillsByKey.get(key) ?? {cityId, categoryId, providerCount: 0, callCount: 0};
      skill.providerCount += 1;
      skill.callCount += (callCountsByProviderId.get(id) ?? 0) / categoryIds.length;
      skillsByKey.set(key, skill);
    }
  }
  return [...skillsByKey.values()]
    .filter(({callCount}) => callCount > 0)
    .sort(
      (first, second) =>
        first.providerCount / first.callCount - second.providerCount / second.callCount,
    );
}

export const getDemand = defineAdminCallable('getDemand', async (context, admin) => {
  await writeAuditEntry(context, {
    adminId: admin.id,
    action: 'getDemand',
    subjectUserId: null,
    details: {},
  });
  const [cities, skills] = await Promise.all([readCityDemand(context), readSkillDemand(context)]);
  return {cities: cities.slice(0, MAX_ROW_COUNT), skills: skills.slice(0, MAX_ROW_COUNT)};
});
