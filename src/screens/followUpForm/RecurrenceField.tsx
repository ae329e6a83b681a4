import {DAY_MS, SERIES_INTERVAL_DAY_COUNTS, SERIES_VISIT_COUNT, type EpochMs} from '@havali/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {ChipField} from '../../components/forms/ChipField';
import {Card} from '../../components/layout/Card';
import {Column} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {describeFullDate} from '../../i18n/describeSchedule';
import {RADIUS, SPACE} from '../../theme';
import type {FormFieldProps} from './formSchema';

const DEFAULT_VISIT_COUNT = 4;

export function RecurrenceField({
  control,
  scheduledAt,
}: FormFieldProps & {scheduledAt: EpochMs}): ReactElement {
  const {t, language} = useLocale();
  const {value: recurrence, onChange} = useController({control, name: 'recurrence'}).field;
  const visitCount = recurrence?.visitCount ?? DEFAULT_VISIT_COUNT;
  return (
    <Column gap="sm">
      <ChipField
        label={t('followUpForm.recurrence.label')}
        options={[
          {value: null, label: t('followUpForm.recurrence.once')},
          ...SERIES_INTERVAL_DAY_COUNTS.map(value => ({
            value,
            label: t(`followUps.intervals.days${value}`),
          })),
        ]}
        selectedValue={recurrence?.intervalDayCount ?? null}
        onSelect={intervalDayCount => onChange(intervalDayCount && {intervalDayCount, visitCount})}
      />
      {recurrence && (
        <Card style={styles.stepper}>
          <IconButton
            variant="tinted"
            icon="minus"
            label={t('followUpForm.recurrence.decrease')}
            disabled={visitCount <= SERIES_VISIT_COUNT.min}
            onPress={() => onChange({...recurrence, visitCount: visitCount - 1})}
          />
          <Column fill aria-live="polite">
            <Text weight="bold" align="center">
              {t('followUpForm.recurrence.visitCount', {visitCount})}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t('followUpForm.recurrence.lastVisit', {
                day: describeFullDate(
                  language,
                  scheduledAt + (visitCount - 1) * recurrence.intervalDayCount * DAY_MS,
                ),
              })}
            </Text>
          </Column>
          <IconButton
            variant="tinted"
            icon="plus"
            label={t('followUpForm.recurrence.increase')}
            disabled={visitCount >= SERIES_VISIT_COUNT.max}
            onPress={() => onChange({...recurrence, visitCount: visitCount + 1})}
          />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.compactCard,
  },
});
