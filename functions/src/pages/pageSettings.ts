import {FUNCTIONS_REGION} from '@havali/domain';
import type {DocumentReference} from 'firebase-admin/firestore';
import {projectID} from 'firebase-functions/params';
import {z} from 'zod';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';

const storeNameSchema = z.string().trim().min(1).max(40);

export const pageSettingsSchema = z.strictObject({
  /** The app's `pagesUrl`. Every link in a page starts with it. */
  url: z.url({protocol: /^https?$/}).transform(url => url.replace(/\/+$/, '')),
  supportEmail: z.email().nullable().default(null),
  stores: z
    .array(
      z.strictObject({
        name: z.object({fa: storeNameSchema, en: storeNameSchema}),
        url: z.url({protocol: /^https$/}),
      }),
    )
    .default([]),
  /** SHA-256 fingerprints of the certificates that sign the Android app. */
  androidCertificates: z.array(z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/)).default([]),
  appleTeamId: z
    .string()
    .regex(/^[\dA-Z]{10}$/)
    .nullable()
    .default(null),
});

export type PageSettings = z.output<typeof pageSettingsSchema>;

export function getPageSettingsReference(context: Context): DocumentReference<PageSettings> {
  return getCollection<PageSettings>(context.firestore, 'system').doc('pages');
}

/** Until `publish-pages` has run, the pages use the function's own URL and list no store. */
export async function readPageSettings(context: Context): Promise<PageSettings> {
  const functionUrl = `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net/pages`;
  const settings = (await getPageSettingsReference(context).get()).data();
  return settings ?? pageSettingsSchema.parse({url: functionUrl});
}
