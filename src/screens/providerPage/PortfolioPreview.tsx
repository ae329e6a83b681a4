import {PREVIEW_PHOTO_COUNT, type PortfolioItem} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from '../../components/layout/Layout';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS} from '../../theme';
import {LARGE_PHOTO_SIZE, PhotoTile, SMALL_PHOTO_SIZE} from '../gallery/PhotoTile';

interface PortfolioPreviewProps {
  providerId: string;
  /** At least the first PREVIEW_PHOTO_COUNT items. */
  items: PortfolioItem[];
  totalCount: number;
}

/** The first tile requests the same variant as the cover, so that it is downloaded once. */
export function PortfolioPreview({
  providerId,
  items,
  totalCount,
}: PortfolioPreviewProps): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  if (items.length === 0) {
    return null;
  }
  const [firstItem, ...otherItems] = items.slice(0, PREVIEW_PHOTO_COUNT);
  const showAllAction = {
    label: t('providerPage.allPhotos', {total: totalCount}),
    onPress: () => navigation.navigate('GalleryGrid', {providerId}),
  };
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('providerPage.portfolio')}
        action={totalCount > PREVIEW_PHOTO_COUNT ? showAllAction : undefined}
      />
      <Row gap="xs" style={styles.grid}>
        <PhotoTile item={firstItem} index={0} size={LARGE_PHOTO_SIZE} style={styles.largeTile} />
        {otherItems.length > 0 && (
          <Column fill gap="xs">
            {otherItems.map((item, index) => (
              <PhotoTile
                key={item.id}
                item={item}
                index={index + 1}
                size={SMALL_PHOTO_SIZE}
                style={styles.smallTile}
              />
            ))}
          </Column>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignItems: 'stretch',
    aspectRatio: 2,
    borderRadius: RADIUS.compactCard,
    overflow: 'hidden',
  },
  largeTile: {flex: 2},
  smallTile: {flex: 1},
});
