import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {BrandHeader} from '../../components/account/BrandHeader';
import {Button} from '../../components/controls/Button';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

export function GuestIntroduction(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const openSignedInRoute = useSignedInNavigation();
  return (
    <>
      <BrandHeader style={styles.brand} />
      <LeadCallout
        tone="primary"
        icon="bell-ring"
        title={t('profile.guestTitle')}
        message={t('profile.guestMessage')}>
        <Button
          variant="lead"
          label={t('common.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </LeadCallout>
      <ListCard>
        <ListRow
          icon="toolbox-outline"
          title={t('profile.becomeProvider')}
          aria-label={t('profile.becomeProvider')}
          subtitle={t('profile.providerMessage')}
          onPress={() => openSignedInRoute({name: 'ProviderWizard'})}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({brand: {marginBottom: SPACE.xs}});
