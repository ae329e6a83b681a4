import {z} from 'zod';

const requiredTextSchema = z.string('must be set').trim().min(1, 'must be set');
const httpsUrlSchema = z.url({protocol: /^https$/, error: 'must be an https:// URL'});
const baseUrlSchema = httpsUrlSchema.transform(url => url.replace(/\/+$/, ''));

const releaseConfigSchema = z.object({
  firebase: z.object({
    apiKey: requiredTextSchema,
    appId: requiredTextSchema,
    projectId: requiredTextSchema,
  }),
  mediaBaseUrl: baseUrlSchema,
  pagesUrl: baseUrlSchema,
  bugsnagApiKey: z.string().regex(/^([\da-f]{32})?$/i, 'must be empty or 32 hexadecimal digits'),
});

export type ReleaseConfig = z.infer<typeof releaseConfigSchema>;

/** Throws an error that names every missing or invalid setting. */
export function parseReleaseConfig(json: unknown): ReleaseConfig {
  const result = releaseConfigSchema.safeParse(json);
  if (!result.success) {
    const messages = result.error.issues.map(({path, message}) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid release.config.json: ${messages.join('; ')}`);
  }
  return result.data;
}
