import type {Category, City, EpochMs, Published} from '@havali/domain';
import {collection, query, where} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {fetchDocuments} from './firestoreReads';

interface CatalogItems {
  categories: Category;
  cities: City;
}

export function fetchCatalogUpdates<Name extends keyof CatalogItems>(
  {publicFirestore}: FirebaseClients,
  collectionName: Name,
  updatedAfter: EpochMs,
): Promise<Published<CatalogItems[Name]>[]> {
  return fetchDocuments(
    query(collection(publicFirestore, collectionName), where('updatedAt', '>', updatedAfter)),
  );
}
