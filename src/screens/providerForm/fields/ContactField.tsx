import {
  formatPhoneNumber,
  normalizeContactNumber,
  type ProviderProfileFields,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Icon} from '../../../components/art/Icon';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Column, Row} from '../../../components/layout/Layout';
import {DarkLeadBlock} from '../../../components/layout/LeadBlock';
import {Avatar} from '../../../components/media/Avatar';
import {Text} from '../../../components/text/Text';
import {useLocale} from '../../../hooks/useLocale';
import {useHasRoomForIcon} from '../../../theme';
import {ContactVisibilityBanner} from './ContactVisibilityBanner';

/** Repeats a valid `contactPhone` in digit groups, to expose a typing error. */
function ContactPreview(): ReactElement {
  const {t, language} = useLocale();
  const {displayName, photoKey, contactPhone} = useWatch({
    compute: (fields: ProviderProfileFields) => fields,
  });
  const hasRoomForAvatar = useHasRoomForIcon();
  const phone = normalizeContactNumber(contactPhone);
  return (
    <DarkLeadBlock>
      <Row gap="sm">
        <Icon name="phone" size={18} color="primary" />
        <Text variant="label" color="textSecondary">
          {t('providerForm.contactPreview')}
        </Text>
      </Row>
      <Row gap="md">
        {hasRoomForAvatar && <Avatar name={displayName} photoKey={photoKey} size={56} />}
        <Column fill>
          <Text weight="bold">{displayName}</Text>
          {phone ? <Text variant="title">{formatPhoneNumber(phone, language)}</Text> : null}
        </Column>
      </Row>
    </DarkLeadBlock>
  );
}

export function ContactField(): ReactElement {
  const {t} = useLocale();
  const {control} = useFormContext<ProviderProfileFields>();
  return (
    <>
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('providerForm.fields.contactPhone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <ContactVisibilityBanner />
      <ContactPreview />
    </>
  );
}
