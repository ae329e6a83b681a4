import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {Skeleton} from '../../components/feedback/Skeleton';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {UserText} from '../../components/text/UserText';
import {usePortfolio} from '../../hooks/directory/usePortfolio';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {RADIUS, SPACE, useTheme} from '../../theme';
import {EmptyGallery} from './EmptyGallery';
import {PhotoTile, SMALL_PHOTO_SIZE} from './PhotoTile';

export function GalleryGridScreen({route}: RootScreenProps<'GalleryGrid'>): ReactElement {
  const {t} = useLocale();
  const {colors} = useTheme();
  const {query, loadedItems, totalCount} = usePortfolio(route.params.providerId);
  const pendingCount = query.isFetching ? totalCount - loadedItems.length : 0;
  return (
    <ScrollScreen
      header={
        <Header
          title={t('providerPage.portfolio')}
          subtitle={totalCount > 0 ? t('providerPage.photoCount', {count: totalCount}) : undefined}
        />
      }>
      {!query.isFetching && <ErrorBanner error={query.error} onRetry={() => query.refetch()} />}
      <View style={styles.grid}>
        {loadedItems.map((item, index) => (
          <View key={item.id} style={styles.cell}>
            <PhotoTile item={item} index={index} size={SMALL_PHOTO_SIZE} style={styles.tile} />
            {item.caption ? (
              <UserText
                aria-hidden
                variant="caption"
                color="textSecondary"
                numberOfLines={2}
                style={styles.caption}>
                {item.caption}
              </UserText>
            ) : null}
          </View>
        ))}
        {Array.from({length: pendingCount}, (_, index) => (
          <View key={index} aria-hidden={index > 0} style={styles.cell}>
            <Skeleton>
              <View style={[styles.tile, {backgroundColor: colors.border}]} />
            </Skeleton>
          </View>
        ))}
      </View>
      {totalCount === 0 && <EmptyGallery />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md, marginHorizontal: -SPACE.xs},
  cell: {width: '50%', gap: SPACE.xs, paddingHorizontal: SPACE.xs},
  caption: {paddingHorizontal: SPACE.sm},
  tile: {aspectRatio: 4 / 3, borderRadius: RADIUS.control, overflow: 'hidden'},
});
