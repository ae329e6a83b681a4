import type {CollectionReference, Firestore, WriteBatch} from 'firebase-admin/firestore';

const BATCH_ITEM_COUNT = 1000;

export async function writeInBatches<Item>(
  firestore: Firestore,
  items: Item[],
  writeItem: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_ITEM_COUNT) {
    const batch = firestore.batch();
    items.slice(offset, offset + BATCH_ITEM_COUNT).forEach(item => writeItem(batch, item));
    await batch.commit();
  }
}

/** Writes each document under its `id`. */
export function writeDocuments<Data extends {id: string}>(
  collection: CollectionReference<Data>,
  documents: Data[],
): Promise<void> {
  return writeInBatches(collection.firestore, documents, (batch, document) =>
    batch.set(collection.doc(document.id), document),
  );
}
