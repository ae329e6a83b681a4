import {ERROR_CODES, userPreferencesSchema} from '@havali/domain';
import {z} from 'zod';
import {imageFieldNameSchema} from '../../store/formImageStore';

// These check shapes only. The server checks limits, so that a refused payload is shown as failed.
const PAYLOAD_SCHEMAS = {
  contactClaim: z.object({eventId: z.string()}),
  contactEvent: z.object({providerId: z.string(), installationId: z.string(), at: z.number()}),
  formImage: z.object({fieldName: imageFieldNameSchema, fileName: z.string()}),
  notificationAcknowledgement: z.object({ids: z.array(z.string())}),
  portfolioItem: z.object({
    fileName: z.string(),
    /** Set once the file is stored, so that a retry does not send it again. */
    imageKey: z.string().nullable(),
  }),
  preference: userPreferencesSchema.partial(),
  savedProvider: z.object({providerId: z.string(), isSaved: z.boolean()}),
  supportMessage: z.object({text: z.string(), requestedCity: z.string().optional()}),
};

export type OutboxKind = keyof typeof PAYLOAD_SCHEMAS;
export type OutboxPayload<Kind extends OutboxKind> = z.output<(typeof PAYLOAD_SCHEMAS)[Kind]>;

export const OUTBOX_KINDS = Object.keys(PAYLOAD_SCHEMAS) as OutboxKind[];

const envelopeSchema = z.object({
  kind: z.enum(OUTBOX_KINDS),
  /** Unique within `kind` and `authorId`. Enqueuing an id again replaces the earlier item. */
  id: z.string(),
  /** Null for a guest's item, which carries over into the account at sign-in. */
  authorId: z.string().nullable(),
  /** Increases with each enqueued item. */
  sequenceNumber: z.int(),
  /** Set once the item has failed permanently; it then waits for Retry or Remove. */
  failureCode: z.enum(ERROR_CODES).nullable(),
  payload: z.unknown(),
});

export interface OutboxItem<Kind extends OutboxKind = OutboxKind> extends z.output<
  typeof envelopeSchema
> {
  kind: Kind;
  payload: OutboxPayload<Kind>;
}

export type OutboxWrite<Kind extends OutboxKind> = Pick<
  OutboxItem<Kind>,
  'kind' | 'id' | 'payload'
>;

export function parseOutboxItem(json: string): OutboxItem {
  const envelope = envelopeSchema.parse(JSON.parse(json));
  return {...envelope, payload: PAYLOAD_SCHEMAS[envelope.kind].parse(envelope.payload)};
}

/** Each item has a storage key of its own, so that a write cannot overwrite another item. */
export function getItemKey({authorId, kind, id}: OutboxItem): string {
  return `${authorId ?? 'guest'}/${kind}/${id}`;
}

/** Another account's item is neither shown nor sent until that account signs in again. */
export function isItemOfAccount({authorId}: OutboxItem, accountId: string | null): boolean {
  return authorId === null || authorId === accountId;
}
