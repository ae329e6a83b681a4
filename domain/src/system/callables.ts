import {z} from 'zod';
import {emptyInputSchema} from '../schemas';
import type {EpochMs} from '../time/durations';

export const APP_PLATFORMS = ['android', 'ios'] as const;

export const minimumBuildSchema = z.object({
  buildNumber: z.int().min(1),
  /** The store page or download that the update screen opens. */
  updateUrl: z.url({protocol: /^https$/}),
});

export const minimumBuildsSchema = z.partialRecord(z.enum(APP_PLATFORMS), minimumBuildSchema);

export type AppPlatform = (typeof APP_PLATFORMS)[number];
export type MinimumBuild = z.output<typeof minimumBuildSchema>;
export type MinimumBuilds = z.output<typeof minimumBuildsSchema>;

export const SYSTEM_CALLABLE_SCHEMAS = {getServerStatus: emptyInputSchema};

export interface SystemCallableResults {
  getServerStatus: {serverTime: EpochMs; minimumBuilds: MinimumBuilds};
}
