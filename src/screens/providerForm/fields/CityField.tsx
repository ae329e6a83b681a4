import type {ProviderProfileFields} from '@havali/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {ListCard} from '../../../components/layout/Card';
import {ChoiceRow} from '../../../components/controls/ChoiceRow';
import {IconTile} from '../../../components/art/IconTile';
import {useCatalog} from '../../../hooks/directory/useCatalog';
import {useLocale} from '../../../hooks/useLocale';
import {useProfileField} from './useProfileField';

export function CityField(): ReactElement {
  const {language} = useLocale();
  const {activeCities} = useCatalog();
  const {setValue} = useFormContext<ProviderProfileFields>();
  const {field} = useProfileField('cityId');

  function selectCity(cityId: string): void {
    if (cityId !== field.value) {
      field.onChange(cityId);
      setValue('baseDistrictId', '');
      setValue('districts', []);
      setValue('position', null);
    }
  }

  return (
    <ListCard role="radiogroup">
      {activeCities.map(({id, name}) => (
        <ChoiceRow
          key={id}
          role="radio"
          leading={<IconTile icon="city-variant-outline" hue="blue" />}
          title={name[language]}
          isSelected={id === field.value}
          onPress={() => selectCity(id)}
        />
      ))}
    </ListCard>
  );
}
