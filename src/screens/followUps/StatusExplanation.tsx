import {findNextReminderTime, type FollowUp, type FollowUpClosure} from '@havali/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {STATE_APPEARANCES, getFollowUpStatus} from '../../components/followUps/appearance';
import {useLocale} from '../../hooks/useLocale';
import {describeFullTime} from '../../i18n/describeSchedule';
import type {FollowUpSaveResult} from '../../navigation/routes';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';

interface StatusExplanationProps {
  followUp: FollowUp;
  saveResult?: FollowUpSaveResult;
}

/** Says who closed the follow-up and why. */
function describeClosure(
  t: TFunction,
  followUp: FollowUp,
  {actor, reason, isSeriesEnd}: FollowUpClosure,
): string {
  const role = getOwnRole(followUp);
  const {state, series} = followUp;
  const sentences = [
    state === 'Declined'
      ? t(`followUpDetail.explanations.Declined.${role}`)
      : t(`followUpDetail.cancelledBy.${actor === role ? 'self' : actor}`),
    series &&
      series.visitNumber < series.visitCount &&
      t(isSeriesEnd ? 'followUpDetail.seriesEnded' : 'followUpDetail.visitSkipped'),
    reason && t('followUpDetail.reason', {reason: t(`followUps.reasons.${reason}`)}),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Says what has happened and what happens next. The progress steps say it all for a Confirmed item. */
export function StatusExplanation({
  followUp,
  saveResult,
}: StatusExplanationProps): ReactElement | null {
  const {t, language} = useLocale();
  const now = useNow();
  const role = getOwnRole(followUp);
  const status = getFollowUpStatus(followUp, now);
  const {closure, proposedTime = followUp.scheduledAt} = followUp;

  function describeStatus(): string {
    if (status === 'Confirmed') {
      return t('followUpDetail.editAnnounced');
    }
    if (closure) {
      return describeClosure(t, followUp, closure);
    }
    if (status === 'NotAnswered' && followUp.proposedTime) {
      return t(`followUpDetail.proposalExpired.${role}`);
    }
    return status === 'Pending' &&
      role === 'provider' &&
      findNextReminderTime(followUp, now) === null
      ? t('followUpDetail.confirmWithoutReminder')
      : t(`followUpDetail.explanations.${status}.${role}`, {
          time: describeFullTime(t, language, proposedTime),
        });
  }

  if (saveResult?.state === status) {
    return (
      <CalloutCard
        tone="primary"
        icon="check-bold"
        hue="green"
        title={t(`followUpForm.${saveResult.mode}.success`)}
        message={describeStatus()}
      />
    );
  }
  return status === 'Confirmed' ? null : (
    <Banner {...STATE_APPEARANCES[status]} message={describeStatus()} />
  );
}
