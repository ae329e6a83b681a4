import {MINUTE_MS} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {consumeRateLimit} from '../core/rateLimit';
import {appendMessage, findStoredMessage} from './supportThreads';

export const SUPPORT_MESSAGE_RATE_LIMIT = {
  name: 'supportMessagesPerUser',
  maxCount: 30,
  windowMs: 10 * MINUTE_MS,
};

/** Idempotent on `id`: the app resends a queued message until it is acknowledged. */
export const sendSupportMessage = defineUserCallable(
  'sendSupportMessage',
  async (context, user, {id, text, requestedCity}) => {
    const draft = {id, userId: user.id, fromSupport: false, text};
    // A resend is exempt from the limit, or a stored message would appear to have failed.
    if (!(await findStoredMessage(context, draft))) {
      await consumeRateLimit(context, SUPPORT_MESSAGE_RATE_LIMIT, user.id);
    }
    return context.firestore.runTransaction(async transaction => {
      await requireUser(context, user.id, transaction);
      const storedMessage = await findStoredMessage(context, draft, transaction);
      return storedMessage ?? appendMessage(context, draft, transaction, requestedCity);
    });
  },
);
