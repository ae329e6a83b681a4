import {
  FOLLOW_UP_NOTE_LENGTH,
  findScheduleError,
  followUpFormSchema,
  type FollowUp,
  type FollowUpFormValues,
  type PartyContact,
} from '@havali/domain';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Avatar} from '../../components/media/Avatar';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {FormTextField} from '../../components/forms/FormTextField';
import {Header} from '../../components/layout/Header';
import {Icon} from '../../components/art/Icon';
import {Row} from '../../components/layout/Layout';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {Text} from '../../components/text/Text';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useToast} from '../../hooks/useToast';
import {useNow} from '../../store/clockStore';
import {LeadTimeField, ReminderHint} from './ReminderFields';
import {DayField, TimeField} from './ScheduleFields';

interface FollowUpFormProps {
  mode: 'create' | 'edit';
  provider: Pick<PartyContact, 'name' | 'photoKey'>;
  defaultValues: FollowUpFormValues;
  storedFollowUp?: FollowUp;
  saveValues: (values: FollowUpFormValues) => Promise<void>;
  /** Leaves the screen; the default goes back. */
  onSaved?: () => void;
}

export function FollowUpForm({
  mode,
  provider,
  defaultValues,
  storedFollowUp,
  saveValues,
  onSaved,
}: FollowUpFormProps): ReactElement {
  const {t} = useLocale();
  const toast = useToast();
  const {control, formState, handleSubmit} = useSchemaForm(
    followUpFormSchema,
    defaultValues,
    mode === 'edit' ? defaultValues : undefined,
  );
  const {value: scheduledAt, onChange: setScheduledAt} = useController({
    control,
    name: 'scheduledAt',
  }).field;
  const {value: leadMinutes, onChange: setLeadMinutes} = useController({
    control,
    name: 'leadMinutes',
  }).field;
  const scheduleError = findScheduleError(scheduledAt, useNow());
  const mutation = useMutation({
    mutationFn: saveValues,
    onSuccess: () => toast.showSuccess(t(`followUpForm.${mode}.success`)),
  });
  useCloseOnSuccess(mutation, onSaved);

  return (
    <ScrollScreen
      header={
        <Header
          backButton="close"
          title={t(`followUpForm.${mode}.title`)}
          subtitle={t('followUpForm.withProvider', {name: provider.name})}
          trailing={<Avatar name={provider.name} photoKey={provider.photoKey} size={40} />}
        />
      }
      footer={
        <OnlineSubmitButton
          label={t(`followUpForm.${mode}.submit`)}
          offlineMessage={t('followUpForm.offline')}
          mutation={mutation}
          disabled={scheduleError !== null}
          onPress={handleSubmit(values => mutation.mutate(values))}
        />
      }>
      <FormTextField
        control={control}
        name="title"
        label={t('followUpForm.titleLabel')}
        returnKeyType="done"
      />
      <DayField scheduledAt={scheduledAt} onChange={setScheduledAt} />
      <TimeField
        scheduledAt={scheduledAt}
        errorMessage={scheduleError ? t(`errors.${scheduleError}`) : undefined}
        onChange={setScheduledAt}
      />
      <LeadTimeField leadMinutes={leadMinutes} onChange={setLeadMinutes} />
      {!scheduleError && (
        <ReminderHint schedule={{scheduledAt, leadMinutes}} storedFollowUp={storedFollowUp} />
      )}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('followUpForm.note')}
        placeholder={t('followUpForm.notePlaceholder')}
        lengthLimit={FOLLOW_UP_NOTE_LENGTH.max}
      />
      <Row gap="sm">
        <Icon name="eye-outline" size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t('followUpForm.privacyNote')}
        </Text>
      </Row>
      <DiscardChangesDialog hasChanges={formState.isDirty && !mutation.isSuccess} />
    </ScrollScreen>
  );
}
