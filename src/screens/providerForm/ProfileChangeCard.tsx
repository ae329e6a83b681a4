import {formatPhoneNumber, type ProfileChange} from '@havali/domain';
import type {ReactElement, ReactNode} from 'react';
import {Avatar} from '../../components/media/Avatar';
import {Column, Row} from '../../components/layout/Layout';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {DecisionReason} from '../../components/provider/DecisionReason';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';

const STATUS_APPEARANCES = {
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
  const {displayName, photoKey, contactPhone} = change.fields;
  return (
    <CalloutCard
      {...STATUS_APPEARANCES[change.status]}
      title={t(`editProvider.change.${change.status}.title`)}
      message={t(`editProvider.change.${change.status}.message`)}>
      <DecisionReason reason={change.rejectReason} />
      <Column gap="xs">
        {displayName ? <Text>{t('editProvider.newName', {name: displayName})}</Text> : null}
        {contactPhone ? (
          <Text>
            {t('editProvider.newPhone', {phone: formatPhoneNumber(contactPhone, language)})}
          </Text>
        ) : null}
        {photoKey ? (
          <Row gap="sm">
            <Avatar name="" photoKey={photoKey} size={44} />
            <Text>{t('editProvider.newPhoto')}</Text>
          </Row>
        ) : null}
      </Column>
      {children}
    </CalloutCard>
  );
}
