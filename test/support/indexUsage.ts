import {DEV_HOST, PORTS} from '../../dev/ports';
import indexConfig from '../../firestore.indexes.json';

type CompositeIndex = (typeof indexConfig.indexes)[number];

/** Reads the emulator's undocumented report of the composite indexes that queries have needed. */
async function fetchUsedIndexes(projectId: string): Promise<CompositeIndex[]> {
  const response = await fetch(
    `http://${DEV_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage of ${projectId} answered with status ${response.status}`);
  }
  const {reports = []} = await response.json();
  return reports.map(({index}) => ({
    collectionGroup: index.name.match(/collectionGroups\/(\w+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter(({fieldPath}) => fieldPath !== '__name__'),
  }));
}

/** The fields before the last are compared as a set, because equality filters match in any order. */
function getIndexKey({collectionGroup, queryScope, fields}: CompositeIndex) {
  const fieldKeys = fields.map(({fieldPath, order}) => `${fieldPath} ${order}`);
  return [collectionGroup, queryScope, ...fieldKeys.slice(0, -1).sort(), fieldKeys.at(-1)].join();
}

const DECLARED_INDEX_KEYS = new Set(indexConfig.indexes.map(getIndexKey));

/** The emulator answers any query, whereas production refuses one that lacks its composite index. */
export async function assertIndexesDeclared(projectId: string) {
  const usedIndexes = await fetchUsedIndexes(projectId);
  const missingIndexes = usedIndexes.filter(index => !DECLARED_INDEX_KEYS.has(getIndexKey(index)));
  if (missingIndexes.length > 0) {
    throw new Error(
      `Add to "indexes" in firestore.indexes.json: ${JSON.stringify(missingIndexes)}`,
    );
  }
}
