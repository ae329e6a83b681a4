import type {ReactElement} from 'react';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useProviderRevalidation} from '../../hooks/directory/useProviderEntry';
import {useStoredProviderIds, type ProviderRemoval} from '../../hooks/saved/useStoredProviders';
import {useLocale} from '../../hooks/useLocale';
import type {StoredListName} from '../../navigation/routes';
import {StoredProviderCard} from './StoredProviderCard';

interface StoredProvidersSectionProps {
  listName: StoredListName;
  removal: ProviderRemoval;
  onShowAll: (listName: StoredListName) => void;
}

const PREVIEW_CARD_COUNT = 2;

export function StoredProvidersSection({
  listName,
  removal,
  onShowAll,
}: StoredProvidersSectionProps): ReactElement | null {
  const {t} = useLocale();
  const providerIds = useStoredProviderIds(listName);
  const previewIds = providerIds.slice(0, PREVIEW_CARD_COUNT);
  const revalidation = useProviderRevalidation(previewIds);
  if (providerIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t(`myProviders.${listName}.title`)}
        action={
          providerIds.length > PREVIEW_CARD_COUNT
            ? {label: t('common.seeAll'), onPress: () => onShowAll(listName)}
            : undefined
        }
      />
      {previewIds.map(providerId => (
        <StoredProviderCard
          key={providerId}
          providerId={providerId}
          revalidation={revalidation}
          listName={listName}
          removal={removal}
        />
      ))}
    </>
  );
}
