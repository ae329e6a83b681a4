import {PREVIEW_PHOTO_COUNT, type PortfolioItem} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Row} from '../../components/layout/Layout';
import {Photo} from '../../components/media/Photo';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Touchable} from '../../components/controls/Touchable';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, createThemedStyles} from '../../theme';

interface PortfolioPreviewProps {
  providerId: string;
  /** At least the first PREVIEW_PHOTO_COUNT items. */
  items: PortfolioItem[];
  totalCount: number;
}

const THUMBNAIL_ASPECT_RATIO = 1.18;

export function PortfolioPreview({
  providerId,
  items,
  totalCount,
}: PortfolioPreviewProps): ReactElement | null {
  const {t} = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const window = useWindowDimensions();
  if (items.length === 0) {
    return null;
  }
  const previewItems = items.slice(0, PREVIEW_PHOTO_COUNT);
  const width = window.width / Math.max(previewItems.length, 2);
  const thumbnailSize = {width, height: width / THUMBNAIL_ASPECT_RATIO};

  function openGallery(initialIndex: number): void {
    navigation.navigate('Gallery', {providerId, initialIndex});
  }

  return (
    <>
      <SectionHeader
        title={t('providerPage.portfolio')}
        action={
          totalCount > PREVIEW_PHOTO_COUNT
            ? {
                label: t('providerPage.allPhotos', {total: totalCount}),
                onPress: () => openGallery(0),
              }
            : undefined
        }
      />
      <Row gap="sm">
        {previewItems.map((item, index) => (
          <Touchable
            key={item.id}
            aria-label={item.caption || t('providerPage.photoNumber', {photoNumber: index + 1})}
            onPress={() => openGallery(index)}
            style={styles.cell}>
            <Photo fileKey={item.imageKey} size={thumbnailSize} style={styles.thumbnail} />
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  cell: {flex: 1, maxWidth: '50%'},
  thumbnail: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    borderRadius: RADIUS.control,
    backgroundColor: colors.border,
  },
}));
