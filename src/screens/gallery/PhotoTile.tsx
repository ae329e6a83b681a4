import type {ImageSize, PortfolioItem} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {Photo} from '../../components/media/Photo';
import {useLocale} from '../../hooks/useLocale';
import {useTheme} from '../../theme';

// Fixed sizes in dp select the same two stored variants on every phone, and never the full image.
export const LARGE_PHOTO_SIZE: ImageSize = {width: 390, height: 240};
export const SMALL_PHOTO_SIZE: ImageSize = {width: 176, height: 132};

interface PhotoTileProps {
  item: PortfolioItem;
  /** The item's index in the portfolio. */
  index: number;
  size: ImageSize;
  style: StyleProp<ViewStyle>;
}

/** A portfolio photo that opens the full-screen viewer. */
export function PhotoTile({item, index, size, style}: PhotoTileProps): ReactElement {
  const {t} = useLocale();
  const {colors} = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={item.caption || t('providerPage.photoNumber', {photoNumber: index + 1})}
      onPress={() =>
        navigation.navigate('Gallery', {providerId: item.providerId, initialIndex: index})
      }
      style={[{backgroundColor: colors.border}, style]}>
      <Photo fileKey={item.imageKey} size={size} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}
