import {MAX_SAVED_PROVIDER_COUNT, type ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {BackButton, SkyHeader} from '../../components/layout/Header';
import {IconButton} from '../../components/controls/IconButton';
import {useShareProvider} from '../../hooks/directory/useShareProvider';
import {useSavedProviderIds, useSetProviderSaved} from '../../hooks/saved/useSavedProviderIds';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useToast} from '../../hooks/useToast';
import {useOwnProviderId} from '../../store/sessionStore';

function SaveButton({entry}: {entry: ListingEntry}): ReactElement {
  const {t} = useLocale();
  const {showWarning} = useToast();
  const savedIds = useSavedProviderIds();
  const setProviderSaved = useSetProviderSaved();

  function saveProvider(): void {
    if (savedIds.length < MAX_SAVED_PROVIDER_COUNT) {
      setProviderSaved(entry.id, true);
    } else {
      showWarning(t('providerPage.savedListFull', {limit: MAX_SAVED_PROVIDER_COUNT}));
    }
  }

  return savedIds.includes(entry.id) ? (
    <IconButton
      variant="surface"
      icon="heart"
      color="danger"
      label={t('providerPage.unsave')}
      onPress={() => setProviderSaved(entry.id, false)}
    />
  ) : (
    <IconButton
      variant="surface"
      icon="heart-outline"
      label={t('providerPage.save')}
      onPress={saveProvider}
    />
  );
}

function HeaderActions({entry}: {entry: ListingEntry}): ReactElement {
  const {t} = useLocale();
  const shareProvider = useShareProvider();
  const openSignedInRoute = useSignedInNavigation();
  const isOwner = useOwnProviderId() === entry.id;
  return (
    <>
      {!isOwner && (
        <IconButton
          variant="surface"
          icon="flag-outline"
          label={t('providerPage.reportProvider')}
          onPress={() => openSignedInRoute({name: 'Report', params: {providerId: entry.id}})}
        />
      )}
      <IconButton
        variant="surface"
        icon="share-variant-outline"
        label={t('providerPage.share')}
        onPress={() => shareProvider(entry)}
      />
      {!isOwner && <SaveButton entry={entry} />}
    </>
  );
}

export function ProviderPageHeader({entry}: {entry?: ListingEntry}): ReactElement {
  return (
    <SkyHeader trailing={entry && <HeaderActions entry={entry} />}>
      <BackButton variant="surface" />
    </SkyHeader>
  );
}
