import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {useTabBarOffset} from '../../hooks/useBottomInset';
import {
  FontScaleLimitContext,
  MAX_PINNED_FONT_SCALE,
  SIZE,
  SPACE,
  THEMES,
  ThemeContext,
} from '../../theme';
import {Banner, type BannerProps} from '../feedback/Banner';

// The height of the tab bar or of a footer with one button, plus a gap.
const BOTTOM_CLEARANCE = SIZE.control + 2 * SPACE.md + SPACE.sm;

/** Uses the dark theme in both schemes, to differ from the screen's own banners. */
function ToastBanner(props: BannerProps): ReactElement {
  // The library's `avoidKeyboard` has no effect on Android.
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const marginBottom = Math.max(keyboardHeight, useTabBarOffset()) + BOTTOM_CLEARANCE;
  return (
    <ThemeContext value={THEMES.dark}>
      <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>
        <Banner {...props} style={[styles.toast, {marginBottom}]} />
      </FontScaleLimitContext>
    </ThemeContext>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({text1}) => text1 && <ToastBanner tone="primary" icon="check-circle" message={text1} />,
  error: ({text1}) => text1 && <ToastBanner tone="danger" icon="alert-circle" message={text1} />,
};

/** Renders the messages of `useToast` between a screen's lead content and its main action. */
export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={0} avoidKeyboard={false} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: SIZE.control,
    marginHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: THEMES.dark.colors.cardBorder,
    boxShadow: THEMES.light.floatingShadow,
  },
});
