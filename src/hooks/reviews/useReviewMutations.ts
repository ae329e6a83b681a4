import {useQueryClient} from '@tanstack/react-query';
import {invalidateProviderPage} from '../directory/useProviderPage';
import {useCallable, type CallableMutation} from '../useCallable';
import {useLocale} from '../useLocale';
import {useToast} from '../useToast';

export function useSubmitReview(): CallableMutation<'submitReview'> {
  const {t} = useLocale();
  const {showSuccess} = useToast();
  const queryClient = useQueryClient();
  return useCallable('submitReview', {
    onSuccess: ({providerId}) => {
      invalidateProviderPage(queryClient, providerId);
      queryClient.invalidateQueries({queryKey: ['listingIndex']});
      showSuccess(t('writeReview.saved'));
    },
  });
}

/** The mutation stays pending until the reviews of `providerId` show the reply. */
export function useReplyToReview(providerId: string): CallableMutation<'replyToReview'> {
  const {t} = useLocale();
  const {showSuccess} = useToast();
  const queryClient = useQueryClient();
  return useCallable('replyToReview', {
    onSuccess: async () => {
      await invalidateProviderPage(queryClient, providerId);
      showSuccess(t('providerReviews.saved'));
    },
  });
}
