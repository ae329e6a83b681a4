import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useIsRtl} from '../../hooks/useLocale';
import {MOTION_DURATION_MS, RADIUS, createThemedStyles} from '../../theme';
import {ListRow, type ListRowProps} from '../layout/ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress' | 'role'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const TRACK_WIDTH = 50;
const TRACK_BORDER_WIDTH = 2;
const TRACK_PADDING = 3;
const THUMB_SIZE = 20;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * (TRACK_BORDER_WIDTH + TRACK_PADDING);
const TIMING_CONFIG = {duration: MOTION_DURATION_MS};

/** Replaces the native Switch, which on iOS takes its direction from the system's language. */
function SwitchIndicator({isOn}: {isOn: boolean}): ReactElement {
  const styles = useStyles();
  const onOffsetX = useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? onOffsetX : 0, TIMING_CONFIG)}],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

/** A `ListRow` that is one switch: a press anywhere on it toggles the value. */
export function SwitchRow({isOn, onChange, ...props}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    borderWidth: TRACK_BORDER_WIDTH,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: {borderColor: colors.primary, backgroundColor: colors.primary},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: {backgroundColor: colors.onPrimary},
}));
