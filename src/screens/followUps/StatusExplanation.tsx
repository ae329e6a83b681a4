import type {FollowUp} from '@havali/domain';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {STATE_APPEARANCES, getFollowUpStatus} from '../../components/followUps/appearance';
import {useIsUserMuted} from '../../hooks/followUps/useMutedParties';
import {useLocale} from '../../hooks/useLocale';
import type {FollowUpSaveResult} from '../../navigation/routes';
import {useNow} from '../../store/clockStore';
import {describeStatus} from './describeStatus';

interface StatusExplanationProps {
  followUp: FollowUp;
  isOtherPartyMuted: boolean;
  saveResult?: FollowUpSaveResult;
}

/** Renders `describeStatus`, as the form's confirmation while `followUp` is the saved version. */
export function StatusExplanation({
  followUp,
  isOtherPartyMuted,
  saveResult,
}: StatusExplanationProps): ReactElement | null {
  const {t, language} = useLocale();
  const now = useNow();
  const status = getFollowUpStatus(followUp, now);
  const message = describeStatus(t, language, followUp, now, useIsUserMuted() || isOtherPartyMuted);
  const savedRevision = saveResult?.revision ?? followUp.revision;
  if (saveResult?.state === status && savedRevision === followUp.revision) {
    return (
      <CalloutCard
        tone="primary"
        icon="check-bold"
        hue="green"
        title={t(`followUpForm.${saveResult.mode}.success`)}
        message={
          message ?? t(`followUpDetail.${isOtherPartyMuted ? 'editUnannounced' : 'editAnnounced'}`)
        }
      />
    );
  }
  return message === null ? null : <Banner {...STATE_APPEARANCES[status]} message={message} />;
}
