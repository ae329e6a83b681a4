import {getReminderTime, predictReminderTime, type FollowUp, type Schedule} from '@havali/domain';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {MutedPartyBanner} from '../../components/followUps/MutedPartyBanner';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {useIsOtherPartyMuted, useIsUserMuted} from '../../hooks/followUps/useMutedParties';
import {useLocale} from '../../hooks/useLocale';
import {describeFullTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';

interface ReminderHintProps {
  schedule: Schedule;
  /** The follow-up that is being edited. */
  storedFollowUp?: FollowUp;
}

export function ReminderHint({schedule, storedFollowUp}: ReminderHintProps): ReactElement {
  const {t, language} = useLocale();
  const reminderTime = predictReminderTime(schedule, useNow(), storedFollowUp);
  const isUserMuted = useIsUserMuted();
  const isOtherPartyMuted = useIsOtherPartyMuted(storedFollowUp);
  if (storedFollowUp && isOtherPartyMuted) {
    return <MutedPartyBanner followUp={storedFollowUp} />;
  }
  if (reminderTime === null) {
    return (
      <Banner tone="warning" icon="bell-off-outline" message={t('followUpForm.reminderPassed')} />
    );
  }
  if (isUserMuted) {
    return <NotificationPermissionBanner />;
  }
  const textKey =
    storedFollowUp?.state === 'Confirmed' ? 'reminderScheduled' : 'reminderAfterConfirmation';
  const reminderText = t(`followUpForm.${textKey}`, {
    time: describeFullTime(t, language, reminderTime),
  });
  const leadTime = t(`followUps.leadTimes.minutes${schedule.leadMinutes}`);
  const isLeadShortened = reminderTime !== getReminderTime(schedule);
  return (
    <Banner
      tone="info"
      icon="bell-ring-outline"
      message={
        isLeadShortened
          ? `${t('followUpForm.leadShortened', {leadTime})} ${reminderText}`
          : reminderText
      }
    />
  );
}
