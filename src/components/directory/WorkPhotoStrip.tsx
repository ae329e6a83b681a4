import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, createThemedStyles} from '../../theme';
import {Photo} from '../media/Photo';

/** A third of the card on the widest phone. */
const PHOTO_SIZE = {width: 130, height: 78};

export function WorkPhotoStrip({photoKeys}: {photoKeys: string[]}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {photoKeys.map((fileKey, index) => (
        // An index as the key lets the list recycle the image views.
        <Photo
          key={index}
          testID="work-photo"
          fileKey={fileKey}
          size={PHOTO_SIZE}
          style={styles.photo}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  strip: {flexDirection: 'row', gap: 3, borderRadius: RADIUS.control, overflow: 'hidden'},
  photo: {flex: 1, height: PHOTO_SIZE.height, backgroundColor: colors.surfaceMuted},
}));
