import type {PortfolioItem} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Photo} from '../../components/media/Photo';
import {useIsRtl} from '../../hooks/useLocale';
import {MOTION_DURATION_MS} from '../../theme';
import {clampOffset} from './clampOffset';

interface ZoomablePhotoProps {
  item: PortfolioItem;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const TIMING_CONFIG = {duration: MOTION_DURATION_MS};

/** A pinch or a double tap zooms. A drag pans a zoomed photo, and otherwise calls `onSwipe`. */
export function ZoomablePhoto({item, onSwipe}: ZoomablePhotoProps): ReactElement {
  const nextPhotoSign = useIsRtl() ? 1 : -1;
  const [{width, height}, setViewportSize] = useState({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateToScale(nextScale: number): void {
    'worklet';
    scale.set(withTiming(nextScale, TIMING_CONFIG));
    offsetX.set(withTiming(clampOffset(offsetX.get(), nextScale, width), TIMING_CONFIG));
    offsetY.set(withTiming(clampOffset(offsetY.get(), nextScale, height), TIMING_CONFIG));
  }

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => animateToScale(scale.get() === 1 ? DOUBLE_TAP_SCALE : 1));
  const pinch = Gesture.Pinch()
    .onChange(({scaleChange}) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({changeX, changeY}) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(clampOffset(offsetY.get() + changeY, scale.get(), height));
    })
    .onEnd(({translationX}) => {
      offsetX.set(withTiming(clampOffset(offsetX.get(), scale.get(), width), TIMING_CONFIG));
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, Math.sign(translationX) * nextPhotoSign);
      }
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}, {translateY: offsetY.get()}, {scale: scale.get()}],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        onLayout={event => setViewportSize(event.nativeEvent.layout)}
        style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <Photo
            fileKey={item.imageKey}
            size="full"
            accessibilityLabel={item.caption}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({viewport: {flex: 1, overflow: 'hidden'}});
