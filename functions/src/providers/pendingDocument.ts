import type {IdentityDocument, ProviderProfile} from '@havali/domain';
import type {Context} from '../core/context';

/** Returns the fields that a new identity document and a new license share. */
export function createPendingDocument(
  context: Context,
  provider: ProviderProfile,
  {id, fileKey}: Pick<IdentityDocument, 'id' | 'fileKey'>,
): IdentityDocument {
  return {
    id,
    providerId: provider.id,
    userId: provider.userId,
    fileKey,
    status: 'Pending',
    rejectReason: null,
    createdAt: context.clock.now(),
  };
}
