import type {Block} from '@havali/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {watchBlocks} from '../../services/api/blocksApi';
import {useUserId} from '../../store/sessionStore';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';

/** The customers whom the signed-in provider has blocked. */
export function useBlocks(): UseQueryResult<Block[]> {
  const {firebase} = useServices();
  const userId = useUserId();
  return useLiveQuery(['blocks', userId], userId === null ? null : watchBlocks(firebase, userId));
}
