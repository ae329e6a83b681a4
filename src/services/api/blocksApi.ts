import type {Block} from '@havali/domain';
import {collection, query, where} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {watchDocuments, type Subscribe} from './firestoreReads';

/** Newest first. The list is short, so sorting it here saves a composite index. */
export function watchBlocks({firestore}: FirebaseClients, userId: string): Subscribe<Block[]> {
  const subscribe = watchDocuments<Block>(
    query(collection(firestore, 'blocks'), where('providerUserId', '==', userId)),
  );
  return (onData, onError) =>
    subscribe(
      blocks => onData(blocks.sort((left, right) => right.createdAt - left.createdAt)),
      onError,
    );
}
