import {
  NIGHT_CALL_HOURS,
  availabilitySchema,
  type ProviderProfile,
  type WorkingHours,
} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {Banner} from '../../components/feedback/Banner';
import {FormLock} from '../../components/forms/FormLock';
import {PlainList} from '../../components/layout/Card';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {Header} from '../../components/layout/Header';
import {DarkLeadBlock} from '../../components/layout/LeadBlock';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {AwaySwitch} from '../../components/provider/AwaySwitch';
import {ScrollScreen} from '../../components/layout/Screen';
import {Text} from '../../components/text/Text';
import {useCallable} from '../../hooks/useCallable';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useToast} from '../../hooks/useToast';
import {isPhoneInOtherZone} from '../../i18n/describeSchedule';
import {describeDailyHours} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {DayRow} from './DayRow';
import {DaySheet} from './DaySheet';
import {fillWeek} from './weeklyHours';
import {WeekPresets} from './WeekPresets';

export function WorkingHoursForm({provider}: {provider: ProviderProfile}): ReactElement {
  const {t, language} = useLocale();
  const {showSuccess, showWarning} = useToast();
  const {workingHours, isAway, acceptsNightCalls} = provider;
  const storedValues = {workingHours, isAway, acceptsNightCalls};
  const {control, formState, handleSubmit, trigger} = useSchemaForm(
    availabilitySchema,
    storedValues,
    storedValues,
  );
  const {field: hoursField} = useController({control, name: 'workingHours'});
  const {field: awayField} = useController({control, name: 'isAway'});
  const {field: nightCallsField} = useController({control, name: 'acceptsNightCalls'});
  const [editedDayIndex, setEditedDayIndex] = useState<number | null>(null);
  const submission = useCallable('updateAvailability', {
    onSuccess: () => showSuccess(t('workingHours.saved')),
  });
  useCloseOnSuccess(submission);
  const week = hoursField.value ?? fillWeek(null);
  const dayErrors = formState.errors.workingHours;

  function changeWeek(nextWeek: WorkingHours): void {
    hoursField.onChange(nextWeek.some(Boolean) ? nextWeek : null);
    trigger();
  }

  return (
    <ScrollScreen
      header={<Header title={t('availability.workingHours')} />}
      footer={
        <OnlineSubmitButton
          label={t('common.save')}
          offlineMessage={t('workingHours.offline')}
          mutation={submission}
          onPress={handleSubmit(
            fields => submission.mutate(fields),
            // The invalid day may be scrolled out of view.
            () => showWarning(t('validation.distinctTimes')),
          )}
        />
      }>
      <FormLock isLocked={submission.isPending}>
        {workingHours === null && <WeekPresets onSelect={changeWeek} />}
        <DarkLeadBlock style={styles.week}>
          <Text role="heading" variant="title">
            {t(
              isPhoneInOtherZone(useNow()) ? 'workingHours.weekInTehranTime' : 'workingHours.week',
            )}
          </Text>
          {week.map((hours, weekdayIndex) => (
            <DayRow
              key={weekdayIndex}
              weekdayIndex={weekdayIndex}
              hours={hours}
              errorMessage={dayErrors?.[weekdayIndex]?.message}
              onPress={() => setEditedDayIndex(weekdayIndex)}
            />
          ))}
        </DarkLeadBlock>
        {hoursField.value === null && (
          <Banner tone="info" icon="information-outline" message={t('workingHours.noOpenDay')} />
        )}
        {workingHours !== null && <WeekPresets onSelect={changeWeek} />}
        <PlainList>
          <AwaySwitch isOn={awayField.value} onChange={awayField.onChange} />
          <SwitchRow
            icon="weather-night"
            title={t('nightCalls.title')}
            subtitle={t('nightCalls.hint', {
              hours: describeDailyHours(t, language, NIGHT_CALL_HOURS),
            })}
            isOn={Boolean(nightCallsField.value)}
            onChange={nightCallsField.onChange}
          />
        </PlainList>
      </FormLock>
      {editedDayIndex !== null && (
        <DaySheet
          week={week}
          weekdayIndex={editedDayIndex}
          errorMessage={dayErrors?.[editedDayIndex]?.message}
          onChange={changeWeek}
          onClose={() => setEditedDayIndex(null)}
        />
      )}
      <DiscardChangesDialog hasChanges={formState.isDirty && !submission.isSuccess} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({week: {gap: 0}});
