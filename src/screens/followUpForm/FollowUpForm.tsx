import {
  FOLLOW_UP_NOTE_LENGTH,
  findScheduleError,
  isTimeChangedByEdit,
  type FollowUp,
  type ListingEntry,
} from '@havali/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Icon} from '../../components/art/Icon';
import {Banner} from '../../components/feedback/Banner';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {FormAmountField} from '../../components/forms/FormAmountField';
import {FormLock} from '../../components/forms/FormLock';
import {FormTextField} from '../../components/forms/FormTextField';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {Header} from '../../components/layout/Header';
import {Row} from '../../components/layout/Layout';
import {ScrollScreen} from '../../components/layout/Screen';
import {Avatar} from '../../components/media/Avatar';
import {LeadTimeField} from '../../components/schedule/LeadTimeField';
import {ScheduleFields} from '../../components/schedule/ScheduleFields';
import {Text} from '../../components/text/Text';
import {useCatalog, useCity} from '../../hooks/directory/useCatalog';
import {useAddressPosition} from '../../hooks/followUps/useAddressPosition';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {FollowUpSaveResult} from '../../navigation/routes';
import {rememberAddress} from '../../store/addressStore';
import {useNow} from '../../store/clockStore';
import {AddressFields} from './AddressFields';
import {formSchema, type FormInput, type FormOutput} from './formSchema';
import {HoursWarning, OpenRequestWarning} from './FormWarnings';
import {RecurrenceField} from './RecurrenceField';
import {RememberedAddress} from './RememberedAddress';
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

function getSaveResult({scheduledAt}: FormOutput, storedFollowUp?: FollowUp): FollowUpSaveResult {
  if (!storedFollowUp) {
    return {mode: 'create', state: 'Pending'};
  }
  const confirmedState = isTimeChangedByEdit(storedFollowUp, scheduledAt)
    ? 'TimeChanged'
    : 'Confirmed';
  return {
    mode: 'edit',
    state: storedFollowUp.state === 'Confirmed' ? confirmedState : 'Pending',
    revision: storedFollowUp.revision + 1,
  };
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
  const isRefused = refusalMessage !== undefined;
  const canSaveTime = scheduleError === null && !isRefused;
  const positionRequest = useAddressPosition();
  const mutation = useMutation({
    async mutationFn(values: FormOutput): Promise<FollowUpSaveResult> {
      await saveValues(values);
      // `onSuccess` would compare with `defaultValues` that the listener may have replaced already.
      if (mode === 'create' || values.address.text !== defaultValues.address.text) {
        rememberAddress(values.address);
      }
      return getSaveResult(values, storedFollowUp);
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
          {isRefused && (
            <Banner tone="danger" icon="calendar-remove-outline" message={refusalMessage} />
          )}
          {mode === 'create' && !isRefused && (
            <RememberedAddress control={control} prefilledAddress={defaultValues.address} />
          )}
          <OnlineSubmitButton
            label={t(`followUpForm.${mode}.submit`)}
            offlineMessage={t('followUpForm.offline')}
            mutation={mutation}
            disabled={!canSaveTime || positionRequest.isPending}
            onPress={handleSubmit(values => mutation.mutate(values))}
          />
        </>
      }>
      {mode === 'create' && <OpenRequestWarning providerId={provider.id} followUpId={followUpId} />}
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
        {canSaveTime && <HoursWarning providerId={provider.id} scheduledAt={scheduledAt} />}
        {mode === 'create' && <RecurrenceField control={control} scheduledAt={scheduledAt} />}
        <LeadTimeField leadMinutes={leadMinutes} onChange={setLeadMinutes} />
        {canSaveTime && (
          <ReminderHint schedule={{scheduledAt, leadMinutes}} storedFollowUp={storedFollowUp} />
        )}
        <AddressFields
          control={control}
          city={city}
          positionRequest={positionRequest}
          hasStoredText={defaultValues.address.text !== ''}
        />
        <FormAmountField control={control} name="amountToman" label={t('followUpForm.amount')} />
        <FormTextField
          multiline
          control={control}
          name="note"
          label={t('followUpForm.note')}
          placeholder={t('followUpForm.notePlaceholder')}
          lengthLimit={FOLLOW_UP_NOTE_LENGTH.max}
        />
      </FormLock>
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
