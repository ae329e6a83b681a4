import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
  UpdateData,
  WriteBatch,
} from 'firebase-admin/firestore';

const PAGE_SIZE = 400;

/** Each write must remove its document from the results of `query`, so that no cursor is needed. */
async function writeUntilEmpty(
  query: Query<unknown>,
  addWrite: (batch: WriteBatch, snapshot: QueryDocumentSnapshot) => void,
): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = query.firestore.batch();
    page.forEach(snapshot => addWrite(batch, snapshot));
    await batch.commit();
  }
}

export function deleteDocuments(query: Query<unknown>): Promise<void> {
  return writeUntilEmpty(query, (batch, {ref}) => batch.delete(ref));
}

/**
 * `changes` must overwrite the field that `query` filters on. Rejects if a document changes between
 * the read and the write, because it may no longer match.
 */
export function unlinkDocuments<Data>(
  query: Query<Data>,
  changes: UpdateData<Data> & DocumentData,
): Promise<void> {
  return writeUntilEmpty(query, (batch, {ref, updateTime}) =>
    batch.update(ref, changes, {lastUpdateTime: updateTime}),
  );
}
