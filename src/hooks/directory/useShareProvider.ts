import {createProviderPageUrl, type ListingEntry} from '@havali/domain';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';
import {useToast} from '../useToast';
import {useCatalog} from './useCatalog';

type SharedProvider = Pick<ListingEntry, 'id' | 'displayName' | 'categoryIds' | 'contactPhone'>;

export function useProviderPageUrl(providerId: string): string {
  return createProviderPageUrl(useServices().pagesUrl, providerId);
}

export function useShareProvider(): (provider: SharedProvider) => Promise<void> {
  const {t, language} = useLocale();
  const {pagesUrl, system} = useServices();
  const {categoriesById} = useCatalog();
  const {showError} = useToast();
  return provider => {
    const text = t('providerPage.shareText', {
      name: provider.displayName,
      skill: categoriesById.get(provider.categoryIds[0])?.name[language] ?? '',
      // Ungrouped ASCII digits, which messaging apps turn into a call link.
      phone: provider.contactPhone,
      link: createProviderPageUrl(pagesUrl, provider.id),
    });
    return system.shareText(text).catch(showError);
  };
}
