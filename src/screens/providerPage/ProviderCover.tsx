import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GradientFill} from '../../components/art/GradientFill';
import {Icon} from '../../components/art/Icon';
import {Skyline} from '../../components/art/Skyline';
import {Touchable} from '../../components/controls/Touchable';
import {Row} from '../../components/layout/Layout';
import {Photo} from '../../components/media/Photo';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {MAX_PINNED_FONT_SCALE, RADIUS, SPACE, createThemedStyles, useTheme} from '../../theme';
import {LARGE_PHOTO_SIZE} from '../gallery/PhotoTile';

interface ProviderCoverProps {
  providerId: string;
  /** When undefined, the cover shows the skyline. */
  imageKey: string | undefined;
  photoCount: number;
}

/** The distance between the status bar and the page's rounded top edge. */
export const COVER_HEIGHT = 164;

export function ProviderCover({
  providerId,
  imageKey,
  photoCount,
}: ProviderCoverProps): ReactElement {
  const {t} = useLocale();
  const {colors} = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const height = useSafeAreaInsets().top + COVER_HEIGHT + RADIUS.sheet;
  const photoCountText = t('providerPage.photoCount', {count: photoCount});
  return (
    <View style={[styles.cover, {height}]}>
      <GradientFill colors={[colors.skyTop, colors.skyMiddle]} />
      <Skyline style={styles.skyline} />
      {imageKey ? (
        <Touchable
          aria-label={photoCountText}
          onPress={() => navigation.navigate('GalleryGrid', {providerId})}
          style={StyleSheet.absoluteFill}>
          <Photo fileKey={imageKey} size={LARGE_PHOTO_SIZE} style={StyleSheet.absoluteFill} />
          <GradientFill fadesOut colors={[colors.scrim, colors.scrim]} style={styles.scrim} />
          <Row gap="xs" style={styles.photoCount}>
            <Icon name="image-multiple-outline" size={16} color="onLead" />
            <Text
              variant="caption"
              weight="bold"
              color="onLead"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {photoCountText}
            </Text>
          </Row>
        </Touchable>
      ) : null}
      <View style={styles.pageEdge} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The negative margins undo the padding of `CardList`.
  cover: {marginTop: -SPACE.md, marginHorizontal: -SPACE.lg, overflow: 'hidden'},
  skyline: {position: 'absolute', bottom: SPACE.lg, start: 0, end: 0},
  scrim: {bottom: '45%', opacity: 0.7},
  photoCount: {
    position: 'absolute',
    bottom: RADIUS.sheet + SPACE.md,
    end: SPACE.lg,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.scrim,
  },
  pageEdge: {
    position: 'absolute',
    bottom: -1,
    start: 0,
    end: 0,
    height: RADIUS.sheet + 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
