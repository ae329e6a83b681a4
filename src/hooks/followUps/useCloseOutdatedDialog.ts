import type {FollowUp} from '@havali/domain';
import {useEffect, useEffectEvent} from 'react';
import {useLocale} from '../useLocale';
import {useToast} from '../useToast';
import type {FollowUpController} from './useFollowUpController';
import {useFollowUp} from './useFollowUps';

/**
 * Closes the open dialog when `followUp` is edited, closed or deleted elsewhere, or its series is
 * shortened, because its command would apply to a version that the user has not seen.
 */
export function useCloseOutdatedDialog(
  followUp: FollowUp,
  {mutation, closeDialog}: FollowUpController,
): void {
  const {t} = useLocale();
  const {showWarning} = useToast();
  const latestVersion = useFollowUp(followUp.id, followUp).data;
  const hasChanged =
    latestVersion?.revision !== followUp.revision ||
    latestVersion.state !== followUp.state ||
    latestVersion.series?.visitCount !== followUp.series?.visitCount;
  // The listener can report the dialog's own command before the response arrives.
  const isOutdated = hasChanged && !mutation.isPending;
  const closeWithWarning = useEffectEvent(() => {
    closeDialog();
    showWarning(t('followUps.changedMeanwhile'));
  });
  useEffect(() => {
    if (isOutdated) {
      closeWithWarning();
    }
  }, [isOutdated]);
}
