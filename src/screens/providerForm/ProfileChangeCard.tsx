import {formatPhoneNumber, type ProfileChange} from '@havali/domain';
import type {ReactElement, ReactNode} from 'react';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/Layout';
import {RejectReason} from '../../components/media/RejectReason';
import {Text} from '../../components/Text';
import {useLocale} from '../../hooks/useLocale';

const STATUS_STYLES = {
  Pending: {tone: 'warning', icon: 'clock-outline', hue: 'amber'},
  Rejected: {tone: 'danger', icon: 'close-circle-outline', hue: 'red'},
} as const;

/** The requested values of a Pending or Rejected change. `children` is the card's action. */
export function ProfileChangeCard({
  change,
  children,
}: {
  change: ProfileChange;
  children: ReactNode;
}): ReactElement {
  const {t, language} = useLocale();
  const {tone, ...tile} = STATUS_STYLES[change.status];
  const {displayName, photoKey, contactPhone} = change.fields;
  return (
    <Card tone={tone} aria-live="polite">
      <Row gap="md">
        <IconTile {...tile} />
        <Column fill>
          <Text weight="bold">{t(`editProvider.change.${change.status}.title`)}</Text>
          <Text variant="label" color="textSecondary">
            {t(`editProvider.change.${change.status}.message`)}
          </Text>
        </Column>
      </Row>
      <Row gap="md">
        <Column fill>
          {displayName ? <Text>{t('editProvider.newName', {name: displayName})}</Text> : null}
          {contactPhone ? (
            <Text>
              {t('editProvider.newPhone', {phone: formatPhoneNumber(contactPhone, language)})}
            </Text>
          ) : null}
          {photoKey ? <Text>{t('editProvider.newPhoto')}</Text> : null}
        </Column>
        {photoKey ? <Avatar name="" photoKey={photoKey} size={56} /> : null}
      </Row>
      <RejectReason reason={change.rejectReason} />
      {children}
    </Card>
  );
}
