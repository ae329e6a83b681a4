import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {ARTWORK_COLORS, useTheme} from '../../theme';

const MOUNTAINS_PATH =
  'M0 92 30 70l20 11 42-41 15 12 11-6 38 36 30-17 34 20 36-24 24 13 40-46h9l38 44 23-9v87H0Z';
const SNOW_PATH = 'm320 28h9l16 19-9-3-6 7-7-8-8 6-3-4-8 1ZM92 40l15 12-9-1-6 6-5-6-8 2Z';
const HILLS_PATH = 'M0 112c40-16 70-20 110-10s70 6 110-4 110-8 170 10v42H0Z';
const MILAD_TOWER_PATH =
  'M139.3 12h1.4l1 30h2.8l1 4 5.5 3-2.5 8-5.3 6 2.8 77h-12l2.8-77-5.3-6-2.5-8 5.5-3 1-4h2.8Z';
const AZADI_TOWER_PATH =
  'M243 84h22v4h2c0 22 7 39 22 52h-21c-2-13-7-23-14-30-7 7-12 17-14 30h-21c15-13 22-30 22-52h2Z';
const BUILDINGS_PATH =
  'M8 140v-32h22v32Zm5-27v4h4v-4Zm8 0v4h4v-4Zm-8 9v4h4v-4Zm8 0v4h4v-4ZM33 140V96h24v44Zm5-39v4h5v-4Zm9 0v4h5v-4Zm-9 9v4h5v-4Zm9 0v4h5v-4Zm-9 9v4h5v-4Zm9 0v4h5v-4ZM78 140v-18l15-12 15 12v18Zm12-17v6h6v-6ZM158 140v-28h20v28Zm4-23v4h4v-4Zm8 0v4h4v-4ZM181 140v-19h19v19Zm7-14v5h5v-5ZM312 140v-38h22v38Zm5-33v4h4v-4Zm8 0v4h4v-4Zm-8 9v4h4v-4Zm8 0v4h4v-4ZM338 140v-17l14-11 14 11v17Zm11-16v6h6v-6Z';
const TREES_PATH =
  'M67 112c6 9 7 20 3 28h-6c-4-8-3-19 3-28ZM119 118c5 7 6 16 2 22h-4c-4-6-3-15 2-22ZM209 119c5 7 6 15 2 21h-4c-4-6-3-14 2-21ZM301 116c5 8 6 17 2 24h-4c-4-7-3-16 2-24ZM378 113c6 9 7 19 3 27h-6c-4-8-3-18 3-27Z';
const GROUND_PATH = 'M0 139h390v11H0Z';

/** A decorative SVG of Tehran that scales to its parent's width. */
export function Skyline({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const {colors, scheme} = useTheme();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 150" fill={colors.info}>
        <Path d={MOUNTAINS_PATH} opacity={0.1} />
        <Path d={SNOW_PATH} fill={ARTWORK_COLORS.white} opacity={scheme === 'dark' ? 0.15 : 0.55} />
        <Path d={HILLS_PATH} opacity={0.1} />
        <G opacity={0.3}>
          <Path d={MILAD_TOWER_PATH} />
          <Path d={AZADI_TOWER_PATH} />
          <Path d={BUILDINGS_PATH} fillRule="evenodd" />
          <Path d={TREES_PATH} />
          <Path d={GROUND_PATH} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({frame: {aspectRatio: 390 / 150, pointerEvents: 'none'}});
