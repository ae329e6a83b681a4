import type {FollowUpNotificationContent} from '@havali/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {watchLastFollowUpNotification} from '../../services/api/notificationsApi';
import {useUserId} from '../../store/sessionStore';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';

export function useLastFollowUpNotification(
  followUpId: string,
): UseQueryResult<FollowUpNotificationContent | null> {
  const {firebase} = useServices();
  const userId = useUserId();
  return useLiveQuery(
    ['lastFollowUpNotification', userId, followUpId],
    userId === null ? null : watchLastFollowUpNotification(firebase, userId, followUpId),
  );
}
