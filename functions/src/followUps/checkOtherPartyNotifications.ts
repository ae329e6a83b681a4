import {
  AppError,
  OPEN_FOLLOW_UP_STATES,
  findFollowUpRole,
  getOtherRole,
  getPartyUserId,
} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';

/** Returns the other party's toggle while the follow-up is open, so that the app promises no notification that it stops. */
export const checkOtherPartyNotifications = defineUserCallable(
  'checkOtherPartyNotifications',
  async ({collections}, user, {id}) => {
    const followUp = requireData(await collections.followUps.doc(id).get());
    const role = findFollowUpRole(followUp, user.id);
    if (role === null) {
      throw new AppError('forbidden', `The caller is not a party of follow-up ${id}`);
    }
    if (!OPEN_FOLLOW_UP_STATES.includes(followUp.state)) {
      throw new AppError('invalidState', `Follow-up ${id} is ${followUp.state}`);
    }
    const otherUserId = getPartyUserId(followUp, getOtherRole(role));
    const {areNotificationsEnabled} = requireData(await collections.users.doc(otherUserId).get());
    return {areNotificationsEnabled};
  },
);
