import {NO_LISTING_FILTERS, type Category, type ListingFilters} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useCategoryIconProps} from '../../components/directory/CategoryIcon';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useCity} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';

interface EmptyProviderListProps {
  category: Category;
  filters: ListingFilters;
  onChangeFilters: (filters: ListingFilters) => void;
}

export function EmptyProviderList({
  category,
  filters,
  onChangeFilters,
}: EmptyProviderListProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const city = useCity().name[language];
  const iconProps = useCategoryIconProps(category);

  if (filters.isOpenNow || filters.isLicensed || filters.areaId !== NO_LISTING_FILTERS.areaId) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title={t('providerList.noFilterMatch')}
        action={{
          label: t('providerList.clearFilters'),
          onPress: () => onChangeFilters({...NO_LISTING_FILTERS, skillId: filters.skillId}),
        }}
      />
    );
  }

  const draftText = t('providerList.supportDraft', {category: category.name[language], city});
  return (
    <EmptyState
      {...iconProps}
      title={t('providerList.emptyTitle')}
      message={t('providerList.emptyMessage', {city})}
      action={{
        label: t('common.messageSupport'),
        icon: 'message-text-outline',
        onPress: () => navigation.navigate('SupportChat', {draftText}),
      }}
    />
  );
}
