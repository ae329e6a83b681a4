import {setFormDraft} from '../../store/formDraftStore';
import {revalidateProvider} from '../../sync/providers/providerPages';
import {useCallable, type CallableMutation} from '../useCallable';
import {useLocale} from '../useLocale';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

export function useSubmitReview(): CallableMutation<'submitReview'> {
  const {t} = useLocale();
  const {showSuccess, showWarning} = useToast();
  const sync = useSync();
  return useCallable('submitReview', {
    onSuccess: ({providerId, hidden}) => {
      setFormDraft('review', providerId, undefined);
      // If this request fails, each screen still revalidates when it gains focus.
      Promise.allSettled([revalidateProvider(sync, providerId)]);
      if (hidden) {
        showWarning(t('writeReview.savedHidden'));
      } else {
        showSuccess(t('writeReview.saved'));
      }
    },
  });
}

export function useReplyToReview(): CallableMutation<'replyToReview'> {
  const {t} = useLocale();
  const {showSuccess} = useToast();
  return useCallable('replyToReview', {
    onSuccess: (_result, {reviewId}) => {
      setFormDraft('reply', reviewId, undefined);
      showSuccess(t('providerReviews.saved'));
    },
  });
}

export function useDeleteReply(): CallableMutation<'deleteReply'> {
  const {t} = useLocale();
  const {showSuccess} = useToast();
  return useCallable('deleteReply', {onSuccess: () => showSuccess(t('providerReviews.deleted'))});
}
