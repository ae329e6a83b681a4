import {z} from 'zod';
import {LANGUAGES} from '../language';
import {createNameSchema, idSchema, mobileNumberSchema} from '../schemas';
import {DISPLAY_NAME_LENGTH, type User} from './models';
import {signInCodeSchema} from './signInCode';

export const displayNameSchema = createNameSchema(DISPLAY_NAME_LENGTH);

const codeAttemptSchema = z.object({
  phone: mobileNumberSchema,
  code: signInCodeSchema,
  /** A random id. Repeating a successful call with the same id succeeds again for 5 minutes. */
  attemptId: idSchema.nullish(),
});

export type CodeAttempt = z.output<typeof codeAttemptSchema>;

export const ACCOUNT_CALLABLE_SCHEMAS = {
  requestCode: z.object({
    phone: mobileNumberSchema,
    /** The language of the SMS and of a new account; Persian by default. */
    language: z.enum(LANGUAGES).nullish(),
  }),
  verifyCode: codeAttemptSchema.extend({
    /** Ignored when the account already has a name. */
    displayName: displayNameSchema.nullish(),
  }),
  /** `phone` is the new number, to which `requestCode` sent `code`. */
  changePhone: codeAttemptSchema,
  reassignPhone: z.object({currentPhone: mobileNumberSchema, newPhone: mobileNumberSchema}),
  updateDisplayName: z.object({displayName: displayNameSchema}),
  setProviderSaved: z.object({providerId: idSchema, isSaved: z.boolean()}),
};

/**
 * Why a code may not arrive: the gateway did not respond, or today's budget for numbers without an
 * account is exhausted.
 */
export type CodeWarning = 'deliveryUnconfirmed' | 'registrationPaused';

export interface AccountCallableResults {
  /** Durations instead of times, because the phone's clock may be wrong. */
  requestCode: {resendAfterMs: number; expiresAfterMs: number; warning?: CodeWarning};
  /** A null `displayName` means that the name step comes next. */
  verifyCode: {token: string; userId: string; displayName: string | null};
  changePhone: void;
  reassignPhone: Pick<User, 'id' | 'displayName' | 'providerId'>;
  updateDisplayName: void;
  setProviderSaved: {savedProviderIds: string[]};
}
