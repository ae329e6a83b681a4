import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, createThemedStyles} from '../../theme';
import {Photo} from '../media/Photo';

/** A third of the card on the widest phone. */
const PHOTO_SIZE = {width: 130, height: 78};
/** The whole card's width. */
const SINGLE_PHOTO_SIZE = {width: 390, height: 120};

export function WorkPhotoStrip({photoKeys}: {photoKeys: string[]}): ReactElement {
  const styles = useStyles();
  const size = photoKeys.length === 1 ? SINGLE_PHOTO_SIZE : PHOTO_SIZE;
  return (
    <View style={styles.strip}>
      {photoKeys.map((fileKey, index) => (
        // An index as the key lets the list recycle the image views.
        <Photo
          key={index}
          testID="work-photo"
          fileKey={fileKey}
          size={size}
          style={[styles.photo, {height: size.height}]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  strip: {flexDirection: 'row', gap: 3, borderRadius: RADIUS.control, overflow: 'hidden'},
  photo: {flex: 1, backgroundColor: colors.surfaceMuted},
}));
