import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type {Context} from './context';

export interface ScheduledJob {
  /** A Cloud Scheduler expression, such as `every 1 minutes`. */
  schedule: string;
  run(context: Context): Promise<void>;
}

const PAGE_SIZE = 200;
const CONCURRENCY = 25;

/**
 * Applies `processDocument` to every result of `query`, page by page. A failure is logged and does
 * not stop the run; a document that still matches `query` is retried by the next run.
 */
export async function sweepDocuments<Data>(
  query: Query<Data>,
  processDocument: (snapshot: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await pMap(
      page.docs,
      snapshot =>
        processDocument(snapshot).catch((error: unknown) =>
          logger.error(`Failed to process ${snapshot.ref.path}`, error),
        ),
      {concurrency: CONCURRENCY},
    );
    if (page.size < PAGE_SIZE) {
      return;
    }
    page = await query
      .startAfter(page.docs[PAGE_SIZE - 1])
      .limit(PAGE_SIZE)
      .get();
  }
}
