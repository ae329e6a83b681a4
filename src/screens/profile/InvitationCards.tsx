import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Logo} from '../../components/art/Logo';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/Layout';
import {Text} from '../../components/Text';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';

interface CardHeadingProps {
  leading: ReactElement;
  title: string;
  message: string;
}

function CardHeading({leading, title, message}: CardHeadingProps): ReactElement {
  return (
    <Row gap="md">
      {leading}
      <Column fill>
        <Text role="heading" weight="bold">
          {title}
        </Text>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

export function GuestCard(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeading
        leading={<Logo size={48} />}
        title={t('profile.guestTitle')}
        message={t('profile.guestMessage')}
      />
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

export function BecomeProviderCard(): ReactElement {
  const {t} = useLocale();
  const isGuest = useUserId() === null;
  const openSignedInRoute = useSignedInNavigation();
  return (
    <Card tone="primary">
      <CardHeading
        leading={<IconTile icon="toolbox" hue="green" size={48} />}
        title={t('profile.providerTitle')}
        message={t('profile.providerMessage')}
      />
      <Button
        label={t('profile.becomeProvider')}
        variant={isGuest ? 'outline' : 'primary'}
        onPress={() => openSignedInRoute({name: 'ProviderWizard'})}
      />
    </Card>
  );
}
