import type {ReactElement} from 'react';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useProviderRevalidation} from '../../hooks/directory/useProviderEntry';
import {useProviderRemoval, useStoredProviderIds} from '../../hooks/saved/useStoredProviders';
import {useLocale} from '../../hooks/useLocale';
import type {StoredListName} from '../../navigation/routes';
import {useProviderRecordStore} from '../../store/providerRecordStore';
import {StoredProviderItem} from './StoredProviderItem';

const PREVIEW_CARD_COUNT = 2;

/** The first recently called and saved providers, each provider once. */
export function StoredProviderPreviews({
  onShowAll,
}: {
  onShowAll: (listName: StoredListName) => void;
}): ReactElement {
  const {t} = useLocale();
  const removal = useProviderRemoval();
  const records = useProviderRecordStore(state => state.recordsByProviderId);
  const savedIds = useStoredProviderIds('saved');
  const recentPreviewIds = useStoredProviderIds('recent').slice(0, PREVIEW_CARD_COUNT);
  const savedPreviewIds = savedIds
    .filter(id => !recentPreviewIds.includes(id))
    .slice(0, PREVIEW_CARD_COUNT);
  const revalidation = useProviderRevalidation([
    ...recentPreviewIds,
    ...savedPreviewIds,
    // Downloads the providers that were saved on another phone, so that they are callable offline.
    ...savedIds.filter(id => !records[id]),
  ]);

  function renderSection(listName: StoredListName, providerIds: string[]): ReactElement | null {
    if (providerIds.length === 0) {
      return null;
    }
    return (
      <>
        <SectionHeader
          title={t(`myProviders.${listName}.title`)}
          action={{label: t('common.seeAll'), onPress: () => onShowAll(listName)}}
        />
        {providerIds.map(providerId => (
          <StoredProviderItem
            key={providerId}
            providerId={providerId}
            listName={listName}
            revalidation={revalidation}
            removal={removal}
          />
        ))}
      </>
    );
  }

  return (
    <>
      {renderSection('recent', recentPreviewIds)}
      {renderSection('saved', savedPreviewIds)}
    </>
  );
}
