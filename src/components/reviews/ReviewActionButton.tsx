import type {Review} from '@havali/domain';
import type {ReactElement} from 'react';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';
import {IconButton} from '../controls/IconButton';

/** Renders Edit for the author of `review`, and Report for any other user. */
export function ReviewActionButton({review}: {review: Review}): ReactElement {
  const {providerId, authorId} = review;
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
      onPress={() => openSignedInRoute({name: 'Report', params: {providerId, review}})}
    />
  );
}
