import {z} from 'zod';
import type {User} from '../accounts/models';
import {
  createNameSchema,
  createTextSchema,
  emptyInputSchema,
  epochMsSchema,
  idSchema,
} from '../schemas';
import {
  REQUESTED_CITY_LENGTH,
  SUPPORT_MESSAGE_LENGTH,
  type SupportMessage,
  type SupportThread,
} from './models';

export const supportTextSchema = createTextSchema(SUPPORT_MESSAGE_LENGTH);

export const cityRequestFormSchema = z.object({
  requestedCity: createNameSchema(REQUESTED_CITY_LENGTH),
});

export const SUPPORT_CALLABLE_SCHEMAS = {
  sendSupportMessage: z.object({
    id: idSchema,
    text: supportTextSchema,
    requestedCity: cityRequestFormSchema.shape.requestedCity.nullish(),
  }),
  listSupportThreads: emptyInputSchema,
  listSupportMessages: z.object({
    userId: idSchema,
    /** The first `sentAt` of a page selects the page before it. */
    sentBefore: epochMsSchema.nullish(),
  }),
  closeSupportThread: z.object({userId: idSchema}),
  replyToSupportThread: z.object({id: idSchema, userId: idSchema, text: supportTextSchema}),
};

export interface SupportCallableResults {
  sendSupportMessage: SupportMessage;
  /** Threads that await a reply first, then newest first. */
  listSupportThreads: (SupportThread & Pick<User, 'displayName' | 'providerId'>)[];
  /** The latest page, oldest first. */
  listSupportMessages: SupportMessage[];
  closeSupportThread: void;
  replyToSupportThread: SupportMessage;
}
