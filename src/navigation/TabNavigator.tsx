import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {AgendaScreen} from '../screens/agenda/AgendaScreen';
import {CityPickerScreen} from '../screens/cityPicker/CityPickerScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {MyFollowUpsScreen} from '../screens/followUps/MyFollowUpsScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {SupportTabScreen} from '../screens/support/SupportTabScreen';
import {useIsProviderMode} from '../store/sessionStore';
import {useSettingsStore} from '../store/settingsStore';
import {FloatingTabBar} from './FloatingTabBar';
import {HomeNavigator} from './HomeNavigator';
import type {TabParams} from './routes';
import {useLinkNavigation} from './useLinkNavigation';

const Tab = createBottomTabNavigator<TabParams>();

/** The first screen of the root stack: the tabs, or the city picker until a city is chosen. */
export function TabNavigator(): ReactElement {
  useLinkNavigation();
  const hasCity = useSettingsStore(settings => settings.cityId !== null);
  const isProviderMode = useIsProviderMode();
  if (!hasCity) {
    return <CityPickerScreen />;
  }
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <FloatingTabBar {...props} />}>
      {isProviderMode ? (
        <>
          <Tab.Screen name="DashboardTab" component={DashboardScreen} />
          <Tab.Screen name="AgendaTab" component={AgendaScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="HomeTab" component={HomeNavigator} />
          <Tab.Screen name="FollowUpsTab" component={MyFollowUpsScreen} />
        </>
      )}
      <Tab.Screen name="SupportTab" component={SupportTabScreen} />
      <Tab.Screen name="ProfileTab" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
