import type {AddressValues} from '@havali/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {Icon} from '../../components/art/Icon';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useDistrictName} from '../../hooks/followUps/useAddress';
import {useLocale} from '../../hooks/useLocale';
import {joinTexts} from '../../i18n/joinTexts';
import type {FormFieldProps} from './formSchema';

/** Repeats an unedited prefilled address in the footer, because its field is below the first viewport. */
export function RememberedAddress({
  control,
  prefilledAddress,
}: FormFieldProps & {prefilledAddress: AddressValues}): ReactElement | null {
  const {t} = useLocale();
  const {district, text} = useWatch({control, name: 'address'});
  const address = joinTexts(t, [useDistrictName({district}), text]);
  const isEdited = text !== prefilledAddress.text || district?.id !== prefilledAddress.district?.id;
  return address === '' || isEdited ? null : (
    <Row gap="xs">
      <Icon name="map-marker-outline" size={18} color="textSecondary" />
      <Text variant="label" color="textSecondary" numberOfLines={1}>
        {t('followUpForm.address.remembered', {address})}
      </Text>
    </Row>
  );
}
