import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle, useDerivedValue, withSpring} from 'react-native-reanimated';
import {GradientFill} from '../components/art/GradientFill';
import {useTabBarOffset} from '../hooks/useBottomInset';
import {useIsRtl} from '../hooks/useLocale';
import {MOTION_DURATION_MS, RADIUS, SIZE, SPACE, createThemedStyles, useTheme} from '../theme';
import type {TabParams} from './routes';
import {TabButton} from './TabButton';

const SPRING_CONFIG = {duration: MOTION_DURATION_MS, dampingRatio: 0.8};

/** Fades the content that scrolls under the tab bar into the background. */
function ContentFade(): ReactElement {
  const styles = useStyles();
  const {background} = useTheme().colors;
  const height = useTabBarOffset() + SIZE.tabBar + SPACE.lg;
  return (
    <View style={[styles.fade, {height}]}>
      <GradientFill fadesOut colors={[background, background, background, background]} />
    </View>
  );
}

export function FloatingTabBar({state, navigation}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const [trackWidth, setTrackWidth] = useState(0);
  const {index: selectedIndex, routes} = state;
  const tabWidth = trackWidth / routes.length;
  const stepX = useIsRtl() ? -tabWidth : tabWidth;
  const pillIndex = useDerivedValue(() => withSpring(selectedIndex, SPRING_CONFIG));
  const pillStyle = useAnimatedStyle(() => ({transform: [{translateX: pillIndex.get() * stepX}]}));

  if (isKeyboardVisible || getFocusedRouteNameFromRoute(routes[selectedIndex]) === 'Search') {
    return null;
  }
  return (
    <>
      <ContentFade />
      <View style={[styles.bar, {bottom}]}>
        <View
          role="tablist"
          style={styles.track}
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}>
          <Animated.View style={[styles.pill, {width: tabWidth}, pillStyle]} />
          {routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name as keyof TabParams}
              isSelected={index === selectedIndex}
              onPress={() => {
                // A nested stack listens for this event to return to its first screen.
                navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
                navigation.navigate(route.name);
              }}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({colors, floatingShadow}) => ({
  fade: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    pointerEvents: 'none',
    transform: [{scaleY: -1}],
  },
  bar: {
    position: 'absolute',
    start: SIZE.tabBarMargin,
    end: SIZE.tabBarMargin,
    height: SIZE.tabBar,
    padding: 4,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  track: {flex: 1, flexDirection: 'row'},
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryTint,
  },
}));
