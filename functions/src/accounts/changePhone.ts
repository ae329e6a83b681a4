import {definePublicCallable} from '../core/callable';
import {assertSessionValid, requireUser} from '../core/caller';
import {savePhone} from './savePhone';
import {consumeCode} from './verifyCode';

/** The caller's session stays valid without a new token, so a lost response cannot sign it out. */
export const changePhone = definePublicCallable('changePhone', async (context, caller, attempt) => {
  const {id, phone: currentPhone} = await requireUser(context, caller.userId);
  if (attempt.phone === currentPhone) {
    return;
  }
  // The code comes first, so that only the owner of a number learns that it has an account.
  await consumeCode(context, attempt);
  await context.firestore.runTransaction(async transaction => {
    const user = await requireUser(context, id, transaction);
    assertSessionValid(user, caller);
    if (user.phone !== attempt.phone) {
      await savePhone(context, transaction, user, {
        phone: attempt.phone,
        exemptSessionId: caller.session?.id ?? null,
      });
    }
  });
});
