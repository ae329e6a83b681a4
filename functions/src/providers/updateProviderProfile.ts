import {isDeepStrictEqual} from 'node:util';
import {
  REVIEWED_FIELD_NAMES,
  pickReviewedFields,
  requiresChangeApproval,
  type ProfileChange,
  type ProviderProfile,
  type ReviewedFields,
} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import type {Context} from '../core/context';
import {consumeRateLimit} from '../core/rateLimit';
import {saveProvider} from '../listings/saveProvider';
import {attachUpload, releaseUpload, requirePendingUpload} from '../media/uploads';
import {EDIT_RATE_LIMIT} from './editRateLimit';
import {runProviderTransaction} from './ownership';
import {withdrawProfileChangeDecisions} from './providerNotifications';
import {resolveProfileFields} from './resolveProfileFields';

/** Returns null when `requested` equals the live values. A repeated change keeps its `createdAt`. */
function createProfileChange(
  context: Context,
  live: ProviderProfile,
  requested: ReviewedFields,
  previousChange: ProfileChange | undefined,
): ProfileChange | null {
  const changedNames = REVIEWED_FIELD_NAMES.filter(name => requested[name] !== live[name]);
  if (changedNames.length === 0) {
    return null;
  }
  const fields = Object.fromEntries(changedNames.map(name => [name, requested[name]]));
  if (previousChange?.status === 'Pending' && isDeepStrictEqual(previousChange.fields, fields)) {
    return previousChange;
  }
  return {
    providerId: live.id,
    userId: live.userId,
    fields,
    status: 'Pending',
    rejectReason: null,
    createdAt: context.clock.now(),
  };
}

/**
 * Takes the requested profile. Where approval is required, the reviewed fields that differ
 * from the live ones replace the profile change, so sending the live values withdraws it.
 */
export const updateProviderProfile = defineUserCallable(
  'updateProviderProfile',
  async (context, user, fields) => {
    await consumeRateLimit(context, EDIT_RATE_LIMIT, user.phone);
    const resolved = await resolveProfileFields(context, fields);

    return runProviderTransaction(context, user, async (transaction, provider) => {
      const changeReference = context.collections.profileChanges.doc(provider.id);
      const previousChange = (await transaction.get(changeReference)).data();
      const saved = {
        ...provider,
        ...(previousChange?.status === 'Pending' && previousChange.fields),
      };
      const requested = {
        ...resolved,
        displayName: fields.displayName ?? saved.displayName,
        photoKey: fields.photoKey ?? saved.photoKey,
        contactPhone: fields.contactPhone ?? saved.contactPhone,
      };
      const previousPhotoKeys = [provider.photoKey, previousChange?.fields.photoKey];
      const isPhotoNew = !previousPhotoKeys.includes(requested.photoKey);
      if (isPhotoNew) {
        await requirePendingUpload(context, transaction, {
          userId: user.id,
          kind: 'profile',
          fileKey: requested.photoKey,
        });
      }

      const reviewedFields = pickReviewedFields(
        requiresChangeApproval(provider.status) ? provider : requested,
      );
      const prices = provider.prices.filter(({skillId}) => requested.categoryIds.includes(skillId));
      const live = {...provider, ...requested, ...reviewedFields, prices};
      await saveProvider(context, transaction, provider, live);
      // A Rejected change stays, because the provider may not have seen its reason yet.
      if (REVIEWED_FIELD_NAMES.every(name => !fields[name])) {
        return {hasPendingChange: previousChange?.status === 'Pending'};
      }
      const change = createProfileChange(context, live, requested, previousChange);
      if (change) {
        transaction.set(changeReference, change);
      } else {
        transaction.delete(changeReference);
      }

      if (change !== (previousChange ?? null)) {
        await withdrawProfileChangeDecisions(context, transaction, provider);
      }
      if (isPhotoNew) {
        await attachUpload(context, transaction, requested.photoKey);
      }
      for (const fileKey of previousPhotoKeys) {
        if (fileKey && fileKey !== live.photoKey && fileKey !== requested.photoKey) {
          releaseUpload(context, transaction, user.id, fileKey);
        }
      }
      return {hasPendingChange: change !== null};
    });
  },
);
