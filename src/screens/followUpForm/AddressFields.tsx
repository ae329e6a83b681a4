import type {City} from '@havali/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {AreaPicker} from '../../components/directory/AreaPicker';
import {Banner} from '../../components/feedback/Banner';
import {FormTextField} from '../../components/forms/FormTextField';
import {ListCard} from '../../components/layout/Card';
import {Column} from '../../components/layout/Layout';
import {ListRow} from '../../components/layout/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {useDistrictName} from '../../hooks/followUps/useAddress';
import {useAddressPosition} from '../../hooks/followUps/useAddressPosition';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {useOpenAppSettings} from '../../hooks/useSystem';
import type {FormFieldProps} from './formSchema';

interface AddressFieldsProps extends FormFieldProps {
  city: City;
}

interface DistrictRowProps extends AddressFieldsProps {
  /** Called when a chosen district is replaced or removed. */
  onReplace: () => void;
}

function DistrictRow({control, city, onReplace}: DistrictRowProps): ReactElement {
  const {t} = useLocale();
  const sheet = useDisclosure();
  const {value: district, onChange} = useController({control, name: 'address.district'}).field;
  return (
    <>
      <ListRow
        title={t('followUpForm.address.district')}
        value={useDistrictName({district}) || t('followUpForm.address.chooseDistrict')}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} isFullHeight title={t('followUpForm.address.district')}>
        <AreaPicker
          isDistrictOnly
          role="radio"
          city={city}
          selectedIds={district ? [district.id] : []}
          onPressArea={id => {
            sheet.onClose();
            if (district) {
              onReplace();
            }
            onChange(id === district?.id ? null : {cityId: city.id, id});
          }}
        />
      </Sheet>
    </>
  );
}

export function AddressFields({control, city}: AddressFieldsProps): ReactElement {
  const {t} = useLocale();
  const openAppSettings = useOpenAppSettings();
  const {value: position, onChange: setPosition} = useController({
    control,
    name: 'address.position',
  }).field;
  const positionRequest = useAddressPosition(setPosition);
  const isRefused = positionRequest.isSuccess && positionRequest.data !== 'granted';
  return (
    <Column gap="sm">
      <FormTextField
        multiline
        control={control}
        name="address.text"
        label={t('followUpForm.address.label')}
        placeholder={t('followUpForm.address.placeholder')}
        autoComplete="street-address"
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.text}
      />
      <ListCard>
        <DistrictRow control={control} city={city} onReplace={() => setPosition(null)} />
        <SwitchRow
          title={t('followUpForm.address.position')}
          subtitle={t(
            position
              ? 'followUpForm.address.positionAttached'
              : 'followUpForm.address.positionHint',
          )}
          isOn={position !== null || positionRequest.isPending}
          disabled={positionRequest.isPending}
          onChange={isOn => (isOn ? positionRequest.mutate() : setPosition(null))}
        />
      </ListCard>
      {isRefused && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t('followUpForm.address.positionRefused')}
          action={{label: t('common.openSettings'), onPress: openAppSettings}}
        />
      )}
      {positionRequest.isError && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t('followUpForm.address.positionUnavailable')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({text: {minHeight: 72}});
