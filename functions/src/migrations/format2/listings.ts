import {writeNameListing} from '../../listings/nameListings';
import {rebuildShards} from '../../listings/rebuildShards';
import {
  SHARD_FILL_BYTE_COUNT,
  getShardAssignments,
  getShards,
  writeShardAssignment,
} from '../../listings/shards';
import type {MigrationStep} from '../migrationStep';

function isNameIndexKey(indexKey: string): boolean {
  return indexKey.endsWith('_names');
}

/** Format 1 lists a city's names in shards, and has no name listings. */
export const NAME_LISTING_STEP: MigrationStep = {
  name: 'format2/nameListings',
  collectionName: 'shardAssignments',
  migrateDocument: (context, {id}) =>
    context.firestore.runTransaction(async transaction => {
      const provider = await transaction.get(context.collections.providers.doc(id));
      const assignment = await transaction.get(getShardAssignments(context).doc(id));
      const groupShardIds = Object.entries(assignment.data()?.shardIds ?? {}).filter(
        ([indexKey]) => !isNameIndexKey(indexKey),
      );
      writeShardAssignment(context, transaction, id, Object.fromEntries(groupShardIds));
      writeNameListing(context, transaction, id, provider.data() ?? null);
    }),
};

/** Deletes the name shards, and adds `isOnlyShard` to the others. */
export const SHARD_STEP: MigrationStep = {
  name: 'format2/listingShards',
  collectionName: 'listingShards',
  migrateDocument: (context, {id}) =>
    context.firestore.runTransaction(async transaction => {
      const reference = getShards(context).doc(id);
      const shard = (await transaction.get(reference)).data();
      if (!shard || isNameIndexKey(shard.indexKey)) {
        transaction.delete(reference);
        return;
      }
      const {size} = await transaction.get(
        getShards(context).where('indexKey', '==', shard.indexKey).select(),
      );
      transaction.update(reference, {
        isOnlyShard: size === 1 && shard.byteCount < SHARD_FILL_BYTE_COUNT,
      });
    }),
};

/** Rewrites the rows of providers that earlier steps changed. It runs once, on `system/migration`. */
export const LISTING_ROW_STEP: MigrationStep = {
  name: 'format2/listingRows',
  collectionName: 'system',
  async migrateDocument(context, {id}) {
    if (id === 'migration') {
      await rebuildShards(context);
    }
  },
};
