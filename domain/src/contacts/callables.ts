import {z} from 'zod';
import {epochMsSchema, idSchema} from '../schemas';

export const CONTACT_CALLABLE_SCHEMAS = {
  logContactEvent: z.object({
    id: idSchema,
    providerId: idSchema,
    /** A random id per installation, which distinguishes guests in the call statistics. */
    installationId: idSchema,
    at: epochMsSchema,
  }),
};

export interface ContactCallableResults {
  logContactEvent: void;
}
