import {cancelOpenFollowUps} from '../../followUps/cancelOpenFollowUps';
import {declineRequests} from '../../followUps/declineRequests';
import {getBlocks} from '../../moderation/blocks';
import type {MigrationStep} from '../migrationStep';

/** Format 1 leaves the Pending requests of a blocked customer open. */
const BLOCKED_REQUEST_STEP: MigrationStep = {
  name: 'format2/blockedRequests',
  collectionName: 'blocks',
  migrateDocument: (context, {id}) =>
    context.firestore.runTransaction(async transaction => {
      const block = (await transaction.get(getBlocks(context).doc(id))).data();
      if (!block?.customerId) {
        return;
      }
      const owner = (
        await transaction.get(context.collections.users.doc(block.providerUserId))
      ).data();
      if (owner?.providerId) {
        await declineRequests(context, transaction, block.customerId, owner.providerId);
      }
    }),
};

/** Format 1 does not resume a suspension that was interrupted. */
const SUSPENSION_STEP: MigrationStep = {
  name: 'format2/suspensions',
  collectionName: 'providers',
  async migrateDocument(context, reference) {
    if ((await reference.get()).get('status') === 'Suspended') {
      await cancelOpenFollowUps(context, {providerId: reference.id}, 'system');
    }
  },
};

/** These replace undelivered notifications, so they must run after NOTIFICATION_STEPS. */
export const OPEN_FOLLOW_UP_STEPS = [BLOCKED_REQUEST_STEP, SUSPENSION_STEP];
