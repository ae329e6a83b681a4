import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {callFunction} from '../../services/api/callFunction';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useUserId} from '../../store/sessionStore';
import {useServices} from '../useServices';

/** A signed URL of the user's own upload. It expires within minutes, so each mount requests one. */
export function useOwnImageUrl(fileKey: string): UseQueryResult<string> {
  const {firebase} = useServices();
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['ownImageUrl', useUserId(), fileKey],
    queryFn: async () => (await callFunction(firebase, 'createOwnImageUrl', {fileKey})).url,
    staleTime: Infinity,
    gcTime: 0,
  });
}
