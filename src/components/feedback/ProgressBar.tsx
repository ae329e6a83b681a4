import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme, type ColorName} from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Has no accessibility role; the parent must provide the value to screen readers. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View style={[styles.bar, {width: `${100 * fraction}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: RADIUS.full}});
