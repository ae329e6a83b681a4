import type {Review} from '@havali/domain';
import type {ReactElement} from 'react';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';
import {IconButton} from '../controls/IconButton';

/** Edit for the review's author; Report for everyone else. */
export function ReviewActionButton({
  review: {id, providerId, authorId},
}: {
  review: Review;
}): ReactElement {
  const {t} = useLocale();
  const openSignedInRoute = useSignedInNavigation();
  const userId = useUserId();
  return userId !== null && userId === authorId ? (
    <IconButton
      icon="pencil-outline"
      color="info"
      label={t('providerPage.editReview')}
      onPress={() => openSignedInRoute({name: 'WriteReview', params: {providerId}})}
    />
  ) : (
    <IconButton
      icon="flag-outline"
      color="textSecondary"
      label={t('providerPage.reportReview')}
      onPress={() => openSignedInRoute({name: 'Report', params: {providerId, reviewId: id}})}
    />
  );
}
