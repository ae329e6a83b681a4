import type {SupportMessage} from '@havali/domain';
import {SUPPORT_PAGE_SIZE, watchSupportMessages} from '../../services/api/supportApi';
import {useUserId} from '../../store/sessionStore';
import {useLiveQuery} from '../useLiveQuery';
import {usePagination, type Pages} from '../usePagination';
import {useServices} from '../useServices';

/** The stored messages of the user's thread, newest first. */
export function useSupportMessages(): Pages<SupportMessage> {
  const {firebase} = useServices();
  const userId = useUserId();
  const {maxCount, getPages} = usePagination<SupportMessage>(SUPPORT_PAGE_SIZE, userId);
  const query = useLiveQuery(
    ['supportMessages', userId, maxCount],
    userId === null ? null : watchSupportMessages(firebase, userId, maxCount),
  );
  return getPages(query);
}
