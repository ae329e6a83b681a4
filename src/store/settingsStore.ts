import {LANGUAGES, idSchema, minimumBuildsSchema} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** `credentialRejected` means that Firebase Auth ended the session by itself. */
const SIGN_OUT_REASONS = [
  'requested',
  'accountDeleted',
  'phoneChanged',
  'credentialRejected',
] as const;

export type SignOutReason = (typeof SIGN_OUT_REASONS)[number];

const settingsSchema = z.object({
  cityId: z.string().nullable(),
  language: z.enum(LANGUAGES),
  appearance: z.enum(APPEARANCES),
  /** Created with the first call; distinguishes guests in a provider's call statistics. */
  installationId: idSchema.nullable(),
  /** The operator's setting, as last received from the server. */
  minimumBuilds: minimumBuildsSchema,
  /** The cause of the last sign-out; null after it is dismissed and after a sign-in. */
  signOutReason: z.enum(SIGN_OUT_REASONS).nullable(),
});

export type Settings = z.output<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore('settings', settingsSchema, {
  cityId: null,
  language: 'fa',
  appearance: 'system',
  installationId: null,
  minimumBuilds: {},
  signOutReason: null,
});

export function updateSettings(settings: Partial<Settings>): void {
  useSettingsStore.setState(settings);
}
