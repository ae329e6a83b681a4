import {
  createListingEntry,
  createNameListing,
  type NameListing,
  type ProviderProfile,
} from '@havali/domain';
import type {CollectionReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';

export function getNameListings(context: Context): CollectionReference<NameListing> {
  return getCollection(context.firestore, 'nameListings');
}

/** Returns null for a provider that must not be found. */
export function getExpectedNameListing(provider: ProviderProfile | null): NameListing | null {
  return provider?.status === 'Verified' ? createNameListing(createListingEntry(provider)) : null;
}

export function writeNameListing(
  context: Context,
  transaction: Transaction,
  providerId: string,
  provider: ProviderProfile | null,
): void {
  const reference = getNameListings(context).doc(providerId);
  const listing = getExpectedNameListing(provider);
  if (listing) {
    transaction.set(reference, listing);
  } else {
    transaction.delete(reference);
  }
}
