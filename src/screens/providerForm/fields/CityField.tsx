import type {ProviderProfileFields} from '@havali/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {IconTile} from '../../../components/art/IconTile';
import {Skyline} from '../../../components/art/Skyline';
import {Row} from '../../../components/layout/Layout';
import {Tile} from '../../../components/provider/Tile';
import {useCatalog} from '../../../hooks/directory/useCatalog';
import {useLocale} from '../../../hooks/useLocale';
import {getCityValues, storeCityValues} from '../../../store/providerDraftStore';
import {SPACE} from '../../../theme';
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
    <>
      <Row wrap gap="sm" role="radiogroup">
        {activeCities.map(({id, name}) => (
          <Tile
            key={id}
            role="radio"
            leading={
              <IconTile icon="city-variant" hue={id === field.value ? 'green' : 'blue'} size={56} />
            }
            title={name[language]}
            isSelected={id === field.value}
            onPress={() => selectCity(id)}
          />
        ))}
      </Row>
      <Skyline style={styles.skyline} />
    </>
  );
}

// The negative margins cancel the page padding.
const styles = StyleSheet.create({
  skyline: {marginTop: 'auto', marginHorizontal: -SPACE.lg, marginBottom: -SPACE.lg},
});
