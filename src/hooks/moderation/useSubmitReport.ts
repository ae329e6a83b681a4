import {setFormDraft} from '../../store/formDraftStore';
import {useCallable, type CallableMutation} from '../useCallable';
import {useLocale} from '../useLocale';
import {useToast} from '../useToast';

export function useSubmitReport(): CallableMutation<'submitReport'> {
  const {t} = useLocale();
  const {showSuccess} = useToast();
  return useCallable('submitReport', {
    onSuccess: (_result, {targetId}) => {
      setFormDraft('report', targetId, undefined);
      showSuccess(t('report.sent'));
    },
  });
}
