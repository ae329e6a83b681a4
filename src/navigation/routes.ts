import type {AgendaEntry, EpochMs, FollowUp, Review, SearchPreferences} from '@havali/domain';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type StoredListName = 'saved' | 'recent';

/** What the form has just saved. Its confirmation shows while the follow-up is in `state`. */
export interface FollowUpSaveResult {
  mode: 'create' | 'edit';
  state: 'Pending' | 'Confirmed' | 'TimeChanged';
  /** The revision that an edit produces. It is never stored if the edit changes nothing. */
  revision?: number;
}

export type HomeStackParams = {
  Home: undefined;
  AllCategories: undefined;
  Search: undefined;
  ProviderList: {categoryId: string} & Partial<SearchPreferences>;
  MyProviders: {listName: StoredListName};
};

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  FollowUpsTab: undefined;
  DashboardTab: undefined;
  AgendaTab: undefined;
  SupportTab: undefined;
  ProfileTab: undefined;
};

/** Screens that need an account. Open them with `useSignedInNavigation`. */
export type SignedInParams = {
  EditName: undefined;
  ChangePhone: undefined;
  DeleteAccount: undefined;
  /** `followUpId` edits that follow-up. `categoryId` and `title` prefill a new one. */
  FollowUpForm: {providerId: string; followUpId?: string; categoryId?: string; title?: string};
  AgendaEntryForm: {entry?: AgendaEntry; day?: EpochMs};
  WriteReview: {providerId: string};
  Report: {providerId: string; review?: Review};
  ProviderWizard: undefined;
  EditProvider: undefined;
  PortfolioManager: undefined;
  Licenses: undefined;
  WorkingHours: undefined;
  StatedDetails: undefined;
  ProviderReviews: undefined;
  BlockedCustomers: undefined;
};

export type SignedInRoute = {
  [Name in keyof SignedInParams]: SignedInParams[Name] extends undefined
    ? {name: Name; params?: undefined}
    : {name: Name; params: SignedInParams[Name]};
}[keyof SignedInParams];

export type RootStackParams = SignedInParams & {
  Main: NavigatorScreenParams<TabParams> | undefined;
  CityPicker: undefined;
  ProviderPage: {providerId: string};
  GalleryGrid: {providerId: string};
  Gallery: {providerId: string; initialIndex: number};
  /** Without `nextRoute`, Sign-in returns to the previous screen. */
  SignIn: {nextRoute?: SignedInRoute} | undefined;
  Legal: undefined;
  SupportChat: {draftText?: string} | undefined;
  FollowUpDetail: {followUpId: string; listedFollowUp?: FollowUp; saveResult?: FollowUpSaveResult};
  AgendaEntry: {entryId: string};
  DashboardLink: undefined;
  InvalidLink: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type HomeScreenProps<Name extends keyof HomeStackParams> = NativeStackScreenProps<
  HomeStackParams & RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented augmentation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
