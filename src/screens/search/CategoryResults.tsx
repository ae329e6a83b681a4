import type {Category, RankedListing, SearchPreferences} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {CategoryIcon} from '../../components/directory/CategoryIcon';
import {ProviderCard} from '../../components/directory/ProviderCard';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useCategoryListings} from '../../hooks/directory/useSearch';
import {useLocale} from '../../hooks/useLocale';
import type {HomeScreenProps} from '../../navigation/routes';
import {useHasRoomForIcon} from '../../theme';

const PREVIEW_PROVIDER_COUNT = 3;
/** Further categories render after the providers, which keeps the first provider in the viewport. */
const LEADING_CATEGORY_COUNT = 3;

interface CategoryResultsProps {
  /** Not empty. */
  categories: Category[];
  preferences: SearchPreferences;
  isTypingPaused: boolean;
  onSelectResult: () => void;
}

export function CategoryResults({
  categories,
  preferences,
  isTypingPaused,
  onSelectResult,
}: CategoryResultsProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation<HomeScreenProps<'Search'>['navigation']>();
  const {getSkillNames} = useCatalogNames();
  const hasRoomForIcon = useHasRoomForIcon();
  const [topCategory] = categories;
  const {listings, alternatives, query} = useCategoryListings(
    topCategory,
    preferences,
    isTypingPaused,
  );

  function openCategory(categoryId: string): void {
    onSelectResult();
    navigation.navigate('ProviderList', {categoryId, ...preferences});
  }

  function describeListings(matches: RankedListing[]): string {
    if (matches.length === 0) {
      return t(
        preferences.areaId || preferences.gender
          ? 'providerList.noFilterMatch'
          : 'providerList.emptyTitle',
      );
    }
    const providerCount = t('search.providerCount', {count: matches.length});
    // An urgent list does not start with the nearest provider.
    const distanceKm = matches.reduce(
      (minimum, match) => Math.min(minimum, match.distanceKm ?? Infinity),
      Infinity,
    );
    return distanceKm === Infinity
      ? providerCount
      : t('search.countWithNearest', {providerCount, distanceKm});
  }

  function describeCategory(category: Category): string {
    if (category === topCategory && listings) {
      return describeListings(listings);
    }
    return category.parentId === null
      ? t('providerList.allServices')
      : getSkillNames([category.parentId]);
  }

  function renderCategory(category: Category): ReactElement {
    return (
      <ListRow
        key={category.id}
        leading={hasRoomForIcon && <CategoryIcon category={category} size={44} />}
        title={category.name[language]}
        subtitle={describeCategory(category)}
        onPress={() => openCategory(category.id)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('search.categories')} />
      <ListCard>{categories.slice(0, LEADING_CATEGORY_COUNT).map(renderCategory)}</ListCard>
      {listings && <StaleDataBanner query={query} />}
      {listings && listings.length > 0 && (
        <>
          <SectionHeader
            title={t('search.providers')}
            action={{label: t('common.seeAll'), onPress: () => openCategory(topCategory.id)}}
          />
          {listings.slice(0, PREVIEW_PROVIDER_COUNT).map(listing => (
            <ProviderCard
              key={listing.entry.id}
              {...listing}
              category={topCategory}
              onSelect={onSelectResult}
            />
          ))}
        </>
      )}
      {alternatives.length > 0 && (
        <>
          <SectionHeader
            title={t('providerList.alternatives.title', {
              category: getSkillNames([topCategory.parentId ?? topCategory.id]),
            })}
          />
          {alternatives.slice(0, PREVIEW_PROVIDER_COUNT).map(listing => (
            <ProviderCard key={listing.entry.id} {...listing} onSelect={onSelectResult} />
          ))}
        </>
      )}
      {categories.length > LEADING_CATEGORY_COUNT && (
        <>
          <SectionHeader title={t('search.moreCategories')} />
          <ListCard>{categories.slice(LEADING_CATEGORY_COUNT).map(renderCategory)}</ListCard>
        </>
      )}
    </>
  );
}
