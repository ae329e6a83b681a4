import {LANGUAGES, idSchema, type Language} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  cityId: string | null;
  language: Language;
  appearance: (typeof APPEARANCES)[number];
  /** Created with the first call; distinguishes guests in a provider's call statistics. */
  installationId: string | null;
}

export const useSettingsStore = createPersistedStore<Settings>(
  'settings',
  {
    cityId: null,
    language: 'fa',
    appearance: 'system',
    installationId: null,
  },
  {
    cityId: z.string().nullable(),
    language: z.enum(LANGUAGES),
    appearance: z.enum(APPEARANCES),
    installationId: idSchema.nullable(),
  },
);

export function updateSettings(settings: Partial<Settings>): void {
  useSettingsStore.setState(settings);
}
