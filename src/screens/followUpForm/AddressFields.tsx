import type {City} from '@havali/domain';
import {useState, type ReactElement} from 'react';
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
import type {AddressPositionRequest} from '../../hooks/followUps/useAddressPosition';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {useOpenAppSettings} from '../../hooks/useSystem';
import type {FormFieldProps} from './formSchema';

interface DistrictRowProps extends FormFieldProps {
  city: City;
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

interface AddressFieldsProps extends FormFieldProps {
  city: City;
  positionRequest: AddressPositionRequest;
  /** Whether the form opened with a street address. */
  hasStoredText: boolean;
}

export function AddressFields({
  control,
  city,
  positionRequest,
  hasStoredText,
}: AddressFieldsProps): ReactElement {
  const {t} = useLocale();
  const openAppSettings = useOpenAppSettings();
  const {value: position, onChange: setPosition} = useController({
    control,
    name: 'address.position',
  }).field;
  const [isDetached, setIsDetached] = useState(false);
  const {isPending, isLocated, failure, requestPosition, cancelRequest} = positionRequest;
  const positionStatus = position ? 'positionAttached' : 'positionHint';

  function detachPosition(): void {
    if (position) {
      setPosition(null);
      setIsDetached(true);
    }
  }

  /** A stored position belongs to the stored text; one that was requested in this form is kept. */
  function detachStoredPosition(): void {
    if (hasStoredText && !isLocated) {
      detachPosition();
    }
  }

  function togglePosition(isOn: boolean): void {
    setIsDetached(false);
    if (isOn) {
      requestPosition(setPosition);
    } else {
      cancelRequest();
      setPosition(null);
    }
  }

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
        onChange={detachStoredPosition}
        style={styles.text}
      />
      <ListCard>
        <DistrictRow control={control} city={city} onReplace={detachPosition} />
        <SwitchRow
          title={t('followUpForm.address.position')}
          subtitle={t(`followUpForm.address.${isPending ? 'positionPending' : positionStatus}`)}
          isOn={position !== null || isPending}
          onChange={togglePosition}
        />
      </ListCard>
      {isDetached && (
        <Banner
          tone="info"
          icon="map-marker-off-outline"
          message={t('followUpForm.address.positionDetached')}
        />
      )}
      {failure && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t(`followUpForm.address.${failure}`)}
          action={{label: t('common.openSettings'), onPress: openAppSettings}}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({text: {minHeight: 56}});
