import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {BrandHeader} from '../../components/account/BrandHeader';
import {SPACE, useFontScale} from '../../theme';

// The height from the window's top to the bottom of a step's button, at a font scale of 1.
const MIN_VISIBLE_HEIGHT = 500;

/** Renders nothing where it would push the step's button under the keyboard. */
export function SignInBrand(): ReactElement | null {
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const visibleHeight = useWindowDimensions().height - keyboardHeight;
  const hasRoom = visibleHeight >= MIN_VISIBLE_HEIGHT * useFontScale();
  return hasRoom ? <BrandHeader style={styles.brand} /> : null;
}

const styles = StyleSheet.create({brand: {justifyContent: 'center', marginBottom: SPACE.sm}});
