import {convertToTehranTime, getAvailability, type EpochMs} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {useUpcomingFollowUps} from '../../hooks/followUps/useFollowUps';
import {useLocale} from '../../hooks/useLocale';
import {describeFullTime, describeWeekday} from '../../i18n/describeSchedule';
import {describeDailyHours} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {useProviderRecord} from '../../store/providerRecordStore';

interface HoursWarningProps {
  providerId: string;
  scheduledAt: EpochMs;
}

export function HoursWarning({providerId, scheduledAt}: HoursWarningProps): ReactElement | null {
  const {t, language} = useLocale();
  const workingHours = useProviderRecord(providerId)?.entry?.workingHours;
  const time = convertToTehranTime(scheduledAt);
  if (
    !workingHours ||
    getAvailability({workingHours, isAway: false, acceptsNightCalls: false}, time).kind !== 'closed'
  ) {
    return null;
  }
  const message = t('followUpForm.outsideHours', {
    weekday: describeWeekday(language, scheduledAt),
    hours: describeDailyHours(t, language, workingHours[time.weekdayIndex]),
  });
  return <Banner tone="warning" icon="clock-alert-outline" message={message} />;
}

interface OpenRequestWarningProps {
  providerId: string;
  /** The follow-up that the form is creating. */
  followUpId: string;
}

export function OpenRequestWarning({
  providerId,
  followUpId,
}: OpenRequestWarningProps): ReactElement | null {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const openFollowUp = useUpcomingFollowUps('customer').find(
    followUp =>
      followUp.providerId === providerId &&
      followUp.id !== followUpId &&
      followUp.scheduledAt > now,
  );
  return openFollowUp ? (
    <Banner
      tone="warning"
      icon="calendar-alert"
      message={t('followUpForm.openRequest', {
        time: describeFullTime(t, language, openFollowUp.scheduledAt),
      })}
      action={{
        label: t('followUpForm.viewOpenRequest'),
        onPress: () => navigation.navigate('FollowUpDetail', {followUpId: openFollowUp.id}),
      }}
    />
  ) : null;
}
