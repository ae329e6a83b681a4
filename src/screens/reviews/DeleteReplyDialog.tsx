import type {ReactElement} from 'react';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useDeleteReply} from '../../hooks/reviews/useReviewMutations';
import {useLocale} from '../../hooks/useLocale';

interface DeleteReplyDialogProps {
  reviewId: string;
  onClose: () => void;
}

export function DeleteReplyDialog({reviewId, onClose}: DeleteReplyDialogProps): ReactElement {
  const {t} = useLocale();
  const deletion = useDeleteReply();
  return (
    <ConfirmDialog
      isOpen
      title={t('providerReviews.deleteTitle')}
      message={t('providerReviews.deleteMessage')}
      confirmLabel={t('providerReviews.deleteConfirm')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate({reviewId}, {onSuccess: onClose})}
      onClose={onClose}
    />
  );
}
