import type {PortfolioItem} from '@havali/domain';
import type {ReactElement} from 'react';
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

interface ZoomablePhotoProps {
  item: PortfolioItem;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

const MAX_SCALE = 4;
const MIN_SWIPE_DISTANCE = 60;
const TIMING_CONFIG = {duration: MOTION_DURATION_MS};

/** Pinch to zoom. Dragging pans a zoomed photo, and otherwise changes the page. */
export function ZoomablePhoto({item, onSwipe}: ZoomablePhotoProps): ReactElement {
  const nextPageSign = useIsRtl() ? 1 : -1;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange}) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => {
      if (scale.get() === 1) {
        offsetX.set(withTiming(0, TIMING_CONFIG));
        offsetY.set(withTiming(0, TIMING_CONFIG));
      }
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({changeX, changeY}) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(scale.get() === 1 ? 0 : offsetY.get() + changeY);
    })
    .onEnd(({translationX}) => {
      if (scale.get() === 1) {
        offsetX.set(withTiming(0, TIMING_CONFIG));
        if (Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
          scheduleOnRN(onSwipe, Math.sign(translationX) * nextPageSign);
        }
      }
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}, {translateY: offsetY.get()}, {scale: scale.get()}],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.viewport}>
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
