import type {ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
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
    <Row gap="sm">
      <Button
        fill
        icon="phone"
        label={t('providerPage.call')}
        onPress={() => callProvider(entry)}
      />
      <Button
        fill
        variant="secondary"
        icon="calendar-plus"
        label={t('providerPage.followUp')}
        aria-label={t('providerPage.registerFollowUp')}
        onPress={() => openSignedInRoute({name: 'FollowUpForm', params: {providerId: entry.id}})}
      />
    </Row>
  );
}
