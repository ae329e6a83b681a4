import type {ReactElement} from 'react';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useStoredProviders} from '../../hooks/saved/useStoredProviders';
import {useLocale} from '../../hooks/useLocale';
import type {StoredListName} from '../../navigation/routes';
import {StoredProviderCard} from './StoredProviderCard';

interface StoredProvidersSectionProps {
  listName: StoredListName;
  onShowAll: (listName: StoredListName) => void;
}

const PREVIEW_CARD_COUNT = 2;

export function StoredProvidersSection({
  listName,
  onShowAll,
}: StoredProvidersSectionProps): ReactElement | null {
  const {t} = useLocale();
  const providers = useStoredProviders(listName);
  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t(`myProviders.${listName}.title`)}
        action={
          providers.length > PREVIEW_CARD_COUNT
            ? {label: t('common.seeAll'), onPress: () => onShowAll(listName)}
            : undefined
        }
      />
      {providers.slice(0, PREVIEW_CARD_COUNT).map(provider => (
        <StoredProviderCard key={provider.providerId} {...provider} />
      ))}
    </>
  );
}
