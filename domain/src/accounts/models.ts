import type {Language} from '../language';
import type {EpochMs} from '../time/durations';

export const DISPLAY_NAME_LENGTH = {min: 2, max: 50};
export const MAX_SAVED_PROVIDER_COUNT = 100;

/** The fields of a user document that its owner may write directly. */
export interface UserPreferences {
  /** Null until a new user completes the name step. */
  displayName: string | null;
  cityId: string | null;
  language: Language;
  /** A display preference that grants no permission. */
  isProviderMode: boolean;
  areNotificationsEnabled: boolean;
  pushToken: string | null;
  savedProviderIds: string[];
  /** The server increments this; the owner may only reset it to 0. */
  unreadSupportCount: number;
}

export const DEFAULT_USER_PREFERENCES: UserPreferences = {
  displayName: null,
  cityId: null,
  language: 'fa',
  isProviderMode: false,
  areNotificationsEnabled: true,
  pushToken: null,
  savedProviderIds: [],
  unreadSupportCount: 0,
};

export interface User extends UserPreferences {
  id: string;
  phone: string;
  providerId: string | null;
  createdAt: EpochMs;
}
