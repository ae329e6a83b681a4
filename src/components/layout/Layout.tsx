import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACE} from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Sets `flex: 1`. */
  fill?: boolean;
}

export function Column({gap, fill, style, ...props}: LayoutProps): ReactElement {
  return <View {...props} style={[gap && {gap: SPACE[gap]}, fill && styles.fill, style]} />;
}

export function Row({wrap, style, ...props}: LayoutProps & {wrap?: boolean}): ReactElement {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  wrap: {flexWrap: 'wrap', alignContent: 'center'},
});
