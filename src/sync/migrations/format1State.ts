import {listingEntrySchema} from '@havali/domain';
import {z} from 'zod';
import {parseJson} from '../../services/parseJson';
import type {ProviderRecord} from '../../store/providerRecordStore';
import type {OutboxItem, OutboxKind, OutboxWrite} from '../outbox/outboxItems';

interface Format2State {
  statesByKey: Record<string, object>;
  outboxItems: OutboxItem[];
}

/** A missing or malformed list is empty. */
function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodCatch<z.ZodArray<Item>> {
  return z.array(itemSchema).catch([]);
}

/** A store that was never written has no fields. */
function createStoreSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.preprocess(state => state ?? {}, z.object(shape));
}

const envelopeSchema = z.object({state: z.looseObject({})}).catch({state: {}});

/** The stores whose shape format 2 changes. Every other store only loses its envelope. */
const changedStoresSchema = z.object({
  contacts: createStoreSchema({
    outbox: createListSchema(
      z.object({
        id: z.string(),
        providerId: z.string(),
        installationId: z.string(),
        at: z.number(),
      }),
    ),
    unclaimedEventIds: createListSchema(z.string()),
    recentProviders: createListSchema(listingEntrySchema),
  }),
  saved: createStoreSchema({
    changes: createListSchema(z.object({providerId: z.string(), isSaved: z.boolean()})),
    entries: createListSchema(listingEntrySchema),
  }),
  session: createStoreSchema({
    userId: z.string().nullable().catch(null),
    user: z.object({areNotificationsEnabled: z.boolean()}).nullable().catch(null),
    areNotificationsEnabled: z.boolean().catch(true),
  }),
  support: createStoreSchema({
    draftText: z.string().catch(''),
    outbox: createListSchema(z.object({id: z.string(), text: z.string()})),
  }),
});

type ChangedStores = z.output<typeof changedStoresSchema>;

function listUnsentWrites({
  contacts,
  saved,
  session,
  support,
}: ChangedStores): OutboxWrite<OutboxKind>[] {
  const writes: OutboxWrite<OutboxKind>[] = [];
  for (const {id, ...payload} of contacts.outbox) {
    writes.push({kind: 'contactEvent', id, payload});
  }
  for (const eventId of contacts.unclaimedEventIds) {
    writes.push({kind: 'contactClaim', id: eventId, payload: {eventId}});
  }
  for (const payload of saved.changes) {
    writes.push({kind: 'savedProvider', id: payload.providerId, payload});
  }
  for (const {id, text} of session.userId === null ? [] : support.outbox) {
    writes.push({kind: 'supportMessage', id, payload: {text}});
  }
  const {user, areNotificationsEnabled} = session;
  if (user && user.areNotificationsEnabled !== areNotificationsEnabled) {
    writes.push({
      kind: 'preference',
      id: 'areNotificationsEnabled',
      payload: {areNotificationsEnabled},
    });
  }
  return writes;
}

/** A guest's queued messages have no author, so they return to the composer. */
function getDraftText({session, support}: ChangedStores): string {
  const guestTexts = session.userId === null ? support.outbox.map(({text}) => text) : [];
  return [...guestTexts, support.draftText].filter(Boolean).join('\n');
}

/** `jsonByKey` is the content of the "state" database. */
export function convertFormat1State(jsonByKey: Record<string, string | null>): Format2State {
  const states = Object.fromEntries(
    Object.entries(jsonByKey).map(([key, json]) => [
      key,
      envelopeSchema.parse(parseJson(json)).state,
    ]),
  );
  const stores = changedStoresSchema.parse(states);
  const {recentProviders} = stores.contacts;
  const records = [...stores.saved.entries, ...recentProviders].map(
    (entry): [string, ProviderRecord] => [
      entry.id,
      {entry, skillId: entry.categoryIds[0], isServerAnswer: false},
    ],
  );
  return {
    statesByKey: {
      ...states,
      contacts: {recentCalls: recentProviders.map(({id}) => ({providerId: id, calledAt: null}))},
      providerRecords: {recordsByProviderId: Object.fromEntries(records)},
      // No store has this key any more, so sign-out would not erase its content.
      saved: {},
      support: {...states.support, outbox: undefined, draftText: getDraftText(stores)},
    },
    outboxItems: listUnsentWrites(stores).map((write, index, writes) => ({
      ...write,
      authorId: stores.session.userId,
      // Negative, to precede any item that was queued after an interrupted migration.
      sequenceNumber: index - writes.length,
      failureCode: null,
    })),
  };
}
