import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackPress} from '../../hooks/useBackPress';
import {useLocale} from '../../hooks/useLocale';
import {registerOpenSheet} from '../../store/sheetStore';
import {MOTION_DURATION_MS, RADIUS, SIZE, SPACE, createThemedStyles} from '../../theme';
import {IconButton} from '../controls/IconButton';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

export interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetState {
  title: string;
  /** Precedes the title. */
  leading?: ReactNode;
  /** For content with a text field or a changing height. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  /** For content with its own drag gesture. Only the handle then moves the sheet. */
  hasDraggableContent?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = {duration: MOTION_DURATION_MS};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  // The close button serves screen readers; the library's own labels are in English only.
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function PresentedSheet({
  title,
  leading,
  isFullHeight,
  hasDraggableContent,
  onClose,
  children,
}: SheetProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => (isFullHeight ? keyboard.height : 0));
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Without this, the library leaves a modal on screen that unmounts before its first animation.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => registerOpenSheet(), []);

  useBackPress(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // After an unmount this fires late, and must not close a sheet that was opened again.
      onDismiss={() => modalRef.current && onClose()}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      topInset={top + SPACE.xl}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableContentPanningGesture={!hasDraggableContent}
      stackBehavior="push"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, {paddingBottom: Math.max(bottom, keyboardHeight) + SPACE.lg}]}>
          <Row style={styles.titleRow}>
            <Row fill gap="md" style={styles.title}>
              {leading}
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </Row>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet. Its children render in a portal at the root, outside the screen's own contexts.
 * They unmount while a link covers the screen with another, so the caller must hold their state.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  return props.isOpen && isFocused ? <PresentedSheet {...props} /> : null;
}

const useStyles = createThemedStyles(({colors}) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  content: {gap: SPACE.md, paddingHorizontal: SPACE.lg + SPACE.xs},
  titleRow: {alignItems: 'flex-start'},
  title: {minHeight: SIZE.touchTarget},
  closeButton: {marginEnd: -10},
}));
