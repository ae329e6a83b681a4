import {
  toggleServiceArea,
  type City,
  type Coordinates,
  type ProviderProfileFields,
} from '@havali/domain';
import {useRef, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {IconTile} from '../../../components/art/IconTile';
import {ListCard} from '../../../components/layout/Card';
import {AreaPicker} from '../../../components/directory/AreaPicker';
import {FieldError} from '../../../components/forms/FieldError';
import {ListRow} from '../../../components/layout/ListRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Sheet} from '../../../components/overlays/Sheet';
import {useCatalog} from '../../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../../hooks/directory/useCatalogNames';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLocale} from '../../../hooks/useLocale';
import {CityField} from './CityField';
import {PositionField} from './PositionField';
import {SelectionChips} from './SelectionChips';
import {useProfileField} from './useProfileField';

function BaseDistrictField({city}: {city: City}): ReactElement {
  const {t, language} = useLocale();
  const {field, fieldState} = useProfileField('baseDistrictId');
  const sheet = useDisclosure();
  const baseDistrict = city.districts.find(({id}) => id === field.value);
  const label = t('providerForm.fields.baseDistrictId');
  const value = baseDistrict?.name[language] ?? t('providerForm.chooseBaseDistrict');
  const {getValues, setValue} = useFormContext<ProviderProfileFields>();
  const positionsRef = useRef(new Map<string, Coordinates | null>());

  /** Clears `position`, or restores the one that was read for `districtId`. */
  function selectDistrict(districtId: string): void {
    positionsRef.current.set(getValues('baseDistrictId'), getValues('position'));
    setValue('position', positionsRef.current.get(districtId) ?? null, {shouldDirty: true});
    field.onChange(districtId);
    sheet.onClose();
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="home-map-marker" hue="blue" size={48} />}
          title={value}
          subtitle={label}
          aria-label={`${label}, ${value}`}
          onPress={sheet.onOpen}
        />
      </ListCard>
      <FieldError message={fieldState.error?.message} />
      {baseDistrict && (
        <PositionField key={baseDistrict.id} city={city} baseDistrict={baseDistrict} />
      )}
      <Sheet {...sheet} isFullHeight title={label}>
        <AreaPicker
          isDistrictOnly
          city={city}
          role="radio"
          selectedIds={[field.value]}
          onPressArea={selectDistrict}
        />
      </Sheet>
    </>
  );
}

function ServiceAreasField({city}: {city: City}): ReactElement {
  const {t} = useLocale();
  const {getAreaName} = useCatalogNames();
  const {field, fieldState} = useProfileField('districts');

  function toggleArea(areaId: string): void {
    field.onChange(toggleServiceArea(city, field.value, areaId));
  }

  return (
    <>
      <SectionHeader title={t('providerForm.fields.districts')} />
      <FieldError message={fieldState.error?.message} />
      <SelectionChips
        ids={field.value}
        getName={id => getAreaName(city.id, id)}
        onRemove={toggleArea}
      />
      <AreaPicker city={city} role="checkbox" selectedIds={field.value} onPressArea={toggleArea} />
    </>
  );
}

export function DistrictFields(): ReactElement {
  const cityId = useProfileField('cityId').field.value;
  const city = useCatalog().citiesById.get(cityId);
  // `cityId` can be missing from a catalogue that has not been refreshed.
  if (!city) {
    return <CityField />;
  }
  return (
    <>
      <BaseDistrictField city={city} />
      <ServiceAreasField city={city} />
    </>
  );
}
