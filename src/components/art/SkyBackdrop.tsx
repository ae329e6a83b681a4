import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../theme';
import {GradientFill} from './GradientFill';

/** A sky at the top of its parent that fades into the page background. */
export function SkyBackdrop(): ReactElement {
  const {colors} = useTheme();
  return (
    <GradientFill
      colors={[colors.skyTop, colors.skyMiddle, colors.background]}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({backdrop: {height: 420}});
