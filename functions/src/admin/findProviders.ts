import {normalizeContactNumber, normalizeSearchText, type CallableResult} from '@havali/domain';
import type {Query} from 'firebase-admin/firestore';
import {findUserByPhone} from '../accounts/phoneAccounts';
import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import type {Context} from '../core/context';
import {readListingEntries} from '../listings/readListingEntries';

const MAX_RESULT_COUNT = 50;

type ProviderSummaries = CallableResult<'findProviders'>;

async function readSummaries(query: Query): Promise<ProviderSummaries> {
  const {docs} = await query.select('id', 'displayName', 'status', 'cityId', 'contactPhone').get();
  return docs.map(snapshot => snapshot.data()) as ProviderSummaries;
}

async function findByNumber(context: Context, phone: string): Promise<ProviderSummaries> {
  const {providers} = context.collections;
  const matches = await readSummaries(providers.where('contactPhone', '==', phone));
  const account = await findUserByPhone(context, phone);
  const ownedProviders = account
    ? await readSummaries(providers.where('userId', '==', account.id))
    : [];
  return [...matches, ...ownedProviders.filter(({contactPhone}) => contactPhone !== phone)];
}

/** Only the providers that the listing index omits cost a read each. */
async function readAllSummaries(context: Context): Promise<ProviderSummaries> {
  const [entries, unlistedProviders] = await Promise.all([
    readListingEntries(context),
    readSummaries(context.collections.providers.where('status', '!=', 'Verified')),
  ]);
  const listedProviders = entries.map(({id, displayName, cityId, contactPhone}) => ({
    id,
    displayName,
    status: 'Verified' as const,
    cityId,
    contactPhone,
  }));
  return [...unlistedProviders, ...listedProviders];
}

async function findByName(context: Context, name: string): Promise<ProviderSummaries> {
  const words = normalizeSearchText(name).match(/\S+/g);
  if (!words) {
    return [];
  }
  const matches = (await readAllSummaries(context)).filter(({displayName}) => {
    const compactName = normalizeSearchText(displayName).replaceAll(' ', '');
    return words.every(word => compactName.includes(word));
  });
  return matches.slice(0, MAX_RESULT_COUNT);
}

/** Finds providers in any status. */
export const findProviders = defineAdminCallable(
  'findProviders',
  async (context, admin, {query}) => {
    const phone = normalizeContactNumber(query);
    const providers = await (phone ? findByNumber(context, phone) : findByName(context, query));
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'findProviders',
      subjectUserId: null,
      details: {providerCount: providers.length},
    });
    return providers;
  },
);
