import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE} from '../theme';

/** The distance between the floating tab bar and the bottom of the window. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SIZE.tabBarMargin);
}

/** The height at the bottom of the screen that the tab bar or the system's home bar covers. */
export function useBottomInset(): number {
  const isInTabNavigator = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const {bottom} = useSafeAreaInsets();
  return isInTabNavigator ? tabBarOffset + SIZE.tabBar : bottom;
}
