import type {ReactElement} from 'react';
import {QueryBoundary, type QueryState} from '../feedback/QueryBoundary';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Header} from '../layout/Header';
import {ScrollScreen} from '../layout/Screen';

const SKELETON_FIELD_HEIGHTS = [76, 104, 76, 68, 136];

interface FormFallbackProps {
  title: string;
  query: QueryState<unknown>;
  /** Shown when `query` found nothing. */
  children?: ReactElement;
}

export function FormFallback({title, query, children}: FormFallbackProps): ReactElement {
  const skeleton = (
    <Skeleton>
      {SKELETON_FIELD_HEIGHTS.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
  return (
    <ScrollScreen header={<Header backButton="close" title={title} />}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => children}
      </QueryBoundary>
    </ScrollScreen>
  );
}
