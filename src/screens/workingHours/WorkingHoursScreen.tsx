import type {ReactElement} from 'react';
import {Header} from '../../components/layout/Header';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {useOwnProvider} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';
import {WorkingHoursForm} from './WorkingHoursForm';

function WorkingHoursSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={72} />
      <SkeletonBlock width="70%" height={44} />
      <SkeletonBlock height={370} />
    </Skeleton>
  );
}

export function WorkingHoursScreen(): ReactElement {
  const {t} = useLocale();
  const providerQuery = useOwnProvider();
  if (providerQuery.data) {
    return <WorkingHoursForm provider={providerQuery.data} />;
  }
  return (
    <ScrollScreen header={<Header title={t('availability.workingHours')} />}>
      <QueryBoundary query={providerQuery} skeleton={<WorkingHoursSkeleton />}>
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}
