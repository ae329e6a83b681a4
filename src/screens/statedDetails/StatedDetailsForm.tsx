import {
  PROVIDER_GENDERS,
  WARRANTY_MONTH_COUNTS,
  getStatedDetailsFormValues,
  isPriceExpired,
  statedDetailsFormSchema,
  type EpochMs,
  type ProviderProfile,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {FormChipGroup} from '../../components/forms/FormChipGroup';
import {FormLock} from '../../components/forms/FormLock';
import {FormTextField} from '../../components/forms/FormTextField';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {Card} from '../../components/layout/Card';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Text} from '../../components/text/Text';
import {useCallable} from '../../hooks/useCallable';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useToast} from '../../hooks/useToast';
import {useNow} from '../../store/clockStore';
import {PriceFields, type PriceRow} from './PriceFields';

/** Sorts expired prices first, because `ExpiredPriceCard` links here to replace them. */
function listPriceRows({categoryIds, prices}: ProviderProfile, now: EpochMs): PriceRow[] {
  const rows = categoryIds.map((skillId, index) => {
    const storedPrice = prices.find(price => price.skillId === skillId);
    const isExpired = storedPrice !== undefined && isPriceExpired(storedPrice, now);
    return {skillId, index, storedPrice, isExpired};
  });
  return [...rows.filter(row => row.isExpired), ...rows.filter(row => !row.isExpired)];
}

export function StatedDetailsForm({provider}: {provider: ProviderProfile}): ReactElement {
  const {t, language} = useLocale();
  const {showSuccess, showWarning} = useToast();
  const now = useNow();
  const storedValues = getStatedDetailsFormValues(provider, language);
  const {control, formState, handleSubmit} = useSchemaForm(
    statedDetailsFormSchema,
    storedValues,
    storedValues,
  );
  const submission = useCallable('updateStatedDetails', {
    onSuccess: () => showSuccess(t('statedDetails.saved')),
  });
  useCloseOnSuccess(submission);

  return (
    <ScrollScreen
      header={<Header title={t('statedDetails.title')} />}
      footer={
        <OnlineSubmitButton
          label={t('common.save')}
          offlineMessage={t('statedDetails.offline')}
          mutation={submission}
          onPress={handleSubmit(
            details => submission.mutate(details),
            () => showWarning(t('statedDetails.invalid')),
          )}
        />
      }>
      <LeadCallout
        tone="navy"
        icon="tag"
        title={t('statedDetails.pricesHeading')}
        message={t('statedDetails.hint')}
      />
      <FormLock isLocked={submission.isPending}>
        {listPriceRows(provider, now).map(row => (
          <PriceFields key={row.skillId} control={control} {...row} />
        ))}
        <SectionHeader title={t('statedDetails.aboutHeading')} />
        <Card>
          <FormTextField
            control={control}
            name="experienceYearCount"
            label={t('statedDetails.experience')}
            inputMode="numeric"
          />
          <FormChipGroup
            control={control}
            name="warrantyMonthCount"
            label={t('statedDetails.warranty')}
            options={[
              {value: null, label: t('statedDetails.notStated')},
              ...WARRANTY_MONTH_COUNTS.map(count => ({
                value: count,
                label: t('statedDetails.monthCount', {count}),
              })),
            ]}
          />
          <FormChipGroup
            control={control}
            name="gender"
            label={t('statedDetails.gender')}
            options={[
              {value: null, label: t('statedDetails.notStated')},
              ...PROVIDER_GENDERS.map(value => ({value, label: t(`genders.${value}`)})),
            ]}
          />
          <Text variant="label" color="textSecondary">
            {t('statedDetails.genderHint')}
          </Text>
        </Card>
      </FormLock>
      <DiscardChangesDialog hasChanges={formState.isDirty && !submission.isSuccess} />
    </ScrollScreen>
  );
}
