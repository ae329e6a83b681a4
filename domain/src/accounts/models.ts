import {z} from 'zod';
import {LANGUAGES} from '../language';

export const DISPLAY_NAME_LENGTH = {min: 2, max: 50};
export const MAX_SAVED_PROVIDER_COUNT = 100;

/** The fields of a user document that its owner may write directly. */
export const userPreferencesSchema = z.object({
  cityId: z.string().nullable(),
  /** The language of the account's SMS. */
  language: z.enum(LANGUAGES),
  /** A display preference that grants no permission. */
  isProviderMode: z.boolean(),
  areNotificationsEnabled: z.boolean(),
  pushToken: z.string().nullable(),
  /** The server increments this; the owner may only reset it to 0. */
  unreadSupportCount: z.int(),
});

export type UserPreferences = z.output<typeof userPreferencesSchema>;

/** A session stays valid if its ID token matches either field. */
const revocationSchema = z.object({
  /** The `sessionVersion` claim of sessions that began after the last change of number. */
  sessionVersion: z.int(),
  /** The `sessionId` claim of the session that made the change; null if an admin made it. */
  exemptSessionId: z.string().nullable(),
});

export const userSchema = userPreferencesSchema.extend({
  id: z.string(),
  phone: z.string(),
  /** Null until a new user completes the name step. */
  displayName: z.string().nullable(),
  providerId: z.string().nullable(),
  /** Most recently saved first. */
  savedProviderIds: z.array(z.string()),
  /** Absent until the first change of number. */
  revocation: revocationSchema.optional(),
  createdAt: z.number(),
});

export type User = z.output<typeof userSchema>;

export const NEW_USER_FIELDS: Omit<User, 'id' | 'phone' | 'providerId' | 'createdAt'> = {
  displayName: null,
  cityId: null,
  language: 'fa',
  isProviderMode: false,
  areNotificationsEnabled: true,
  pushToken: null,
  savedProviderIds: [],
  unreadSupportCount: 0,
};
