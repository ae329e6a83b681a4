import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, createThemedStyles} from '../../theme';
import {Photo} from './Photo';
import {Text} from '../text/Text';

interface AvatarProps {
  name: string;
  photoKey?: string;
  size: number;
}

/** The initial of `name` shows until the photo has loaded, and when there is none. */
export function Avatar({name, photoKey, size}: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial] = name;
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      <Text
        variant={size > 48 ? 'title' : 'body'}
        weight="bold"
        color="info"
        allowFontScaling={false}>
        {initial}
      </Text>
      {photoKey ? (
        <Photo
          fileKey={photoKey}
          size={{width: size, height: size}}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.infoTint,
  },
}));
