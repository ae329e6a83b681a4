import type {ProviderProfile} from '@havali/domain';
import type {ReactElement} from 'react';
import {useOwnProvider} from '../../hooks/provider/useOwnProvider';
import {QueryBoundary} from '../feedback/QueryBoundary';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Header} from '../layout/Header';
import {ScrollScreen} from '../layout/Screen';

interface OwnProviderBoundaryProps {
  title: string;
  children: (provider: ProviderProfile) => ReactElement;
}

function FormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={72} />
      <SkeletonBlock width="70%" height={44} />
      <SkeletonBlock height={370} />
    </Skeleton>
  );
}

/** Renders a loading or error screen until the user's own profile has loaded, and then `children`. */
export function OwnProviderBoundary({title, children}: OwnProviderBoundaryProps): ReactElement {
  const providerQuery = useOwnProvider();
  if (providerQuery.data) {
    return children(providerQuery.data);
  }
  return (
    <ScrollScreen header={<Header title={title} />}>
      <QueryBoundary query={providerQuery} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}
