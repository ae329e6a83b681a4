import {z} from 'zod';
import {createIdListSchema, epochMsSchema, idSchema} from '../schemas';
import {CLAIMED_CONTACT_EVENT_COUNT} from './models';

export const CONTACT_CALLABLE_SCHEMAS = {
  logContactEvent: z.object({
    id: idSchema,
    providerId: idSchema,
    /** A random id per installation, so that a caller who changes networks is counted once. */
    installationId: idSchema,
    at: epochMsSchema,
  }),
  claimContactEvents: z.object({ids: createIdListSchema(CLAIMED_CONTACT_EVENT_COUNT)}),
};

export interface ContactCallableResults {
  logContactEvent: void;
  claimContactEvents: void;
}
