import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, and feedback when pressed or disabled. */
export function Touchable({style, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}, disabled: {opacity: 0.45}});
