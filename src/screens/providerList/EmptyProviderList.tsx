import type {Category} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {LabelledAction} from '../../components/controls/TextLink';
import {useCategoryIconProps} from '../../components/directory/CategoryIcon';
import {Banner} from '../../components/feedback/Banner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useCity} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';

interface NoMatchBannerProps {
  category: Category;
  /** False when no provider has the listed skill, so that clearing the filters would list nobody. */
  hasFilteredProviders: boolean;
  onClearFilters: () => void;
}

function useSupportAction(category: Category): LabelledAction {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const city = useCity().name[language];
  const draftText = t('providerList.supportDraft', {category: category.name[language], city});
  return {
    label: t('common.messageSupport'),
    onPress: () => navigation.navigate('SupportChat', {draftText}),
  };
}

/** For a group without providers. */
export function EmptyProviderList({category}: {category: Category}): ReactElement {
  const {t, language} = useLocale();
  const city = useCity().name[language];
  const iconProps = useCategoryIconProps(category);
  const supportAction = useSupportAction(category);
  return (
    <EmptyState
      {...iconProps}
      title={t('providerList.emptyTitle')}
      message={t('providerList.emptyMessage', {city})}
      action={{...supportAction, icon: 'message-text-outline'}}
    />
  );
}

/** For a list without matches, above the group's other providers. */
export function NoMatchBanner({
  category,
  hasFilteredProviders,
  onClearFilters,
}: NoMatchBannerProps): ReactElement {
  const {t} = useLocale();
  const supportAction = useSupportAction(category);
  return hasFilteredProviders ? (
    <Banner
      tone="warning"
      icon="filter-off-outline"
      message={t('providerList.noFilterMatch')}
      action={{label: t('providerList.clearFilters'), onPress: onClearFilters}}
    />
  ) : (
    <Banner
      tone="warning"
      icon="account-search-outline"
      message={t('providerList.emptyTitle')}
      action={supportAction}
    />
  );
}
