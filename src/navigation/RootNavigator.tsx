import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AgendaEntryFormScreen} from '../screens/agenda/AgendaEntryFormScreen';
import {AgendaEntryScreen} from '../screens/agenda/AgendaEntryScreen';
import {CityPickerScreen} from '../screens/cityPicker/CityPickerScreen';
import {DeleteAccountScreen} from '../screens/deleteAccount/DeleteAccountScreen';
import {FollowUpFormScreen} from '../screens/followUpForm/FollowUpFormScreen';
import {FollowUpDetailScreen} from '../screens/followUps/FollowUpDetailScreen';
import {GalleryGridScreen} from '../screens/gallery/GalleryGridScreen';
import {GalleryScreen} from '../screens/gallery/GalleryScreen';
import {LicensesScreen} from '../screens/licenses/LicensesScreen';
import {BlockedCustomersScreen} from '../screens/moderation/BlockedCustomersScreen';
import {ReportScreen} from '../screens/moderation/ReportScreen';
import {PortfolioManagerScreen} from '../screens/portfolio/PortfolioManagerScreen';
import {ChangePhoneScreen} from '../screens/profile/ChangePhoneScreen';
import {EditNameScreen} from '../screens/profile/EditNameScreen';
import {LegalScreen} from '../screens/profile/LegalScreen';
import {EditProviderScreen} from '../screens/providerForm/EditProviderScreen';
import {ProviderWizardScreen} from '../screens/providerForm/ProviderWizardScreen';
import {ProviderPageScreen} from '../screens/providerPage/ProviderPageScreen';
import {ProviderReviewsScreen} from '../screens/reviews/ProviderReviewsScreen';
import {WriteReviewScreen} from '../screens/reviews/WriteReviewScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {StatedDetailsScreen} from '../screens/statedDetails/StatedDetailsScreen';
import {SupportChatScreen} from '../screens/support/SupportChatScreen';
import {DashboardLinkScreen} from '../screens/system/DashboardLinkScreen';
import {InvalidLinkScreen} from '../screens/system/InvalidLinkScreen';
import {WorkingHoursScreen} from '../screens/workingHours/WorkingHoursScreen';
import {useUserId} from '../store/sessionStore';
import type {RootStackParams} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

// Not a native modal presentation, which on iOS would cover the sheets and toasts at the root.
const FORM_OPTIONS = {animation: 'slide_from_bottom'} as const;

export function RootNavigator(): ReactElement {
  const isSignedIn = useUserId() !== null;
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Main" component={TabNavigator} />
      <Stack.Screen name="CityPicker" component={CityPickerScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="ProviderPage" component={ProviderPageScreen} />
      <Stack.Screen name="GalleryGrid" component={GalleryGridScreen} />
      <Stack.Screen name="Gallery" component={GalleryScreen} options={{animation: 'fade'}} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="SupportChat" component={SupportChatScreen} />
      <Stack.Screen name="FollowUpDetail" component={FollowUpDetailScreen} />
      <Stack.Screen name="AgendaEntry" component={AgendaEntryScreen} />
      <Stack.Screen
        name="DashboardLink"
        component={DashboardLinkScreen}
        options={{animation: 'none'}}
      />
      <Stack.Screen name="InvalidLink" component={InvalidLinkScreen} />
      {isSignedIn && (
        <>
          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="ChangePhone" component={ChangePhoneScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="FollowUpForm" component={FollowUpFormScreen} options={FORM_OPTIONS} />
          <Stack.Screen
            name="AgendaEntryForm"
            component={AgendaEntryFormScreen}
            options={FORM_OPTIONS}
          />
          <Stack.Screen name="WriteReview" component={WriteReviewScreen} options={FORM_OPTIONS} />
          <Stack.Screen name="Report" component={ReportScreen} options={FORM_OPTIONS} />
          <Stack.Screen
            name="ProviderWizard"
            component={ProviderWizardScreen}
            options={FORM_OPTIONS}
          />
          <Stack.Screen name="EditProvider" component={EditProviderScreen} />
          <Stack.Screen name="PortfolioManager" component={PortfolioManagerScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="WorkingHours" component={WorkingHoursScreen} />
          <Stack.Screen name="StatedDetails" component={StatedDetailsScreen} />
          <Stack.Screen name="ProviderReviews" component={ProviderReviewsScreen} />
          <Stack.Screen name="BlockedCustomers" component={BlockedCustomersScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
