import {normalizeDisplayName} from '@havali/domain';
import {saveDisplayName} from '../../accounts/updateDisplayName';
import type {MigrationStep} from '../migrationStep';

const BLANK_NAME_PLACEHOLDER = '—';

/** Format 1 accepts a name with line breaks, direction overrides, symbols or nothing visible. */
function convertName(name: string): string {
  return normalizeDisplayName(name) || BLANK_NAME_PLACEHOLDER;
}

function defineNameStep(collectionName: string, fieldPath: string): MigrationStep {
  return {
    name: `format2/displayNames/${collectionName}/${fieldPath}`,
    collectionName,
    migrateDocument: (context, reference) =>
      context.firestore.runTransaction(async transaction => {
        const name: string | undefined = (await transaction.get(reference)).get(fieldPath);
        if (name && name !== convertName(name)) {
          transaction.update(reference, fieldPath, convertName(name));
        }
      }),
  };
}

/** Format 1 also leaves a user's previous name in their reviews, open follow-ups and blocks. */
const USER_NAME_STEP: MigrationStep = {
  name: 'format2/displayNames',
  collectionName: 'users',
  migrateDocument: (context, {id}) =>
    context.firestore.runTransaction(async transaction => {
      const user = (await transaction.get(context.collections.users.doc(id))).data();
      if (user?.displayName) {
        await saveDisplayName(context, transaction, id, convertName(user.displayName));
      }
    }),
};

/** These must precede the step that rebuilds the listing index from the providers. */
export const DISPLAY_NAME_STEPS = [
  USER_NAME_STEP,
  defineNameStep('providers', 'displayName'),
  defineNameStep('profileChanges', 'fields.displayName'),
  defineNameStep('followUps', 'customerName'),
  defineNameStep('followUps', 'providerName'),
];
