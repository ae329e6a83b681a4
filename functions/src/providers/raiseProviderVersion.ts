import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';

/**
 * Makes phones download the provider's reviews and portfolio again. Every commit that changes either
 * must call it, after any `saveProvider`.
 */
export function raiseProviderVersion(
  context: Context,
  transaction: Transaction,
  providerId: string,
): void {
  transaction.update(context.collections.providers.doc(providerId), {
    version: FieldValue.increment(1),
  });
}
