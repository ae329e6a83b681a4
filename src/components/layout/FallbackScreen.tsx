import type {ReactElement} from 'react';
import {BackButton, SkyHeader} from './Header';
import {ScrollScreen} from './Screen';

/** A screen without a title, whose `children` say why the requested content is unavailable. */
export function FallbackScreen({children}: {children: ReactElement}): ReactElement {
  return (
    <ScrollScreen
      header={
        <SkyHeader>
          <BackButton variant="surface" />
        </SkyHeader>
      }>
      {children}
    </ScrollScreen>
  );
}
