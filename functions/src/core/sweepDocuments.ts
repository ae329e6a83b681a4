import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

const PAGE_SIZE = 200;
const CONCURRENCY = 25;

async function* readInPages<Data>(query: Query<Data>): AsyncIterable<QueryDocumentSnapshot<Data>> {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  yield* page.docs;
  while (page.size === PAGE_SIZE) {
    page = await pageQuery.startAfter(page.docs[PAGE_SIZE - 1]).get();
    yield* page.docs;
  }
}

/**
 * Applies `processDocument` to every result of `query`, and returns the number of failures. A failure
 * is logged and does not stop the run; a document that still matches `query` is retried by the next.
 */
export async function sweepDocuments<Data>(
  query: Query<Data>,
  processDocument: (snapshot: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<number> {
  let failureCount = 0;
  await pMap(
    readInPages(query),
    snapshot =>
      processDocument(snapshot).catch((error: unknown) => {
        failureCount += 1;
        logger.error(`Failed to process ${snapshot.ref.path}`, error);
      }),
    {concurrency: CONCURRENCY},
  );
  return failureCount;
}
