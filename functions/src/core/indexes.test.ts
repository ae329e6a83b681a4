import {randomUUID} from 'node:crypto';
import {Firestore} from 'firebase-admin/firestore';
import {assertIndexesDeclared} from '../../../test/support/indexUsage';

it('reports a query whose composite index firestore.indexes.json lacks', async () => {
  const projectId = `demo-${randomUUID()}`;
  const reviews = new Firestore({projectId}).collection('reviews');

  await reviews.where('hidden', '==', true).orderBy('rating', 'desc').get();

  await expect(assertIndexesDeclared(projectId)).rejects.toThrow(
    '[{"fieldPath":"hidden","order":"ASCENDING"},{"fieldPath":"rating","order":"DESCENDING"}]',
  );
});
