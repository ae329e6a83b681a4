import {useEffect, type ReactElement, type ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';
import {Card} from '../layout/Card';
import {Column, Row} from '../layout/Layout';

const PULSE_DURATION_MS = 700;

/** Pulses its `SkeletonBlock` children and announces them as one loading indicator. */
export function Skeleton({children}: {children: ReactNode}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(
  dimensions: Pick<ViewStyle, 'width' | 'height' | 'borderRadius' | 'flex'>,
): ReactElement {
  return <View style={[useStyles().block, dimensions]} />;
}

/** The shape of a list of cards, each with a picture and three lines. */
export function CardListSkeleton({count = 5}: {count?: number}): ReactElement {
  return (
    <Skeleton>
      {Array.from({length: count}, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={64} height={64} borderRadius={RADIUS.full} />
            <Column fill gap="md">
              <SkeletonBlock width="55%" height={16} />
              <SkeletonBlock width="40%" />
              <SkeletonBlock width="70%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  group: {gap: SPACE.md},
  block: {height: 12, borderRadius: RADIUS.control, backgroundColor: colors.border},
}));
