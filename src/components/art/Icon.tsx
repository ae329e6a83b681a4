import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useIsRtl} from '../../hooks/useLocale';
import {HUES, useMaxFontScale, useTheme, type ColorName, type Hue} from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  /** A directional icon is named as in English, and mirrored in Persian. */
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color`. */
  hue?: Hue;
  /** Pass false in a container without room for the icon to grow. */
  allowFontScaling?: boolean;
}

const MAX_FONT_SCALE = 1.5;
// Font scaling enlarges no icon beyond this size.
const MAX_SCALED_SIZE = 30;

const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-left',
  'arrow-right',
  'bullhorn',
  'chevron-left',
  'chevron-right',
  'login',
  'logout',
  'reply',
  'send',
  'star-half-full',
];

export function Icon({
  name,
  size = 22,
  color = 'text',
  hue,
  allowFontScaling = true,
}: IconProps): ReactElement {
  const {colors, scheme} = useTheme();
  const isMirrored = useIsRtl() && DIRECTIONAL_ICONS.includes(name);
  const maxFontScale = Math.min(MAX_FONT_SCALE, MAX_SCALED_SIZE / size, useMaxFontScale('body'));
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      allowFontScaling={allowFontScaling && maxFontScale > 1}
      maxFontSizeMultiplier={Math.max(1, maxFontScale)}
      color={hue ? HUES[hue][scheme] : colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
