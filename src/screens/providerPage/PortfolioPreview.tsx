import type {PortfolioItem} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Row} from '../../components/layout/Layout';
import {Photo} from '../../components/media/Photo';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Touchable} from '../../components/controls/Touchable';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, createThemedStyles} from '../../theme';

interface PortfolioPreviewProps {
  providerId: string;
  items: PortfolioItem[];
}

const THUMBNAIL_COUNT = 3;

export function PortfolioPreview({providerId, items}: PortfolioPreviewProps): ReactElement | null {
  const {t} = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  if (items.length === 0) {
    return null;
  }

  function openGallery(initialIndex: number): void {
    navigation.navigate('Gallery', {providerId, initialIndex});
  }

  return (
    <>
      <SectionHeader
        title={t('providerPage.portfolio')}
        action={
          items.length > THUMBNAIL_COUNT
            ? {
                label: t('providerPage.allPhotos', {total: items.length}),
                onPress: () => openGallery(0),
              }
            : undefined
        }
      />
      <Row gap="sm">
        {items.slice(0, THUMBNAIL_COUNT).map((item, index) => (
          <Touchable
            key={item.id}
            aria-label={item.caption || t('providerPage.photoNumber', {photoNumber: index + 1})}
            onPress={() => openGallery(index)}
            style={styles.cell}>
            <Photo fileKey={item.imageKey} style={styles.thumbnail} />
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  cell: {flex: 1, maxWidth: '50%'},
  thumbnail: {aspectRatio: 1.18, borderRadius: RADIUS.control, backgroundColor: colors.border},
}));
