import type {PublicContent} from '@havali/domain';
import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {requireData} from '../core/collections';

/** Lists what `removeContent` can remove from a provider's page, in the page's order. */
export const listPublicContent = defineAdminCallable(
  'listPublicContent',
  async (context, admin, {providerId}) => {
    const {collections, objectStorage} = context;
    const provider = requireData(await collections.providers.doc(providerId).get());
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'listPublicContent',
      subjectUserId: provider.userId,
      details: {providerId},
    });
    const [portfolio, reviews] = await Promise.all([
      collections.portfolio.where('providerId', '==', providerId).orderBy('order').get(),
      collections.reviews
        .where('providerId', '==', providerId)
        .where('hidden', '==', false)
        .orderBy('createdAt', 'desc')
        .get(),
    ]);

    const contents: PublicContent[] = [
      {kind: 'name', id: providerId, value: provider.displayName},
      {
        kind: 'photo',
        id: providerId,
        value: await objectStorage.createSignedUrl(provider.photoKey),
      },
      {kind: 'description', id: providerId, value: provider.description},
    ];
    for (const {id, imageKey, caption} of portfolio.docs.map(item => item.data())) {
      contents.push(
        {kind: 'portfolioPhoto', id, value: await objectStorage.createSignedUrl(imageKey)},
        {kind: 'caption', id, value: caption},
      );
    }
    for (const {id, title} of provider.licenses) {
      contents.push({kind: 'license', id, value: title});
    }
    for (const {id, authorName, text, reply} of reviews.docs.map(review => review.data())) {
      contents.push(
        {kind: 'reviewerName', id, value: authorName ?? ''},
        {kind: 'reviewText', id, value: text},
        {kind: 'reply', id, value: reply ?? ''},
      );
    }
    return contents.filter(({value}) => value !== '');
  },
);
