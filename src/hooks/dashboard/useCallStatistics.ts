import type {CallStatistics} from '@havali/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {watchCallStatistics} from '../../services/api/callStatisticsApi';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';

/** `providerId` must belong to the signed-in user. `data` is null until the first call. */
export function useCallStatistics(providerId: string): UseQueryResult<CallStatistics | null> {
  const {firebase} = useServices();
  return useLiveQuery(['callStatistics', providerId], watchCallStatistics(firebase, providerId));
}
