import {StackActions, useNavigation} from '@react-navigation/native';
import {Banner} from '../../components/feedback/Banner';
import {FormAmountField} from '../../components/forms/FormAmountField';
import {LeadTimeField} from '../../components/schedule/LeadTimeField';
import {ScheduleFields} from '../../components/schedule/ScheduleFields';
import {useCatalog, useCity} from '../../hooks/directory/useCatalog';
import type {FollowUpSaveResult} from '../../navigation/routes';
import {rememberAddress} from '../../store/addressStore';
import {AddressFields} from './AddressFields';
import {formSchema, type FormInput, type FormOutput} from './formSchema';
import {
  FOLLOW_UP_NOTE_LENGTH,
  findScheduleError,
  type FollowUp,
  type ListingEntry,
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
import {useNow} from '../../store/clockStore';
import {HoursWarning, OpenRequestWarning} from './FormWarnings';
import {RecurrenceField} from './RecurrenceField';
import {ReminderHint} from './ReminderHint';

interface FollowUpFormProps {
  followUpId: string;
  provider: Pick<ListingEntry, 'id' | 'displayName' | 'photoKey'> & {cityId?: string};
  defaultValues: FormInput;
  /** The follow-up that is being edited. */
  storedFollowUp?: FollowUp;
  /** Why the server would refuse any values. */
  refusalMessage?: string;
  saveValues: (values: FormOutput) => Promise<void>;
}

function getSavedState(
  {scheduledAt}: FormOutput,
  storedFollowUp?: FollowUp,
): FollowUpSaveResult['state'] {
  if (storedFollowUp?.state !== 'Confirmed') {
    return 'Pending';
  }
  return storedFollowUp.isTimeChanged || storedFollowUp.scheduledAt !== scheduledAt
    ? 'TimeChanged'
    : 'Confirmed';
}

export function FollowUpForm({
  followUpId,
  provider,
  defaultValues,
  storedFollowUp,
  refusalMessage,
  saveValues,
}: FollowUpFormProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const selectedCity = useCity();
  const city = useCatalog().citiesById.get(provider.cityId ?? selectedCity.id) ?? selectedCity;
  const mode = storedFollowUp ? 'edit' : 'create';
  const {control, formState, handleSubmit} = useSchemaForm(
    formSchema,
    defaultValues,
    storedFollowUp && defaultValues,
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
    async mutationFn(values: FormOutput): Promise<FollowUpSaveResult> {
      await saveValues(values);
      return {mode, state: getSavedState(values, storedFollowUp)};
    },
    onSuccess: (_result, {address}) => {
      if (mode === 'create' || address.text !== defaultValues.address.text) {
        rememberAddress(address);
      }
    },
  });
  useCloseOnSuccess(mutation, () =>
    navigation.dispatch(
      StackActions.popTo('FollowUpDetail', {followUpId, saveResult: mutation.data}),
    ),
  );

  return (
    <ScrollScreen
      header={
        <Header
          backButton="close"
          title={t(`followUpForm.${mode}.title`)}
          subtitle={t('followUpForm.withProvider', {name: provider.displayName})}
          trailing={<Avatar name={provider.displayName} photoKey={provider.photoKey} size={40} />}
        />
      }
      footer={
        <>
          {refusalMessage !== undefined && (
            <Banner tone="danger" icon="calendar-remove-outline" message={refusalMessage} />
          )}
          <OnlineSubmitButton
            label={t(`followUpForm.${mode}.submit`)}
            offlineMessage={t('followUpForm.offline')}
            mutation={mutation}
            disabled={scheduleError !== null || refusalMessage !== undefined}
            onPress={handleSubmit(values => mutation.mutate(values))}
          />
        </>
      }>
      {mode === 'create' && <OpenRequestWarning providerId={provider.id} followUpId={followUpId} />}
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
      <HoursWarning providerId={provider.id} scheduledAt={scheduledAt} />
      {mode === 'create' && <RecurrenceField control={control} scheduledAt={scheduledAt} />}
      <LeadTimeField leadMinutes={leadMinutes} onChange={setLeadMinutes} />
      {!scheduleError && (
        <ReminderHint schedule={{scheduledAt, leadMinutes}} storedFollowUp={storedFollowUp} />
      )}
      <AddressFields control={control} city={city} />
      <FormAmountField control={control} name="amountToman" label={t('followUpForm.amount')} />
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
