import type {ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Row} from '../../components/layout/Layout';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useOwnProviderId} from '../../store/sessionStore';

export function ProviderActions({entry}: {entry: ListingEntry}): ReactElement {
  const {t} = useLocale();
  const callProvider = useCallProvider();
  const openSignedInRoute = useSignedInNavigation();
  if (useOwnProviderId() === entry.id) {
    return (
      <Button
        icon="pencil-outline"
        label={t('providerPage.editProfile')}
        onPress={() => openSignedInRoute({name: 'EditProvider'})}
      />
    );
  }
  return (
    <Row wrap gap="sm">
      <Button
        style={styles.button}
        icon="phone"
        label={t('providerPage.call')}
        onPress={() => callProvider(entry)}
      />
      <Button
        style={styles.button}
        variant="secondary"
        icon="calendar-plus"
        label={t('providerPage.followUp')}
        aria-label={t('providerPage.registerFollowUp')}
        onPress={() => openSignedInRoute({name: 'FollowUpForm', params: {providerId: entry.id}})}
      />
    </Row>
  );
}

// `flex: 1` would break a label at a large font scale; `minWidth` lets the row wrap instead.
const styles = StyleSheet.create({button: {flexGrow: 1, minWidth: '48%'}});
