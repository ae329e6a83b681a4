import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {SIZE, SPACE, createThemedStyles} from '../../theme';
import {Banner} from '../feedback/Banner';

// Below the header, so that a toast never covers the Back button.
const TOAST_TOP_MARGIN = 68;

/** Renders the messages of `useToast`. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const config: ToastConfig = {
    success: ({text1}) =>
      text1 && <Banner tone="primary" icon="check-circle" message={text1} style={styles.toast} />,
    error: ({text1}) =>
      text1 && <Banner tone="danger" icon="alert-circle" message={text1} style={styles.toast} />,
  };
  return <Toast config={config} topOffset={useSafeAreaInsets().top + TOAST_TOP_MARGIN} />;
}

const useStyles = createThemedStyles(({floatingShadow}) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: SIZE.control,
    marginHorizontal: SPACE.lg,
    boxShadow: floatingShadow,
  },
}));
