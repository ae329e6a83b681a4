import type {DocumentData, DocumentReference} from 'firebase-admin/firestore';
import type {Context} from '../core/context';

export interface MigrationStep {
  /** Recorded when the step completes, so it must not change once released. */
  name: string;
  collectionName: string;
  /** Must be idempotent, and safe while the app is in use: the document may be current or deleted. */
  migrateDocument(context: Context, reference: DocumentReference): Promise<void>;
}

/** Defines a step that replaces each document with the result of `convertDocument`. */
export function defineConversionStep<Stored>(
  name: string,
  collectionName: string,
  convertDocument: (document: Stored) => DocumentData,
): MigrationStep {
  return {
    name,
    collectionName,
    migrateDocument: (context, reference) =>
      context.firestore.runTransaction(async transaction => {
        const document = (await transaction.get(reference)).data();
        if (document) {
          transaction.set(reference, convertDocument(document as Stored));
        }
      }),
  };
}
