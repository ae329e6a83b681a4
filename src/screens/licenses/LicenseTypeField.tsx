import {LICENSE_TYPES, type LicenseType} from '@havali/domain';
import type {ReactElement} from 'react';
import {Icon, type IconName} from '../../components/art/Icon';
import {RadioGroupField} from '../../components/forms/RadioGroupField';
import {Tile} from '../../components/provider/Tile';
import {useLocale} from '../../hooks/useLocale';

const TYPE_ICONS: Record<LicenseType, IconName> = {
  trade: 'certificate-outline',
  vocational: 'school-outline',
  criminalRecord: 'shield-check-outline',
  other: 'file-check-outline',
};

interface LicenseTypeFieldProps {
  selectedType: LicenseType | null | undefined;
  onSelect: (type: LicenseType) => void;
}

export function LicenseTypeField({selectedType, onSelect}: LicenseTypeFieldProps): ReactElement {
  const {t} = useLocale();
  return (
    <RadioGroupField label={t('licenseManager.typeLabel')}>
      {LICENSE_TYPES.map(type => (
        <Tile
          key={type}
          role="radio"
          leading={<Icon name={TYPE_ICONS[type]} color="info" />}
          title={t(`licenseTypes.${type}`)}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </RadioGroupField>
  );
}
