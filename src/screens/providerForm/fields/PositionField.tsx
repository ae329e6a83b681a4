import type {City, District} from '@havali/domain';
import type {ReactElement} from 'react';
import {Banner} from '../../../components/feedback/Banner';
import {ListCard} from '../../../components/layout/Card';
import {ChoiceRow} from '../../../components/controls/ChoiceRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {usePositionRequest} from '../../../hooks/provider/usePositionRequest';
import {useLocale} from '../../../hooks/useLocale';
import {useOpenAppSettings} from '../../../hooks/useSystem';
import {useProfileField} from './useProfileField';

/** Chooses the point from which customers' distances are measured. */
export function PositionField({
  city,
  baseDistrict,
}: {
  city: City;
  baseDistrict: District;
}): ReactElement {
  const {t, language} = useLocale();
  const openAppSettings = useOpenAppSettings();
  const {field} = useProfileField('position');
  const {status, isPending, requestPosition} = usePositionRequest(
    city,
    baseDistrict.id,
    field.onChange,
  );
  const hasPosition = field.value !== null;
  const settingsAction = {label: t('common.openSettings'), onPress: () => openAppSettings()};
  return (
    <>
      <SectionHeader title={t('providerForm.fields.position')} />
      <ListCard role="radiogroup">
        <ChoiceRow
          role="radio"
          title={
            baseDistrict.center
              ? t('providerForm.position.center', {district: baseDistrict.name[language]})
              : t('providerForm.position.none')
          }
          isSelected={!hasPosition}
          disabled={isPending}
          onPress={() => field.onChange(null)}
        />
        <ChoiceRow
          role="radio"
          title={t(hasPosition ? 'providerForm.position.saved' : 'providerForm.position.current')}
          subtitle={t(
            isPending ? 'providerForm.position.pending' : 'providerForm.position.rounding',
          )}
          isSelected={hasPosition}
          disabled={isPending}
          onPress={requestPosition}
        />
      </ListCard>
      {status !== undefined && status !== 'granted' && (
        <Banner
          tone="danger"
          icon="crosshairs-off"
          message={t(`providerForm.position.${status}`, {district: baseDistrict.name[language]})}
          action={status === 'blocked' ? settingsAction : undefined}
        />
      )}
      {!hasPosition && !baseDistrict.center && (
        <Banner
          tone="warning"
          icon="map-marker-alert-outline"
          message={t('providerForm.position.sortsLast')}
        />
      )}
    </>
  );
}
