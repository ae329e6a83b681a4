import {FieldPath, type DocumentReference} from 'firebase-admin/firestore';
import pMap from 'p-map';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';
import type {MigrationStep} from './migrationStep';
import {CURRENT_FORMAT, MIGRATION_STEPS} from './steps';

const MIGRATION_PAGE_SIZE = 100;
const CONCURRENCY = 5;

interface MigrationState {
  format: number;
  completedStepNames: string[];
  /** The last document of each unfinished step's last completed page. */
  cursorsByStepName: Partial<Record<string, string>>;
}

/** Format 1 has no state document. */
const INITIAL_STATE: MigrationState = {format: 1, completedStepNames: [], cursorsByStepName: {}};

function getStateReference(context: Context): DocumentReference<MigrationState> {
  return getCollection<MigrationState>(context.firestore, 'system').doc('migration');
}

export async function readMigrationState(context: Context): Promise<MigrationState> {
  return {...INITIAL_STATE, ...(await getStateReference(context).get()).data()};
}

/** Concurrent transactions can abort each other, so a document that fails is repeated alone. */
async function migratePage(
  context: Context,
  step: MigrationStep,
  references: DocumentReference[],
): Promise<void> {
  const failedReferences: DocumentReference[] = [];
  await pMap(
    references,
    reference =>
      step.migrateDocument(context, reference).catch(() => failedReferences.push(reference)),
    {concurrency: CONCURRENCY},
  );
  for (const reference of failedReferences) {
    await step.migrateDocument(context, reference).catch((cause: unknown) => {
      throw new Error(`Step ${step.name} failed at ${reference.path}: ${cause}`, {cause});
    });
  }
}

/** Returns the number of documents that this run processed. */
async function runStep(
  context: Context,
  step: MigrationStep,
  cursor: string | undefined,
): Promise<number> {
  const pageQuery = context.firestore
    .collection(step.collectionName)
    .orderBy(FieldPath.documentId())
    .select()
    .limit(MIGRATION_PAGE_SIZE);
  let documentCount = 0;
  let page = await (cursor ? pageQuery.startAfter(cursor) : pageQuery).get();
  while (!page.empty) {
    await migratePage(
      context,
      step,
      page.docs.map(({ref}) => ref),
    );
    const lastId = page.docs[page.size - 1].id;
    await getStateReference(context).set({cursorsByStepName: {[step.name]: lastId}}, {merge: true});
    documentCount += page.size;
    page = await pageQuery.startAfter(lastId).get();
  }
  return documentCount;
}

/** Runs the steps that have not completed, and records the format. An interrupted run resumes at its last page. */
export async function migrateStoredData(
  context: Context,
  onStepCompleted: (stepName: string, documentCount: number) => void,
  steps = MIGRATION_STEPS,
): Promise<void> {
  const state = await readMigrationState(context);
  const completedStepNames = [...state.completedStepNames];
  for (const step of steps.filter(({name}) => !state.completedStepNames.includes(name))) {
    const documentCount = await runStep(context, step, state.cursorsByStepName[step.name]);
    completedStepNames.push(step.name);
    await getStateReference(context).set({completedStepNames}, {merge: true});
    onStepCompleted(step.name, documentCount);
  }
  await getStateReference(context).set({
    format: CURRENT_FORMAT,
    completedStepNames,
    cursorsByStepName: {},
  });
}
