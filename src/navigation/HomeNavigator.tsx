import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AllCategoriesScreen} from '../screens/home/AllCategoriesScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MyProvidersScreen} from '../screens/home/MyProvidersScreen';
import {ProviderListScreen} from '../screens/providerList/ProviderListScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import type {HomeStackParams} from './routes';

const Stack = createNativeStackNavigator<HomeStackParams>();

export function HomeNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="AllCategories" component={AllCategoriesScreen} />
      <Stack.Screen name="Search" component={SearchScreen} options={{animation: 'fade'}} />
      <Stack.Screen name="ProviderList" component={ProviderListScreen} />
      <Stack.Screen name="MyProviders" component={MyProvidersScreen} />
    </Stack.Navigator>
  );
}
