import {LICENSE_TYPES, type LicenseType} from '@havali/domain';
import type {ReactElement} from 'react';
import {Icon, type IconName} from '../../components/art/Icon';
import {Column, Row} from '../../components/layout/Layout';
import {Tile} from '../../components/provider/Tile';
import {Text} from '../../components/text/Text';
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
  const label = t('licenseManager.typeLabel');
  return (
    <Column gap="sm">
      <Text variant="label" weight="bold">
        {label}
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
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
      </Row>
    </Column>
  );
}
