import {LEAD_MINUTES_OPTIONS, type EpochMs, type LeadMinutes} from '@havali/domain';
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
  reminderTime: EpochMs;
  isConfirmed: boolean;
}

export function ReminderHint({reminderTime, isConfirmed}: ReminderHintProps): ReactElement {
  const {t, language} = useLocale();
  if (reminderTime <= useNow()) {
    return (
      <Banner tone="warning" icon="bell-off-outline" message={t('followUpForm.reminderPassed')} />
    );
  }
  const messageKey = isConfirmed ? 'reminderScheduled' : 'reminderAfterConfirmation';
  const time = describeFullTime(t, language, reminderTime);
  return (
    <Banner
      tone="info"
      icon="bell-ring-outline"
      message={t(`followUpForm.${messageKey}`, {time})}
    />
  );
}

const styles = StyleSheet.create({chip: {flexGrow: 1}});
