import {useState, type ReactElement, type ReactNode} from 'react';
import {RefreshControl, View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from '../../hooks/useBottomInset';
import type {PullToRefreshProps} from '../../hooks/usePullToRefresh';
import {FontScaleLimitContext, MAX_PINNED_FONT_SCALE, SPACE, createThemedStyles} from '../../theme';
import {SkyBackdrop} from '../art/SkyBackdrop';

interface ScreenProps {
  /** A `Header` or `SkyHeader`, which also covers the status bar. */
  header: ReactNode;
  hasSky?: boolean;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  onFooterHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The frame of a screen whose child is a list. The list must pad itself by `useBottomInset`. */
export function Screen({
  header,
  hasSky,
  footer,
  onFooterHeightChange,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {hasSky && <SkyBackdrop />}
      <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>{header}</FontScaleLimitContext>
      {children}
      {footer && (
        <KeyboardStickyView
          offset={{opened: bottom}}
          onLayout={event => onFooterHeightChange?.(event.nativeEvent.layout.height)}
          style={[styles.footer, {paddingBottom: bottom + SPACE.md}]}>
          <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>{footer}</FontScaleLimitContext>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ScrollScreenProps extends Omit<ScreenProps, 'onFooterHeightChange'> {
  pullToRefresh?: PullToRefreshProps;
}

/** A padded, scrolling screen that keeps the focused field clear of the keyboard and the footer. */
export function ScrollScreen({pullToRefresh, children, ...props}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...props} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACE.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
        contentContainerStyle={styles.scrollContent}>
        <View
          style={[styles.content, {paddingBottom: SPACE.lg + (props.footer ? 0 : bottomInset)}]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  scrollContent: {flexGrow: 1},
  content: {flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md},
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
