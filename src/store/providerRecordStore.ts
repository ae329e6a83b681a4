import {listingEntrySchema} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const providerRecordSchema = z.object({
  /** Null when the provider is not listed. */
  entry: listingEntrySchema.nullable(),
  /** The last known primary skill, which identifies a provider whose name is no longer public. */
  skillId: z.string().nullable(),
  /** False for a copy of a cached card, which may be older than another cached copy. */
  isServerAnswer: z.boolean(),
});

export type ProviderRecord = z.output<typeof providerRecordSchema>;

const providerRecordStateSchema = z.object({
  /** Least recently written first. */
  recordsByProviderId: z.record(z.string(), providerRecordSchema.optional()),
});

export type ProviderRecords = z.output<typeof providerRecordStateSchema>['recordsByProviderId'];

/** Only `src/sync/providers/providerRecords.ts` writes this store. */
export const useProviderRecordStore = createPersistedStore(
  'providerRecords',
  providerRecordStateSchema,
  {recordsByProviderId: {}},
);

export function useProviderRecord(providerId: string): ProviderRecord | undefined {
  return useProviderRecordStore(state => state.recordsByProviderId[providerId]);
}
