import type {MinimumBuilds} from '@havali/domain';
import type {DocumentReference} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';

function getMinimumBuildsReference(context: Context): DocumentReference<MinimumBuilds> {
  return getCollection<MinimumBuilds>(context.firestore, 'system').doc('minimumBuilds');
}

export async function readMinimumBuilds(context: Context): Promise<MinimumBuilds> {
  return (await getMinimumBuildsReference(context).get()).data() ?? {};
}

/** Keeps the minimum of a platform that `minimumBuilds` omits. */
export async function updateMinimumBuilds(
  context: Context,
  minimumBuilds: MinimumBuilds,
): Promise<void> {
  await getMinimumBuildsReference(context).set(minimumBuilds, {merge: true});
}
