import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HUES, useTheme, type Hue} from '../../theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  hue: Hue;
  size?: number;
}

export function IconTile({icon, hue, size = 40}: IconTileProps): ReactElement {
  const {scheme, hueTintAlpha} = useTheme();
  const backgroundColor = `${HUES[hue][scheme]}${hueTintAlpha}`;
  return (
    <View
      style={[styles.tile, {width: size, height: size, borderRadius: size * 0.3, backgroundColor}]}>
      <Icon name={icon} hue={hue} size={Math.round(size * 0.52)} allowFontScaling={false} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
