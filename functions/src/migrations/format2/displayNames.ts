import {saveDisplayName} from '../../accounts/updateDisplayName';
import type {MigrationStep} from '../migrationStep';

/** Format 1 leaves a user's previous name in their reviews, open follow-ups and blocks. */
export const DISPLAY_NAME_STEP: MigrationStep = {
  name: 'format2/displayNames',
  collectionName: 'users',
  migrateDocument: (context, {id}) =>
    context.firestore.runTransaction(async transaction => {
      const user = (await transaction.get(context.collections.users.doc(id))).data();
      if (user?.displayName) {
        await saveDisplayName(context, transaction, id, user.displayName);
      }
    }),
};
