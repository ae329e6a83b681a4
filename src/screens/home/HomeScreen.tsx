import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Skyline} from '../../components/art/Skyline';
import {Chip} from '../../components/controls/Chip';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {SkyHeader} from '../../components/layout/Header';
import {Icon} from '../../components/art/Icon';
import {IconButton} from '../../components/controls/IconButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Text} from '../../components/text/Text';
import {Touchable} from '../../components/controls/Touchable';
import {useCatalog, useCity} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';
import type {HomeScreenProps, StoredListName} from '../../navigation/routes';
import {MAX_PINNED_FONT_SCALE, RADIUS, SPACE, createThemedStyles} from '../../theme';
import {CategoryGrid} from './CategoryGrid';
import {NextFollowUpCard} from './NextFollowUpCard';
import {ProviderInvitation} from './ProviderInvitation';
import {SeasonalSuggestion} from './SeasonalSuggestion';
import {StoredProviderPreviews} from './StoredProviderPreviews';
import {UrgentBlock} from './UrgentBlock';

const GRID_ITEM_COUNT = 8;

export function HomeScreen({navigation}: HomeScreenProps<'Home'>): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const {groups} = useCatalog();
  const cityName = useCity().name[language];

  function openCategory(categoryId: string): void {
    navigation.navigate('ProviderList', {categoryId});
  }

  function openStoredList(listName: StoredListName): void {
    navigation.navigate('MyProviders', {listName});
  }

  return (
    <ScrollScreen
      hasSky
      header={
        <SkyHeader
          trailing={
            <IconButton
              icon="heart-outline"
              variant="surface"
              label={t('myProviders.title')}
              onPress={() => openStoredList('saved')}
            />
          }>
          <Chip
            icon="map-marker"
            trailingIcon="chevron-down"
            label={cityName}
            aria-label={t('home.changeCity', {city: cityName})}
            onPress={() => navigation.navigate('CityPicker')}
          />
        </SkyHeader>
      }>
      <View>
        <Skyline style={styles.skyline} />
        <Text role="heading" variant="display" style={styles.headline}>
          {t('home.headline')}
        </Text>
        <Touchable
          aria-label={t('search.title')}
          onPress={() => navigation.navigate('Search')}
          style={styles.searchButton}>
          <Icon name="magnify" size={26} color="primary" />
          <Text color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t('search.placeholder')}
          </Text>
        </Touchable>
      </View>
      <FailedWrites kind="contactEvent" />
      <FailedWrites kind="savedProvider" />
      <NextFollowUpCard />
      <UrgentBlock
        onSelect={categoryId => navigation.navigate('ProviderList', {categoryId, isUrgent: true})}
      />
      <SectionHeader
        title={t('home.popularServices')}
        action={{
          label: t('home.allCategories'),
          onPress: () => navigation.navigate('AllCategories'),
        }}
      />
      <CategoryGrid categories={groups.slice(0, GRID_ITEM_COUNT)} onSelect={openCategory} />
      <SeasonalSuggestion onSelect={openCategory} />
      <StoredProviderPreviews onShowAll={openStoredList} />
      <SectionHeader title={t('home.moreServices')} />
      <CategoryGrid
        categories={groups.slice(GRID_ITEM_COUNT, 2 * GRID_ITEM_COUNT)}
        onSelect={openCategory}
      />
      <ProviderInvitation />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({colors, cardShadow}) => ({
  skyline: {position: 'absolute', bottom: 42, start: -SPACE.lg, end: -SPACE.lg, opacity: 0.6},
  headline: {marginBottom: 72},
  searchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.compactCard,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
}));
