import {
  LEAD_MINUTES_OPTIONS,
  getReminderTime,
  predictReminderTime,
  type FollowUp,
  type LeadMinutes,
  type Schedule,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/feedback/Banner';
import {Chip} from '../../components/controls/Chip';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {describeFullTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';

interface LeadTimeFieldProps {
  leadMinutes: LeadMinutes;
  onChange: (leadMinutes: LeadMinutes) => void;
}

export function LeadTimeField({leadMinutes, onChange}: LeadTimeFieldProps): ReactElement {
  const {t} = useLocale();
  return (
    <Column gap="sm">
      <Text variant="label" weight="bold">
        {t('followUpForm.reminder')}
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={t('followUpForm.reminder')}>
        {LEAD_MINUTES_OPTIONS.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`followUps.leadTimes.minutes${option}`)}
            isSelected={option === leadMinutes}
            onPress={() => onChange(option)}
            style={styles.chip}
          />
        ))}
      </Row>
    </Column>
  );
}

interface ReminderHintProps {
  schedule: Schedule;
  /** The follow-up that is being edited. */
  storedFollowUp?: FollowUp;
}

export function ReminderHint({schedule, storedFollowUp}: ReminderHintProps): ReactElement {
  const {t, language} = useLocale();
  const reminderTime = predictReminderTime(schedule, useNow(), storedFollowUp);
  if (reminderTime === null) {
    return (
      <Banner tone="warning" icon="bell-off-outline" message={t('followUpForm.reminderPassed')} />
    );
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

const styles = StyleSheet.create({chip: {flexGrow: 1}});
