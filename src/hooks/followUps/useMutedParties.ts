import {OPEN_FOLLOW_UP_STATES, type FollowUp} from '@havali/domain';
import {skipToken, useQuery} from '@tanstack/react-query';
import {callFunction} from '../../services/api/callFunction';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useUser} from '../../store/sessionStore';
import {useAreNotificationsEnabled} from '../notifications/useNotificationAccess';
import {useServices} from '../useServices';

/** Whether the user has turned the app's notification toggle off, which also stops every SMS. */
export function useIsUserMuted(): boolean {
  const isSignedIn = useUser() !== null;
  return !useAreNotificationsEnabled() && isSignedIn;
}

/** Like `useIsUserMuted`, for the other party of an open follow-up. False until the server answers. */
export function useIsOtherPartyMuted(followUp?: FollowUp): boolean {
  const {firebase} = useServices();
  const id = followUp && OPEN_FOLLOW_UP_STATES.includes(followUp.state) ? followUp.id : null;
  const {data} = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['otherPartyNotifications', id],
    queryFn:
      id === null ? skipToken : () => callFunction(firebase, 'checkOtherPartyNotifications', {id}),
  });
  return data?.areNotificationsEnabled === false;
}
