import type {CollectionReference} from 'firebase-admin/firestore';

const BATCH_DOCUMENT_COUNT = 1000;

/** Writes each document under its `id`. */
export async function writeDocuments<Data extends {id: string}>(
  collection: CollectionReference<Data>,
  documents: Data[],
): Promise<void> {
  for (let offset = 0; offset < documents.length; offset += BATCH_DOCUMENT_COUNT) {
    const batch = collection.firestore.batch();
    for (const document of documents.slice(offset, offset + BATCH_DOCUMENT_COUNT)) {
      batch.set(collection.doc(document.id), document);
    }
    await batch.commit();
  }
}
