import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, createThemedStyles} from '../../theme';

interface ImageFrameProps {
  shape: 'portrait' | 'document' | 'landscape' | 'square';
  isEmpty?: boolean;
  children: ReactNode;
}

export const PORTRAIT_SIZE = {width: 168, height: 168};

export function ImageFrame({shape, isEmpty, children}: ImageFrameProps): ReactElement {
  const styles = useStyles();
  const isShort = isEmpty && shape === 'document';
  return (
    <View style={[styles.frame, styles[shape], isEmpty && styles.empty, isShort && styles.short]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  portrait: {
    ...PORTRAIT_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 4,
    borderColor: colors.surface,
  },
  document: {width: '100%', aspectRatio: 1.75, borderRadius: RADIUS.compactCard},
  landscape: {width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.compactCard},
  square: {width: '100%', aspectRatio: 1, borderRadius: RADIUS.compactCard},
  // A full-height placeholder would push the Camera button out of the viewport.
  short: {aspectRatio: 3},
  empty: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.info,
    backgroundColor: colors.infoTint,
  },
}));
