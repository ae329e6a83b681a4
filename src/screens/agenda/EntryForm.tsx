import {
  agendaEntryFormSchema,
  findConflictingItem,
  findReminderTime,
  findScheduleError,
  isSameSchedule,
  type AgendaEntry,
  type AgendaEntryFormValues,
  type EpochMs,
} from '@havali/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Icon} from '../../components/art/Icon';
import {Banner} from '../../components/feedback/Banner';
import {ConflictWarning} from '../../components/followUps/ConflictWarning';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {FormLock} from '../../components/forms/FormLock';
import {FormTextField} from '../../components/forms/FormTextField';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {Header} from '../../components/layout/Header';
import {Row} from '../../components/layout/Layout';
import {ScrollScreen} from '../../components/layout/Screen';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {LeadTimeField} from '../../components/schedule/LeadTimeField';
import {ScheduleFields} from '../../components/schedule/ScheduleFields';
import {Text} from '../../components/text/Text';
import {useUpcomingAgendaItems} from '../../hooks/followUps/useAgenda';
import {useIsUserMuted} from '../../hooks/followUps/useMutedParties';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {describeFullTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';

function EntryReminderHint({reminderTime}: {reminderTime: EpochMs | null}): ReactElement {
  const {t, language} = useLocale();
  const isUserMuted = useIsUserMuted();
  if (reminderTime === null) {
    return <Banner tone="info" icon="bell-off-outline" message={t('agendaEntry.reminderPassed')} />;
  }
  const message = t('agendaEntry.reminderHint', {
    time: describeFullTime(t, language, reminderTime),
  });
  return isUserMuted ? (
    <NotificationPermissionBanner />
  ) : (
    <Banner tone="info" icon="bell-ring-outline" message={message} />
  );
}

interface EntryFormProps {
  entryId: string;
  defaultValues: AgendaEntryFormValues;
  /** The entry that is being edited. */
  storedEntry?: AgendaEntry;
  saveValues: (values: AgendaEntryFormValues) => Promise<void>;
}

export function EntryForm({
  entryId,
  defaultValues,
  storedEntry,
  saveValues,
}: EntryFormProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const {control, formState, handleSubmit} = useSchemaForm(
    agendaEntryFormSchema,
    defaultValues,
    storedEntry,
  );
  const {value: scheduledAt, onChange: setScheduledAt} = useController({
    control,
    name: 'scheduledAt',
  }).field;
  const {value: leadMinutes, onChange: setLeadMinutes} = useController({
    control,
    name: 'leadMinutes',
  }).field;
  const mode = storedEntry ? 'edit' : 'create';
  const scheduleError =
    scheduledAt === storedEntry?.scheduledAt ? null : findScheduleError(scheduledAt, now);
  // The server sets another reminder only for a new time or lead.
  const reminderTime =
    storedEntry && isSameSchedule({scheduledAt, leadMinutes}, storedEntry)
      ? storedEntry.reminderDueAt
      : findReminderTime({scheduledAt, leadMinutes}, now);
  const conflictingItem = findConflictingItem({id: entryId, scheduledAt}, useUpcomingAgendaItems());
  const mutation = useMutation({mutationFn: saveValues});
  useCloseOnSuccess(mutation, () =>
    navigation.dispatch(StackActions.popTo('AgendaEntry', {entryId})),
  );

  return (
    <ScrollScreen
      header={
        <Header
          backButton="close"
          title={t(`agendaEntry.${mode}.title`)}
          subtitle={t('agendaEntry.subtitle')}
        />
      }
      footer={
        <OnlineSubmitButton
          label={t(`agendaEntry.${mode}.submit`)}
          offlineMessage={t('followUpForm.offline')}
          mutation={mutation}
          disabled={scheduleError !== null}
          onPress={handleSubmit(values => mutation.mutate(values))}
        />
      }>
      <FormLock isLocked={mutation.isPending}>
        <FormTextField
          control={control}
          name="title"
          label={t('followUpForm.titleLabel')}
          returnKeyType="done"
        />
        <ScheduleFields
          scheduledAt={scheduledAt}
          errorCode={scheduleError}
          onChange={setScheduledAt}
        />
        <ConflictWarning scheduledAt={scheduledAt} conflictingItem={conflictingItem} />
        <FormTextField
          control={control}
          name="customerName"
          label={t('agendaEntry.customerName')}
        />
        <FormTextField
          control={control}
          name="customerPhone"
          inputMode="tel"
          label={t('agendaEntry.customerPhone')}
        />
        <FormTextField
          control={control}
          name="addressText"
          label={t('followUpForm.address.label')}
        />
        <LeadTimeField leadMinutes={leadMinutes} onChange={setLeadMinutes} />
        <EntryReminderHint reminderTime={reminderTime} />
      </FormLock>
      <Row gap="sm">
        <Icon name="lock-outline" size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t('agendaEntry.privacyNote')}
        </Text>
      </Row>
      <DiscardChangesDialog hasChanges={formState.isDirty && !mutation.isSuccess} />
    </ScrollScreen>
  );
}
