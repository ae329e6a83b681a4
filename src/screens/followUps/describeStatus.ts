import {
  MISSED_DELAY_MS,
  findNextReminderTime,
  findOpenProposal,
  getFollowUpDisplayState,
  type EpochMs,
  type FollowUp,
  type FollowUpClosure,
  type Language,
} from '@havali/domain';
import type {TFunction} from 'i18next';
import {describeFullTime} from '../../i18n/describeSchedule';
import {getOwnRole} from '../../store/sessionStore';

/** Returns whether `scheduledAt` passed without the provider's acknowledgement of a move. */
export function isTimeChangeNotAnswered(followUp: FollowUp, now: EpochMs): boolean {
  const state = getFollowUpDisplayState(followUp, now);
  return followUp.isTimeChanged && (state === 'AwaitingDone' || state === 'Missed');
}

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

/** A Confirmed follow-up becomes Missed although a proposal is open, which ends the proposal. */
function describeProposal(
  t: TFunction,
  language: Language,
  followUp: FollowUp,
  proposedTime: EpochMs,
): string {
  const explanation = t(`followUpDetail.explanations.Proposed.${getOwnRole(followUp)}`, {
    time: describeFullTime(t, language, proposedTime),
  });
  const missedTime = followUp.scheduledAt + MISSED_DELAY_MS;
  const deadline = t('followUpDetail.proposalDeadline', {
    time: describeFullTime(t, language, missedTime),
  });
  return followUp.state === 'Confirmed' && proposedTime > missedTime
    ? `${explanation} ${deadline}`
    : explanation;
}

/** Returns the status and the next step for the user's role; null for Confirmed, which has none. */
export function describeStatus(
  t: TFunction,
  language: Language,
  followUp: FollowUp,
  now: EpochMs,
  isPartyMuted: boolean,
): string | null {
  const role = getOwnRole(followUp);
  const state = getFollowUpDisplayState(followUp, now);
  const proposedTime = findOpenProposal(followUp, now);
  if (proposedTime !== null) {
    return describeProposal(t, language, followUp, proposedTime);
  }
  if (state === 'Confirmed') {
    return null;
  }
  if (followUp.closure) {
    return describeClosure(t, followUp, followUp.closure);
  }
  if (state === 'NotAnswered' && followUp.proposedTime) {
    return t(`followUpDetail.proposalExpired.${role}`);
  }
  const isTooLateToRemind = role === 'provider' && findNextReminderTime(followUp, now) === null;
  if (state === 'Pending' && (isPartyMuted || isTooLateToRemind)) {
    return t(`followUpDetail.explanations.PendingWithoutNotifications.${role}`);
  }
  const explanation = t(`followUpDetail.explanations.${state}.${role}`);
  if (!isTimeChangeNotAnswered(followUp, now)) {
    return explanation;
  }
  const cause = t(`followUpDetail.timeChangeNotAnswered.${role}`);
  // The explanation of Missed blames the customer for a time that was never agreed.
  return state === 'Missed' ? cause : `${cause} ${explanation}`;
}
