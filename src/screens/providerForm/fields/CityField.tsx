import type {ProviderProfileFields} from '@havali/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {ListCard} from '../../../components/layout/Card';
import {ChoiceRow} from '../../../components/controls/ChoiceRow';
import {useCatalog} from '../../../hooks/directory/useCatalog';
import {useLocale} from '../../../hooks/useLocale';
import {getCityValues, storeCityValues} from '../../../store/providerDraftStore';
import {useProfileField} from './useProfileField';

export function CityField(): ReactElement {
  const {language} = useLocale();
  const {activeCities} = useCatalog();
  const {getValues, setValue} = useFormContext<ProviderProfileFields>();
  const {field} = useProfileField('cityId');

  function selectCity(cityId: string): void {
    const {baseDistrictId, districts, position} = getValues();
    storeCityValues(field.value, {baseDistrictId, districts, position});
    const values = getCityValues(cityId);
    setValue('baseDistrictId', values.baseDistrictId, {shouldDirty: true});
    setValue('districts', values.districts, {shouldDirty: true});
    setValue('position', values.position, {shouldDirty: true});
    field.onChange(cityId);
  }

  return (
    <ListCard role="radiogroup">
      {activeCities.map(({id, name}) => (
        <ChoiceRow
          key={id}
          role="radio"
          icon="city-variant-outline"
          title={name[language]}
          isSelected={id === field.value}
          onPress={() => selectCity(id)}
        />
      ))}
    </ListCard>
  );
}
