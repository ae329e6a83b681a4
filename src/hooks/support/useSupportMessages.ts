import type {SupportMessage} from '@havali/domain';
import {SUPPORT_PAGE_SIZE, watchSupportMessages} from '../../services/api/supportApi';
import {useUserId} from '../../store/sessionStore';
import {useLivePages} from '../useLivePages';
import type {Pages} from '../usePagination';
import {useServices} from '../useServices';

/** The stored messages of the user's thread, newest first. */
export function useSupportMessages(): Pages<SupportMessage> {
  const {firebase} = useServices();
  const userId = useUserId();
  return useLivePages(
    SUPPORT_PAGE_SIZE,
    maxCount => [
      ['supportMessages', userId, maxCount],
      userId === null ? null : watchSupportMessages(firebase, userId, maxCount),
    ],
    userId,
  );
}
